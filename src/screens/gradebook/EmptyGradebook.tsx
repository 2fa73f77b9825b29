import { useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import type { Gradebook } from '../../services/api/schema';

export function EmptyGradebook({
  gradebook: { schoolClass, columns },
}: {
  gradebook: Gradebook;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      {columns.length === 0 ? (
        <EmptyState
          icon={Table2}
          title={t('gradebook.noAssessments')}
          message={t('gradebook.noAssessmentsMessage')}
        >
          <Button
            label={t('classes.detail.assignPlan')}
            onPress={() =>
              navigation.navigate('ChoosePlan', { classId: schoolClass.id })
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={UsersRound}
          title={t('classes.detail.noStudents')}
          message={t('classes.detail.noStudentsMessage')}
        />
      )}
    </ScreenScrollView>
  );
}
