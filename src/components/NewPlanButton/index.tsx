import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../Button';

export function NewPlanButton({
  variant,
}: {
  variant: ButtonVariant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('plans.new')}
      onPress={() => navigation.navigate('PlanEditor')}
    />
  );
}
