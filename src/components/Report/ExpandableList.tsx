import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ChartPlaceholder } from '../Chart';
import { TextLink } from '../TextLink';

interface ExpandableListProps {
  children: ReactElement[];
  collapsedCount: number;
  emptyMessage: string;
  emptyIcon?: LucideIcon;
  /** Pass 0 for rows that have their own padding. */
  gap?: number;
}

/** The body of a `ReportCard`: its first `collapsedCount` rows, and a link to the rest. */
export function ExpandableList({
  children,
  collapsedCount,
  emptyMessage,
  emptyIcon,
  gap = spacing.lg,
}: ExpandableListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (children.length === 0) {
    return <ChartPlaceholder icon={emptyIcon} message={emptyMessage} />;
  }
  return (
    <>
      <View style={[styles.rows, { gap }]}>
        {isExpanded ? children : children.slice(0, collapsedCount)}
      </View>
      {children.length > collapsedCount && (
        <TextLink
          color="text"
          label={
            isExpanded
              ? t('reports.showFewer')
              : t('reports.showAll', { total: children.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1 },
});
