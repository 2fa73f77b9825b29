import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { TitleBlock } from '../../../components/TitleBlock';
import type { PollDetail } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import { listPollOptions } from './pollOptions';

interface PollCardProps {
  poll: PollDetail;
  /** A button at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A poll, with a bar per option if the reader may see the counts. */
export function PollCard({
  poll: { kind, counts },
  action,
  children,
}: PollCardProps): ReactElement {
  const { t } = useTranslation();
  const voteCount = counts?.reduce((sum, count) => sum + count, 0) ?? 0;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TitleBlock
          title={t('whiteboard.poll.title')}
          subtitle={
            counts
              ? t('whiteboard.poll.voteCount', { count: voteCount })
              : t(`whiteboard.poll.prompts.${kind}`)
          }
        />
        {action}
      </View>
      {counts &&
        listPollOptions(kind).map(({ label, tone }, index) => (
          <View key={label} style={styles.row}>
            <Text
              variant="label"
              style={kind === 'letters' ? styles.number : styles.word}
            >
              {label}
            </Text>
            <ProgressBar
              label={label}
              tone={tone}
              percent={(100 * (counts[index] ?? 0)) / Math.max(voteCount, 1)}
              style={styles.bar}
            />
            <Text variant="label" align="right" style={styles.number}>
              {counts[index]}
            </Text>
          </View>
        ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { minWidth: spacing.xl },
  word: { width: '35%' },
  bar: { flex: 1, height: spacing.md },
});
