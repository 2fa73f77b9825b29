import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
  /** A card for one section of a screen. By default it fills the screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { isShort } = useLayout();
  const Container = isCompact ? Card : View;
  return (
    <Container style={[styles.container, !isCompact && styles.fullScreen]}>
      <Illustration icon={icon} height={isCompact || isShort ? 80 : 144} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isCompact ? 'label' : 'subtitle'}
          align="center"
        >
          {title}
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color="secondaryText"
          align="center"
        >
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  fullScreen: { flexGrow: 1 },
  text: { maxWidth: 340, gap: spacing.sm },
  actions: { minWidth: 160, gap: spacing.sm },
});
