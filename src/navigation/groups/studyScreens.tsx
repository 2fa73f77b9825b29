import { ActivityViewerScreen } from '../../screens/activityViewer/ActivityViewerScreen';
import { AssignmentScreen } from '../../screens/assignment/AssignmentScreen';
import { DownloadsScreen } from '../../screens/downloads/DownloadsScreen';
import { DueActivitiesScreen } from '../../screens/home/DueActivitiesScreen';
import { StudentClassScreen } from '../../screens/studentClass/StudentClassScreen';
import { Stack } from './Stack';

export type StudyParamList = {
  DueActivities: undefined;
  Downloads: undefined;
  StudentClass: { classId: string };
  Assignment: { assignmentId: string };
  ActivityViewer: { assignmentId: string; activityId: string };
};

export const studyScreens = (
  <Stack.Group>
    <Stack.Screen name="DueActivities" component={DueActivitiesScreen} />
    <Stack.Screen name="StudentClass" component={StudentClassScreen} />
    <Stack.Screen name="Assignment" component={AssignmentScreen} />
    <Stack.Screen name="ActivityViewer" component={ActivityViewerScreen} />
    <Stack.Screen name="Downloads" component={DownloadsScreen} />
  </Stack.Group>
);
