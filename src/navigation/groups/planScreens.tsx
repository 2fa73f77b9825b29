import { PlanEditorScreen } from '../../screens/planEditor/PlanEditorScreen';
import { ActivityPreviewScreen } from '../../screens/planPreview/ActivityPreviewScreen';
import { PlanPreviewScreen } from '../../screens/planPreview/PlanPreviewScreen';
import { ArchivedPlansScreen } from '../../screens/plans/ArchivedPlansScreen';
import { Stack } from './Stack';

export type PlanParamList = {
  /** Without parameters it edits a new plan. */
  PlanEditor: { planId: string } | undefined;
  PlanPreview: { planId: string };
  ActivityPreview: { planId: string; activityId: string };
  ArchivedPlans: undefined;
};

export const planScreens = (
  <Stack.Group>
    <Stack.Screen
      name="PlanEditor"
      component={PlanEditorScreen}
      getId={({ params }) => params?.planId}
    />
    <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
    <Stack.Screen name="ActivityPreview" component={ActivityPreviewScreen} />
    <Stack.Screen name="ArchivedPlans" component={ArchivedPlansScreen} />
  </Stack.Group>
);
