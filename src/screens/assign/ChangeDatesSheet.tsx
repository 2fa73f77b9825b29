import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { useChangeAssignmentDates } from '../../hooks/queries/useAssigning';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AssignmentSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { AssignmentDateFields } from './AssignmentDateFields';
import { buildAssignmentDates, datesFormSchema } from './assignmentForm';

interface ChangeDatesSheetProps {
  assignment: AssignmentSummary;
  subtitle?: string;
  onClose: () => void;
}

/** Mount it to open it, so that each use starts from the saved dates. */
export function ChangeDatesSheet({
  assignment,
  subtitle,
  onClose,
}: ChangeDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const change = useChangeAssignmentDates(assignment.id);
  const dueAt = dates.parse(assignment.dueAt);
  const form = useForm({
    resolver: zodResolver(datesFormSchema),
    defaultValues: {
      startDate: assignment.startDate,
      dueDate: dueAt.format('YYYY-MM-DD'),
      dueTime: dueAt.format('HH:mm'),
    },
  });

  const submitForm = form.handleSubmit(values => {
    change.mutate(buildAssignmentDates(values, dates), {
      onSuccess: () => {
        showToast(t('assign.datesChanged'));
        onClose();
      },
    });
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('assign.changeDates')}
      subtitle={subtitle}
      mutation={change}
      onSubmit={submitForm}
    >
      <FormProvider {...form}>
        <AssignmentDateFields />
      </FormProvider>
    </FormSheet>
  );
}
