import type { ReactElement } from 'react';

import { classScreens } from './groups/classScreens';
import { planScreens } from './groups/planScreens';
import { Stack } from './groups/Stack';
import { studyScreens } from './groups/studyScreens';
import { TabNavigator } from './TabNavigator';

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {classScreens}
      {planScreens}
      {studyScreens}
    </Stack.Navigator>
  );
}
