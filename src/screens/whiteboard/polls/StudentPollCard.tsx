import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorBanner } from '../../../components/ErrorBanner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useVote } from '../../../hooks/queries/usePolls';
import type { PollDetail } from '../../../services/api/schema';
import { WhiteboardConnection } from '../../../services/whiteboard/WhiteboardConnection';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { PollCard } from './PollCard';
import { listPollOptions } from './pollOptions';

interface StudentPollCardProps {
  connection: WhiteboardConnection;
  poll: PollDetail;
}

export function StudentPollCard({
  connection,
  poll,
}: StudentPollCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vote = useVote(connection, poll.id);
  const sentIndex = useStore(
    connection.store,
    state => state.ownVotes[poll.id],
  );
  const selectedIndex = vote.isPending ? vote.variables : sentIndex;
  const announcement = `${t('whiteboard.poll.title')}: ${t(`whiteboard.poll.prompts.${poll.kind}`)}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <PollCard poll={poll}>
      <View role="radiogroup" style={styles.options}>
        {listPollOptions(poll.kind).map(({ label }, index) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => vote.mutate(index)}
            style={[
              styles.option,
              index === selectedIndex
                ? {
                    backgroundColor: colors.highlight,
                    borderColor: colors.primary,
                  }
                : { borderColor: colors.controlBorder },
            ]}
          >
            <Text variant="heading" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <ErrorBanner error={vote.error} />
      <Text variant="caption" color="secondaryText">
        {t(
          sentIndex === undefined
            ? 'whiteboard.poll.anonymous'
            : 'whiteboard.poll.sent',
        )}
      </Text>
    </PollCard>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.field,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
  },
});
