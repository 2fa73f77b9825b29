import type { ReactElement } from 'react';

import { useLiveNotifications } from '../hooks/queries/useNotifications';
import { accountScreens } from './groups/accountScreens';
import { assessmentScreens } from './groups/assessmentScreens';
import { classScreens } from './groups/classScreens';
import { notificationScreens } from './groups/notificationScreens';
import { planScreens } from './groups/planScreens';
import { reportScreens } from './groups/reportScreens';
import { rosterScreens } from './groups/rosterScreens';
import { Stack } from './groups/Stack';
import { studyScreens } from './groups/studyScreens';
import { whiteboardScreens } from './groups/whiteboardScreens';
import { TabNavigator } from './TabNavigator';

// iOS 26 defaults to a full-screen back swipe, which takes the drags of sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function MainStack(): ReactElement {
  useLiveNotifications();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {assessmentScreens}
      {classScreens}
      {notificationScreens}
      {planScreens}
      {reportScreens}
      {rosterScreens}
      {studyScreens}
      {whiteboardScreens}
    </Stack.Navigator>
  );
}
