import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { AssignmentReport } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { ActivityCompletionRow } from './ActivityCompletionRow';

export function ActivitiesSection({
  report: { activities, students, schoolClass },
}: {
  report: AssignmentReport;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('classes.homeActivities')}>
      {activities.length === 0 ? (
        <EmptyState
          isCompact
          icon={House}
          title={t('classes.report.noHomeActivities')}
          message={t('classes.report.noHomeActivitiesMessage')}
        />
      ) : (
        <ListCard>
          {activities.map(activity => (
            <ActivityCompletionRow
              key={activity.id}
              activity={activity}
              students={students}
              tone={getSubjectTone(schoolClass.subject)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
