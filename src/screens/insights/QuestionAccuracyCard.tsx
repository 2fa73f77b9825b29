import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_CHART_HEIGHT } from '../../components/Chart';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ExpandableList } from '../../components/Report/ExpandableList';
import { ExportButton } from '../../components/Report/ExportButton';
import { LabelledMeter } from '../../components/Report/Meter';
import { ReportCard } from '../../components/Report/ReportCard';
import { describeWrongAnswer } from '../../components/Report/reportFormats';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useQuestionAccuracy } from '../../hooks/queries/useReports';
import type { AssessmentAverage } from '../../services/api/schema';
import { getScoreTone } from '../../utils/scores';
import { AssessmentFilter } from './AssessmentFilter';

/** Starts with the newest of `assessments`. Renders nothing if there is none. */
export function QuestionAccuracyCard({
  assessments,
}: {
  assessments: AssessmentAverage[];
}): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const assessment =
    assessments.find(item => item.assessmentId === selectedId) ??
    assessments[0];
  if (!assessment) {
    return null;
  }
  const { assignmentId, assessmentId, startDate } = assessment;

  return (
    <ReportCard
      title={t('insights.questionAccuracy')}
      action={
        <ExportButton
          isInCard
          route="/analytics/assignments/{assignment_id}/assessments/{assessment_id}/questions.csv"
          options={{
            path: { assignment_id: assignmentId, assessment_id: assessmentId },
          }}
          scopeName={assessment.title}
          tableName={t('insights.questionAccuracy')}
          dateRange={{ startDate, endDate: startDate }}
        />
      }
    >
      <AssessmentFilter
        assessments={assessments}
        value={assessmentId}
        onChange={setSelectedId}
      />
      <QuestionList assessment={assessment} />
    </ReportCard>
  );
}

function QuestionList({
  assessment,
}: {
  assessment: AssessmentAverage;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      isCompact
      query={useQuestionAccuracy(assessment)}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={MIN_CHART_HEIGHT} />
        </Skeleton>
      }
    >
      {({ items }) => (
        <ExpandableList
          collapsedCount={6}
          emptyMessage={t('reports.noResults')}
        >
          {items.map(question => (
            <LabelledMeter
              key={question.questionId}
              label={`${question.number}. ${question.prompt}`}
              percent={question.accuracyPercent}
              tone={getScoreTone(question.accuracyPercent)}
              caption={describeWrongAnswer(question)}
            />
          ))}
        </ExpandableList>
      )}
    </QueryBoundary>
  );
}
