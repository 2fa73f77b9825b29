import List from 'lucide-react-native/icons/list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { joinDetails } from '../../utils/format';
import { ActivityList } from '../assignment/ActivityList';
import { ActivitySteps } from './ActivitySteps';
import type { ActivityViewerProps } from './types';

const OUTLINE_PANE_BREAKPOINT = 1080;

interface ActivityFrameProps extends ActivityViewerProps {
  mainAction: ReactNode;
  children: ReactNode;
}

/** The screen around any activity, with the assignment's outline in a pane or a sheet. */
export function ActivityFrame({
  assignment,
  activity,
  onOpenActivity,
  mainAction,
  children,
}: ActivityFrameProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isShort } = useLayout();
  const outlineSheet = useDisclosure();
  const hasOutlinePane = useWindowDimensions().width >= OUTLINE_PANE_BREAKPOINT;
  const className = assignment.schoolClass.name;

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
      subtitle={joinDetails(
        className,
        assignment.title !== className && assignment.title,
      )}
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
        !isShort && (
          <ActivitySteps assignment={assignment} activityId={activity.id} />
        )
      }
      mainAction={mainAction}
    >
      <View style={styles.panes}>
        <View style={styles.content}>{children}</View>
        {hasOutlinePane && (
          <View style={[styles.outlinePane, { marginLeft: -gutter }]}>
            <ScreenScrollView>{outline}</ScreenScrollView>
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
  content: { flex: 3 },
  outlinePane: { flex: 2 },
});
