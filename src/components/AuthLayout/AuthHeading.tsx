import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Illustration } from '../EmptyState/Illustration';
import { Text } from '../Text';

export const ILLUSTRATION_HEIGHT = 112;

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
  const { isShort } = useLayout();
  return (
    <View style={styles.heading}>
      {!isShort && (
        <View style={styles.illustration}>
          <Illustration icon={icon} height={ILLUSTRATION_HEIGHT} />
        </View>
      )}
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
});
