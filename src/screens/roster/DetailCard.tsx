import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TitleBlock } from '../../components/TitleBlock';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import type { RowContent } from './rowContent';

interface DetailCardProps extends RowContent {
  actions?: ReactNode;
  children?: ReactNode;
}

/** The card that heads a detail pane. */
export function DetailCard({
  leading,
  title,
  subtitle,
  actions,
  children,
}: DetailCardProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card>
      <View style={styles.header}>
        {!hasLargeText && leading}
        <TitleBlock title={title} subtitle={subtitle} />
        {actions}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
