import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DrawingPreview } from '../../components/DrawingView/DrawingPreview';
import { LiveBadge } from '../../components/LiveBadge';
import { Text } from '../../components/Text';
import { useLivePreview } from '../../hooks/queries/useWhiteboards';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import type {
  PresenceCount,
  WhiteboardSummary,
} from '../../services/api/schema';
import { hasContent } from '../../services/whiteboard/operations';
import { radii, spacing, useTheme } from '../../theme';
import { pageColors } from '../../theme/whiteboard';
import { joinDetails } from '../../utils/format';

export function LiveSessionCard({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isWide, hasLargeText } = useLayout();
  const dates = useDateFormatter();
  const isOwnSession = useMembership().id === session.teacherId;
  const { data: preview } = useLivePreview(session.id);
  const { currentPage, pageCount } = preview?.session ?? session;
  const isPageBlank = !preview || !hasContent(preview.page);
  const [presence, setPresence] = useState<PresenceCount>();
  useSocketEvent(
    'presence:count',
    count => count.sessionId === session.id && setPresence(count),
  );

  const ownDetails = joinDetails(
    presence && t('whiteboard.presence.connectedCount', { ...presence }),
    (isWide || !presence) &&
      t('whiteboard.pages.position', {
        number: currentPage + 1,
        total: pageCount,
      }),
  );
  const returnLabel = t(
    isWide ? 'whiteboard.returnToWhiteboard' : 'whiteboard.return',
  );

  return (
    <View
      role="region"
      aria-label={t('whiteboard.liveNow')}
      style={[
        styles.card,
        {
          padding: isWide ? spacing.xl : spacing.lg,
          backgroundColor: colors.inverseSurface,
        },
      ]}
    >
      <View style={styles.details}>
        <LiveBadge />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={isWide ? 'subtitle' : 'heading'}
            color="onInverse"
            numberOfLines={2}
          >
            {session.schoolClass.name}
          </Text>
          <Text
            variant={isWide ? 'body' : 'caption'}
            color="secondaryOnInverse"
          >
            {isOwnSession
              ? ownDetails
              : t('whiteboard.startedAgo', {
                  timeAgo: dates.formatTimeAgo(session.startedAt),
                })}
          </Text>
        </View>
        <Button
          variant="accent"
          label={isOwnSession ? returnLabel : t('whiteboard.join')}
          onPress={() =>
            navigation.navigate('LiveWhiteboard', { classId: session.classId })
          }
        />
      </View>
      {(isWide || !hasLargeText) && (
        <DrawingPreview drawing={preview?.page} style={styles.preview}>
          {isPageBlank && (
            <PenLine size={spacing.xxl} color={pageColors.placeholder} />
          )}
        </DrawingPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.sheet,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  texts: { alignSelf: 'stretch' },
  preview: { width: '46%', alignItems: 'center', justifyContent: 'center' },
});
