import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityTile } from '../../components/ActivityTile';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SwitchRow } from '../../components/SwitchRow';
import { WindowFields } from '../../components/WindowFields';
import { usePlanAssessments } from '../../hooks/queries/useAssessments';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PlanAssessment, TimeWindow } from '../../services/api/schema';
import { spacing } from '../../theme';
import { describeRules } from '../../utils/describeRules';

interface AssessmentWindowCardProps {
  assessment: PlanAssessment;
  classWindow: TimeWindow | undefined;
  createWindow: () => TimeWindow;
  onChange: (classWindow: TimeWindow | undefined) => void;
}

function AssessmentWindowCard({
  assessment,
  classWindow,
  createWindow,
  onChange,
}: AssessmentWindowCardProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { opensAt, closesAt } = assessment;
  const defaultWindow = opensAt && closesAt ? { opensAt, closesAt } : undefined;
  const timeWindow = classWindow ?? defaultWindow;
  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          leading={<ActivityTile type="assessment" />}
          title={assessment.title}
          subtitle={describeRules(assessment)}
        />
        {!defaultWindow && (
          <SwitchRow
            title={t('assessments.window.custom')}
            subtitle={t('assessments.window.followsAssignment')}
            isOn={classWindow !== undefined}
            onChange={isOn => onChange(isOn ? createWindow() : undefined)}
          />
        )}
      </View>
      {timeWindow && <WindowFields value={timeWindow} onChange={onChange} />}
      {timeWindow && dates.parse().isAfter(timeWindow.closesAt) && (
        <Banner message={t('assessments.window.closed')} />
      )}
      {assessment.hasRevealedAnswers && (
        <Banner
          tone="amber"
          icon={Eye}
          message={t('assessments.window.revealed')}
        />
      )}
    </Card>
  );
}

interface AssessmentWindowsProps {
  planId: string;
  /** The windows that the teacher has changed, by assessment id. */
  windows: Record<string, TimeWindow>;
  /** Returns the initial value of a window that the teacher switches on. */
  createWindow: () => TimeWindow;
  onChange: (windows: Record<string, TimeWindow>) => void;
}

export function AssessmentWindows({
  planId,
  windows,
  createWindow,
  onChange,
}: AssessmentWindowsProps): ReactElement {
  function changeWindow(
    assessmentId: string,
    classWindow: TimeWindow | undefined,
  ): void {
    const { [assessmentId]: _previous, ...others } = windows;
    onChange(classWindow ? { ...others, [assessmentId]: classWindow } : others);
  }

  return (
    <QueryBoundary isCompact query={usePlanAssessments(planId)} skeleton={null}>
      {assessments =>
        assessments.map(assessment => (
          <AssessmentWindowCard
            key={assessment.id}
            assessment={assessment}
            classWindow={windows[assessment.id]}
            createWindow={createWindow}
            onChange={classWindow => changeWindow(assessment.id, classWindow)}
          />
        ))
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: 0,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
