import { PlanEditorScreen } from '../../screens/planEditor/PlanEditorScreen';
import { Stack } from './Stack';

export type PlanParamList = {
  /** Without parameters it edits a new plan. */
  PlanEditor: { planId: string } | undefined;
};

export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
  </Stack.Group>
);
