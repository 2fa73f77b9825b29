import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { useAssignPlan } from '../../hooks/queries/useAssigning';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PlanSummary, TimeWindow } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { AssessmentWindows } from './AssessmentWindows';
import { AssignmentDateFields } from './AssignmentDateFields';
import {
  assignmentFormSchema,
  buildAssignmentDates,
  buildAssignmentWindow,
} from './assignmentForm';
import { ClassChecklist } from './ClassChecklist';

const DEFAULT_DAYS_UNTIL_DUE = 2;

interface AssignPlanSheetProps {
  plan: Pick<PlanSummary, 'id' | 'title'>;
  initialClassIds?: string[];
  onAssigned?: () => void;
  onClose: () => void;
}

/** Mount it to open it, so that each use starts with a new form. */
export function AssignPlanSheet({
  plan,
  initialClassIds = [],
  onAssigned,
  onClose,
}: AssignPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const assignment = useAssignPlan();
  const [assessmentWindows, setAssessmentWindows] = useState<
    Record<string, TimeWindow>
  >({});
  const form = useForm({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: {
      classIds: initialClassIds,
      startDate: dates.getDate(),
      dueDate: dates.getDate(DEFAULT_DAYS_UNTIL_DUE),
      dueTime: '23:59',
    },
  });

  const submitForm = form.handleSubmit(({ classIds, ...values }) => {
    assignment.mutate(
      {
        planId: plan.id,
        classIds,
        assessmentWindows,
        ...buildAssignmentDates(values, dates),
      },
      {
        onSuccess: () => {
          showToast(t('assign.done', { count: classIds.length }));
          onClose();
          onAssigned?.();
        },
      },
    );
  });

  return (
    <FormSheet
      isOpen
      isDirty={form.formState.isDirty}
      onClose={onClose}
      title={t('assign.title')}
      subtitle={plan.title}
      mutation={assignment}
      submitLabel={t('assign.submit')}
      onSubmit={submitForm}
    >
      <ClassChecklist control={form.control} planId={plan.id} />
      <FormProvider {...form}>
        <AssignmentDateFields />
      </FormProvider>
      <AssessmentWindows
        planId={plan.id}
        windows={assessmentWindows}
        createWindow={() => buildAssignmentWindow(form.getValues(), dates)}
        onChange={setAssessmentWindows}
      />
    </FormSheet>
  );
}
