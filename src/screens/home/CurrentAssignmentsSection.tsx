import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassTile } from '../../components/ClassTile';
import { CompletionMeter } from '../../components/CompletionMeter';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useClasses } from '../../hooks/queries/useClasses';
import { getSubjectTone } from '../../theme';

/** The latest assignment of each of the student's classes. */
export function CurrentAssignmentsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classesQuery = useClasses();
  const title = t('home.currentAssignments');

  return (
    <QueryBoundary
      isCompact
      query={classesQuery}
      renderFallback={fallback => <Section title={title}>{fallback}</Section>}
    >
      {overviews =>
        overviews.some(({ current }) => current) && (
          <Section title={title}>
            <ListCard>
              {overviews.map(
                ({ schoolClass, current }) =>
                  current && (
                    <ListRow
                      key={schoolClass.id}
                      leading={<ClassTile schoolClass={schoolClass} />}
                      title={current.assignment.title}
                      subtitle={schoolClass.subject}
                      hasChevron={current.completionPercent === null}
                      trailing={
                        current.completionPercent !== null && (
                          <CompletionMeter
                            percent={current.completionPercent}
                            tone={getSubjectTone(schoolClass.subject)}
                          />
                        )
                      }
                      onPress={() =>
                        navigation.navigate('Assignment', {
                          assignmentId: current.assignment.id,
                        })
                      }
                    />
                  ),
              )}
            </ListCard>
          </Section>
        )
      }
    </QueryBoundary>
  );
}
