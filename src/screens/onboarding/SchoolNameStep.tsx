import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { FormTextField } from '../../components/FormTextField';
import { NAME_INPUT_PROPS } from '../../utils/accountFields';
import type { OnboardingStepProps } from './onboardingForm';

export function SchoolNameStep({
  control,
  onSubmit,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AuthHeading
        icon={School}
        title={t('schools.onboarding.nameTitle')}
        message={t('schools.onboarding.nameMessage')}
      />
      <FormTextField
        control={control}
        name="schoolName"
        label={t('schools.name')}
        autoFocus
        {...NAME_INPUT_PROPS}
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
