import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Panes } from '../../components/Panes';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { ActivityList, type ActivityListProps } from './ActivityList';

interface PlanOutlineProps extends ActivityListProps {
  objectives: string;
  /** Shown before the objectives. */
  summary?: ReactNode;
}

/** A plan's objectives and activities as a student sees them. */
export function PlanOutline({
  objectives,
  summary,
  ...listProps
}: PlanOutlineProps): ReactElement {
  const { t } = useTranslation();

  const activitiesSection = (
    <Section title={t('study.activities')}>
      {listProps.activities.length === 0 ? (
        <EmptyState
          isCompact
          icon={NotebookPen}
          title={t('study.noActivities')}
          message={t('study.noActivitiesMessage')}
        />
      ) : (
        <ActivityList {...listProps} />
      )}
    </Section>
  );

  if (!summary && objectives === '') {
    return activitiesSection;
  }
  return (
    <Panes
      startFraction={0.42}
      start={
        <>
          {summary}
          {objectives !== '' && (
            <Section title={t('study.objectives')}>
              <Card>
                <RichText html={objectives} />
              </Card>
            </Section>
          )}
        </>
      }
      end={activitiesSection}
    />
  );
}
