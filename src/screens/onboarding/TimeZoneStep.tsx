import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { TimeZoneField } from '../schools/TimeZoneField';
import type { OnboardingStepProps } from './onboardingForm';

export function TimeZoneStep({ control }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control,
    name: 'timezone',
  }).field;
  return (
    <>
      <AuthHeading
        icon={Clock}
        title={t('schools.onboarding.timeZoneTitle')}
        message={t('schools.onboarding.timeZoneMessage')}
      />
      <TimeZoneField value={value} onChange={onChange} />
    </>
  );
}
