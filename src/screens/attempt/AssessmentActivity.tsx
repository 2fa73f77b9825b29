import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useAssessmentOverview } from '../../hooks/queries/useAttempts';
import type { AttemptStart } from '../../services/api/schema';
import { StartPage } from './StartPage';

interface AssessmentActivityProps extends AttemptStart {
  /** Opens the assignment's next activity, if it has one. */
  onNext: (() => void) | undefined;
}

/** The screen that a student gets on opening an assessment activity. */
export function AssessmentActivity({
  onNext,
  ...target
}: AssessmentActivityProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAssessmentOverview(target);
  const skipAction = onNext && (
    <IconButton icon={ArrowRight} label={t('viewer.next')} onPress={onNext} />
  );
  const leaveAction = (
    <Button
      variant="accent"
      icon={onNext && ArrowRight}
      label={t(onNext ? 'viewer.next' : 'viewer.finish')}
      onPress={onNext ?? (() => navigation.goBack())}
    />
  );

  return (
    <QueryBoundary
      query={query}
      skeleton={<ListSkeleton rowCount={5} />}
      renderFallback={fallback => (
        <StackScreen
          title={t('common.activityTypes.assessment')}
          actions={skipAction}
        >
          <ScreenScrollView isNarrow>{fallback}</ScreenScrollView>
        </StackScreen>
      )}
    >
      {overview => (
        <StartPage
          target={target}
          overview={overview}
          skipAction={skipAction}
          leaveAction={leaveAction}
        />
      )}
    </QueryBoundary>
  );
}
