import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DrawingPreview } from '../../../components/DrawingView/DrawingPreview';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { useCoverPage } from '../../../hooks/queries/useWhiteboards';
import type { WhiteboardSummary } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';

/** A past session in Revise. */
export function WhiteboardCard({
  session,
}: {
  session: WhiteboardSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = (shouldAutoplay: boolean): void =>
    navigation.navigate('WhiteboardReplay', {
      sessionId: session.id,
      shouldAutoplay,
    });

  return (
    <Card style={styles.card}>
      <Touchable aria-hidden tabIndex={-1} onPress={() => openSession(false)}>
        <DrawingPreview drawing={useCoverPage(session)} style={styles.cover} />
      </Touchable>
      <View style={styles.details}>
        <ListRow
          title={session.title || t('whiteboard.title')}
          subtitle={joinDetails(
            session.schoolClass.name,
            t('whiteboard.pages.count', {
              count: session.contentPageIndexes.length,
            }),
          )}
          onPress={() => openSession(false)}
        />
      </View>
      <View style={styles.replay}>
        <Chip
          isSelected
          icon={Play}
          label={t('whiteboard.replay.action')}
          onPress={() => openSession(true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  details: { paddingHorizontal: spacing.lg },
  replay: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
