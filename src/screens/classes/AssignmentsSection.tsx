import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CompletionMeter } from '../../components/CompletionMeter';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { ClassCompletion } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

export function AssignmentsSection({
  completion,
}: {
  completion: ClassCompletion;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const tone = getSubjectTone(completion.schoolClass.subject);
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const assignLink = (
    <TextLink
      color="text"
      label={t('classes.detail.assignPlan')}
      onPress={choosePlan}
    />
  );

  function choosePlan(): void {
    navigation.navigate('ChoosePlan', { classId: completion.schoolClass.id });
  }

  return (
    <Section
      title={t('classes.detail.assignments')}
      trailing={completion.assignments.length > 0 && assignLink}
    >
      {completion.assignments.length === 0 ? (
        <EmptyState
          isCompact
          icon={NotebookPen}
          title={t('classes.nothingAssigned')}
          message={t('classes.detail.noAssignmentsMessage')}
        >
          <Button label={t('classes.detail.assignPlan')} onPress={choosePlan} />
        </EmptyState>
      ) : (
        <ListCard>
          {completion.assignments
            .slice(0, visibleCount)
            .map(({ assignment, completionPercent }) => (
              <ListRow
                key={assignment.id}
                leading={<Tile icon={NotebookPen} tone={tone} />}
                title={assignment.title}
                hasChevron={false}
                subtitle={t('classes.detail.due', {
                  date: dates.formatDate(assignment.dueAt),
                })}
                trailing={
                  dates.countDaysUntil(assignment.startDate) > 0 ? (
                    <Badge
                      label={t('classes.detail.starts', {
                        date: dates.formatRelativeDay(assignment.startDate),
                      })}
                    />
                  ) : (
                    <CompletionMeter percent={completionPercent} tone={tone} />
                  )
                }
                onPress={() =>
                  navigation.navigate('AssignmentReport', {
                    assignmentId: assignment.id,
                  })
                }
              />
            ))}
        </ListCard>
      )}
      {completion.assignments.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('classes.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
