import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useReportProgress } from '../../hooks/queries/useProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import type {
  ActivityDetail,
  StudentAssignment,
} from '../../services/api/schema';
import { sizes } from '../../theme';
import { findNextActivity, findProgress } from '../../utils/activityProgress';
import { joinDetails } from '../../utils/format';
import { ActivityList } from '../assignment/ActivityList';
import { ActivityContent } from './ActivityContent';
import { ActivitySteps } from './ActivitySteps';

const OUTLINE_PANE_WIDTH = 380;

interface ActivityViewerProps {
  assignment: StudentAssignment;
  activity: ActivityDetail;
  onOpenActivity: (activityId: string) => void;
  onFinish: () => void;
}

/** Its `key` must change with `activity`, so that each viewing reports its own progress. */
export function ActivityViewer({
  assignment,
  activity,
  onOpenActivity,
  onFinish,
}: ActivityViewerProps): ReactElement {
  const { t } = useTranslation();
  const reportProgress = useReportProgress(assignment.id, activity.id);
  const outlineSheet = useDisclosure();
  const hasOutlinePane =
    useWindowDimensions().width >= sizes.tabletBreakpoint + OUTLINE_PANE_WIDTH;
  const progress = findProgress(assignment.progress, activity.id);
  const isComplete = progress?.percent === 100;
  const nextActivity = findNextActivity(assignment, activity.id);

  function completeActivity(): void {
    if (!isComplete) {
      reportProgress(100);
    }
  }

  function leaveActivity(): void {
    if (nextActivity) {
      onOpenActivity(nextActivity.id);
    } else {
      onFinish();
    }
  }

  function getMainActionProps(): ButtonProps {
    if (activity.type === 'preread' && !isComplete) {
      return {
        variant: 'accent',
        icon: Check,
        label: t('common.done'),
        onPress: () => {
          completeActivity();
          leaveActivity();
        },
      };
    }
    return {
      variant: isComplete ? 'accent' : 'secondary',
      icon: nextActivity && ArrowRight,
      label: t(nextActivity ? 'viewer.next' : 'viewer.finish'),
      onPress: leaveActivity,
    };
  }

  const outline = (
    <ActivityList
      activities={assignment.activities}
      progress={assignment.progress}
      currentActivityId={activity.id}
      onOpenActivity={activityId => {
        outlineSheet.close();
        onOpenActivity(activityId);
      }}
    />
  );

  return (
    <StackScreen
      title={activity.title}
      subtitle={joinDetails(assignment.schoolClass.name, assignment.title)}
      actions={
        !hasOutlinePane && (
          <IconButton
            icon={List}
            label={t('viewer.outline')}
            onPress={outlineSheet.open}
          />
        )
      }
      toolbar={
        <ActivitySteps assignment={assignment} activityId={activity.id} />
      }
      mainAction={<Button {...getMainActionProps()} />}
    >
      <View style={styles.panes}>
        <View style={styles.content}>
          <ActivityContent
            activity={activity}
            progress={progress}
            onProgress={reportProgress}
            onComplete={completeActivity}
          />
        </View>
        {hasOutlinePane && (
          <View style={styles.outlinePane}>
            <ScreenScrollView contentContainerStyle={styles.outline}>
              {outline}
            </ScreenScrollView>
          </View>
        )}
      </View>
      <Sheet
        isOpen={outlineSheet.isOpen}
        onClose={outlineSheet.close}
        title={assignment.title}
      >
        {outline}
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  outlinePane: { width: OUTLINE_PANE_WIDTH },
  outline: { paddingLeft: 0 },
});
