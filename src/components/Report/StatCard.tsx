import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Text } from '../Text';
import { formatCount } from './reportFormats';

interface StatCardProps {
  label: string;
  /** The figure, or what replaces it while it loads. */
  value: ReactNode;
  /** The difference from the previous date range. */
  change?: number | null;
  isLowerBetter?: boolean;
  formatChange?: (amount: number) => string;
}

export function StatCard({
  label,
  value,
  change,
  isLowerBetter = false,
  formatChange = formatCount,
}: StatCardProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <Card style={[styles.card, !isWide && styles.compactCard]}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View style={styles.figures}>
        {typeof value === 'string' ? (
          <Text variant={isWide ? 'title' : 'subtitle'}>{value}</Text>
        ) : (
          value
        )}
        {change ? (
          <ChangeBadge
            change={change}
            amount={formatChange(Math.abs(change))}
            isLowerBetter={isLowerBetter}
            isFilled={isWide}
          />
        ) : null}
      </View>
    </Card>
  );
}

interface ChangeBadgeProps {
  change: number;
  amount: string;
  isLowerBetter: boolean;
  isFilled: boolean;
}

function ChangeBadge({
  change,
  amount,
  isLowerBetter,
  isFilled,
}: ChangeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isIncrease = change > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isIncrease ? 'reports.increase' : 'reports.decrease', {
        amount,
      })}
    >
      <Badge
        icon={isIncrease ? ArrowUp : ArrowDown}
        label={amount}
        isFilled={isFilled}
        tone={isIncrease === isLowerBetter ? 'red' : 'green'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  compactCard: { paddingVertical: spacing.md, paddingRight: spacing.sm },
  figures: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
});
