import Network from 'lucide-react-native/icons/network';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { FormTextField } from '../../components/FormTextField';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { Tile } from '../../components/Tile';
import { NAME_INPUT_PROPS } from '../../utils/accountFields';
import type { OnboardingStepProps } from './onboardingForm';

export function GroupStep({
  control,
  onSubmit,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const { value: isGroup, onChange: setIsGroup } = useController({
    control,
    name: 'isGroup',
  }).field;
  return (
    <>
      <AuthHeading
        icon={Network}
        title={t('schools.onboarding.groupTitle')}
        message={t('schools.onboarding.groupMessage')}
      />
      <View role="radiogroup">
        <ListCard>
          <OptionRow
            role="radio"
            leading={<Tile icon={School} tone="indigo" />}
            title={t('schools.onboarding.single')}
            subtitle={t('schools.onboarding.singleHint')}
            isSelected={!isGroup}
            onPress={() => setIsGroup(false)}
          />
          <OptionRow
            role="radio"
            leading={<Tile icon={Network} tone="teal" />}
            title={t('schools.onboarding.group')}
            subtitle={t('schools.onboarding.groupHint')}
            isSelected={isGroup}
            onPress={() => setIsGroup(true)}
          />
        </ListCard>
      </View>
      {isGroup && (
        <FormTextField
          control={control}
          name="groupName"
          label={t('schools.groupName')}
          {...NAME_INPUT_PROPS}
          returnKeyType="next"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
