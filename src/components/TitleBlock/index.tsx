import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
}

/** The title of a header row. It takes the width that the row's buttons leave. */
export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
