import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

interface StudentReportButtonProps {
  studentId: string;
  classId: string;
  /** Closes the sheet that holds the button, which would cover the new screen. */
  onNavigate: () => void;
}

export function StudentReportButton({
  onNavigate,
  ...params
}: StudentReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={ChartLine}
      label={t('insights.openStudent')}
      onPress={() => {
        onNavigate();
        navigation.navigate('StudentReport', params);
      }}
    />
  );
}
