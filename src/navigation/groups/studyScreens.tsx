import { ActivityViewerScreen } from '../../screens/activityViewer/ActivityViewerScreen';
import { Stack } from './Stack';

export type StudyParamList = {
  ActivityViewer: { assignmentId: string; activityId: string };
};

export const studyScreens = (
  <Stack.Group>
    <Stack.Screen name="ActivityViewer" component={ActivityViewerScreen} />
  </Stack.Group>
);
