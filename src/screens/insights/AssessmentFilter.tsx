import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../components/FilterChip';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { AssessmentAverage } from '../../services/api/schema';

interface AssessmentFilterProps {
  assessments: AssessmentAverage[];
  allLabel?: string;
  value: string | undefined;
  onChange: (assessmentId: string | undefined) => void;
}

export function AssessmentFilter({
  assessments,
  ...chipProps
}: AssessmentFilterProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <View style={styles.filter}>
      <FilterChip
        {...chipProps}
        title={t('common.activityTypes.assessment')}
        options={assessments.map(({ assessmentId, title, startDate }) => ({
          value: assessmentId,
          label: title,
          description: dates.formatDate(startDate),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'flex-start', maxWidth: '100%' },
});
