import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormDateField } from '../../components/FormDateField';
import { Sheet } from '../../components/Sheet';
import { useAssignPlan } from '../../hooks/queries/useAssignments';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PlanSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { assignmentFormSchema } from './assignmentForm';
import { ClassChecklist } from './ClassChecklist';

const DEFAULT_DAYS_UNTIL_DUE = 2;

interface AssignPlanSheetProps {
  plan: Pick<PlanSummary, 'id' | 'title'>;
  onClose: () => void;
}

/** Mount it to open it, so that each use starts with a new form. */
export function AssignPlanSheet({
  plan,
  onClose,
}: AssignPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const assignment = useAssignPlan();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: {
      classIds: [],
      startDate: dates.getDate(),
      dueDate: dates.getDate(DEFAULT_DAYS_UNTIL_DUE),
      dueTime: '23:59',
    },
  });

  const submitForm = handleSubmit(
    ({ classIds, startDate, dueDate, dueTime }) => {
      assignment.mutate(
        {
          planId: plan.id,
          classIds,
          startDate,
          dueAt: dates.buildTimestamp(dueDate, dueTime),
        },
        {
          onSuccess: () => {
            showToast(t('assign.done', { count: classIds.length }));
            onClose();
          },
        },
      );
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('assign.title')}
      subtitle={plan.title}
      footer={
        <>
          <ErrorBanner error={assignment.error} />
          <Button
            variant="accent"
            label={t('assign.submit')}
            isBusy={assignment.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ClassChecklist control={control} />
      <FormDateField
        control={control}
        name="startDate"
        mode="date"
        label={t('assign.startDate')}
        hint={t('assign.startDateHint')}
      />
      <Columns>
        <FormDateField
          control={control}
          name="dueDate"
          mode="date"
          label={t('assign.dueDate')}
        />
        <FormDateField
          control={control}
          name="dueTime"
          mode="time"
          label={t('assign.dueTime')}
        />
      </Columns>
    </Sheet>
  );
}
