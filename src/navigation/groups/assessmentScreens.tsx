import { AssessmentBuilderScreen } from '../../screens/assessmentBuilder/AssessmentBuilderScreen';
import { AttemptScreen } from '../../screens/attempt/AttemptScreen';
import { GradebookScreen } from '../../screens/gradebook/GradebookScreen';
import { GradingScreen } from '../../screens/gradebook/GradingScreen';
import type { CellSelection } from '../../screens/gradebook/selection';
import { ResultListScreen } from '../../screens/results/ResultListScreen';
import { ResultScreen } from '../../screens/results/ResultScreen';
import { Stack } from './Stack';

export type AssessmentParamList = {
  AssessmentBuilder: { assessmentId: string };
  Attempt: { submissionId: string };
  Result: { submissionId: string };
  ResultList: undefined;
  /** `assessmentId` is the column to start at. */
  Gradebook: { classId: string; assessmentId?: string };
  Grading: { classId: string } & CellSelection;
};

export const assessmentScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AssessmentBuilder"
      component={AssessmentBuilderScreen}
    />
    <Stack.Screen name="Attempt" component={AttemptScreen} />
    <Stack.Screen name="Result" component={ResultScreen} />
    <Stack.Screen name="ResultList" component={ResultListScreen} />
    <Stack.Screen name="Gradebook" component={GradebookScreen} />
    <Stack.Screen name="Grading" component={GradingScreen} />
  </Stack.Group>
);
