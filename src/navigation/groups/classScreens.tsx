import { ChoosePlanScreen } from '../../screens/assign/ChoosePlanScreen';
import { AssignmentReportScreen } from '../../screens/assignmentReport/AssignmentReportScreen';
import { ClassDetailScreen } from '../../screens/classes/ClassDetailScreen';
import { Stack } from './Stack';

export type ClassParamList = {
  ClassDetail: { classId: string };
  ChoosePlan: { classId: string };
  AssignmentReport: { assignmentId: string };
};

export const classScreens = (
  <Stack.Group>
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
    <Stack.Screen name="ChoosePlan" component={ChoosePlanScreen} />
    <Stack.Screen name="AssignmentReport" component={AssignmentReportScreen} />
  </Stack.Group>
);
