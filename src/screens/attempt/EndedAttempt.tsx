import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useAttemptSyncStatus } from '../../hooks/queries/useAttempts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LocalAttempt } from '../../services/sync/attempts';

const ICON_BY_SYNC_STATUS = {
  saved: CircleCheck,
  pending: CloudUpload,
  retrying: CloudUpload,
  failed: CloudAlert,
};

export function EndedAttempt({
  attempt,
}: {
  attempt: LocalAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useAttemptSyncStatus(attempt.id);
  const title = t(
    attempt.isConfirmed
      ? `assessments.ended.${syncStatus}.title`
      : 'assessments.ended.timeUp',
  );
  const message = t(
    syncStatus === 'saved' && attempt.isLate
      ? 'assessments.ended.lateMessage'
      : `assessments.ended.${syncStatus}.message`,
  );

  useAnnouncement(title);

  return (
    <StackScreen title={attempt.title}>
      <ScreenScrollView>
        <EmptyState
          icon={ICON_BY_SYNC_STATUS[syncStatus]}
          title={title}
          message={message}
        >
          <Button
            variant="accent"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScreenScrollView>
    </StackScreen>
  );
}
