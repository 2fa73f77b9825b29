import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Illustration } from '../EmptyState/Illustration';
import { Text } from '../Text';

interface AuthHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function AuthHeading({
  icon,
  title,
  message,
}: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Illustration icon={icon} height={112} />
      <Text
        role="heading"
        variant="subtitle"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
