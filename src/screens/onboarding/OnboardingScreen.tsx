import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/AuthLayout';
import { SubmitButton } from '../../components/SubmitButton';
import { useCreateOrganisation } from '../../hooks/queries/useSchools';
import { getDeviceTimeZone } from '../schools/timeZones';
import { GroupStep } from './GroupStep';
import { buildOrganisationCreation, onboardingSchema } from './onboardingForm';
import { SchoolNameStep } from './SchoolNameStep';
import { StepIndicator } from './StepIndicator';
import { TimeZoneStep } from './TimeZoneStep';

const STEPS = [
  { Component: SchoolNameStep, fieldName: 'schoolName' },
  { Component: GroupStep, fieldName: 'groupName' },
  { Component: TimeZoneStep, fieldName: 'timezone' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const creation = useCreateOrganisation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const { control, handleSubmit, trigger } = useForm({
    resolver: zodResolver(onboardingSchema),
    mode: 'onChange',
    defaultValues: {
      schoolName: '',
      isGroup: false,
      groupName: '',
      timezone: getDeviceTimeZone(),
    },
  });
  const submitForm = handleSubmit(values =>
    creation.mutate(buildOrganisationCreation(values)),
  );

  // Every way of going back, Android's button included, returns to the previous step.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  async function submitStep(): Promise<void> {
    if (isLastStep) {
      await submitForm();
    } else if (await trigger(step.fieldName)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <AuthLayout
      hasBackButton
      header={<StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />}
    >
      <step.Component control={control} onSubmit={submitStep} />
      <SubmitButton
        label={t(
          isLastStep ? 'schools.onboarding.finish' : 'schools.onboarding.next',
        )}
        mutation={creation}
        onPress={submitStep}
      />
    </AuthLayout>
  );
}
