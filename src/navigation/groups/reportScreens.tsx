import type { DateRangeSelection } from '../../components/Report/dateRanges';
import type { DashboardFilters } from '../../screens/dashboard/filters';
import { SchoolReportScreen } from '../../screens/dashboard/SchoolReportScreen';
import { ClassReportScreen } from '../../screens/insights/ClassReportScreen';
import { StudentReportScreen } from '../../screens/insights/StudentReportScreen';
import { Stack } from './Stack';

export type ReportParamList = {
  SchoolReport: { filters: DashboardFilters };
  ClassReport: { classId: string; dateRange?: DateRangeSelection };
  StudentReport: {
    studentId: string;
    classId?: string;
    dateRange?: DateRangeSelection;
  };
};

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="SchoolReport" component={SchoolReportScreen} />
    <Stack.Screen name="ClassReport" component={ClassReportScreen} />
    <Stack.Screen name="StudentReport" component={StudentReportScreen} />
  </Stack.Group>
);
