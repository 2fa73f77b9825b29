import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useHasPendingAnswers } from '../../hooks/queries/useAttempts';
import type { LocalAttempt } from '../../services/sync/attempts';

export function EndedAttempt({
  attempt,
}: {
  attempt: LocalAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useHasPendingAnswers(attempt.id);
  const state = isPending ? 'pending' : 'submitted';
  return (
    <StackScreen title={attempt.title}>
      <ScreenScrollView>
        <EmptyState
          icon={isPending ? CloudUpload : CircleCheck}
          title={t(
            attempt.isConfirmed
              ? `assessments.ended.${state}`
              : 'assessments.ended.timeUp',
          )}
          message={t(`assessments.ended.${state}Message`)}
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
