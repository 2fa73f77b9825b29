import { useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useLayout } from '../../hooks/useLayout';
import type { AssessmentParamList } from '../../navigation/groups/assessmentScreens';

export function GradebookButton(
  params: AssessmentParamList['Gradebook'],
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  return (
    <Button
      variant="secondary"
      icon={isTablet ? Table2 : undefined}
      label={t('gradebook.title')}
      onPress={() => navigation.navigate('Gradebook', params)}
    />
  );
}
