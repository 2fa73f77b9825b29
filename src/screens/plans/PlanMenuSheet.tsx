import type { ReactElement } from 'react';

import type { PlanSummary } from '../../services/api/schema';
import { AssignPlanSheet } from '../assign/AssignPlanSheet';
import { SharePlanSheet } from '../planSharing/SharePlanSheet';
import { DeletePlanDialog } from './DeletePlanDialog';

const SHEETS_BY_NAME = {
  assign: AssignPlanSheet,
  share: SharePlanSheet,
  delete: DeletePlanDialog,
};

export interface PlanMenuSelection {
  sheetName: keyof typeof SHEETS_BY_NAME;
  plan: PlanSummary;
}

interface PlanMenuSheetProps extends PlanMenuSelection {
  onClose: () => void;
}

/** Rendered outside the list, which can unmount a row while its sheet is open. */
export function PlanMenuSheet({
  sheetName,
  ...sheetProps
}: PlanMenuSheetProps): ReactElement {
  const SelectedSheet = SHEETS_BY_NAME[sheetName];
  return <SelectedSheet {...sheetProps} />;
}
