import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { NumberField } from '../../components/NumberField';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { WindowFields } from '../../components/WindowFields';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { TimeWindow } from '../../services/api/schema';
import type { DateFormatter } from '../../utils/DateFormatter';
import type { AssessmentEditorState } from './useAssessmentEditor';

const MAX_TIME_LIMIT_MIN = 600;
const ATTEMPT_OPTIONS = [1, 2, 3].map(value => ({
  value,
  label: String(value),
}));
const INITIAL_WINDOW_DAYS = 2;

function createInitialWindow(dates: DateFormatter): TimeWindow {
  return {
    opensAt: dates.buildTimestamp(dates.getDate(), '00:00'),
    closesAt: dates.buildTimestamp(dates.getDate(INITIAL_WINDOW_DAYS), '23:59'),
  };
}

export function AssessmentSettingsSection({
  editor: { draft, updateSettings },
}: {
  editor: AssessmentEditorState;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { opensAt, closesAt } = draft;

  function toggleWindow(isOn: boolean): void {
    updateSettings(
      isOn ? createInitialWindow(dates) : { opensAt: null, closesAt: null },
    );
  }

  return (
    <Section title={t('assessmentBuilder.settings')}>
      <Card>
        <NumberField
          label={t('assessmentBuilder.timeLimit')}
          placeholder={t('assessments.rules.untimed')}
          max={MAX_TIME_LIMIT_MIN}
          initialValue={draft.timeLimitMin}
          onChange={minutes =>
            updateSettings({ timeLimitMin: minutes || null })
          }
        />
        <ChoiceField
          label={t('assessmentBuilder.attempts')}
          options={ATTEMPT_OPTIONS}
          value={draft.attemptsAllowed}
          onChange={attemptsAllowed => updateSettings({ attemptsAllowed })}
        />
        <View>
          <SwitchRow
            title={t('assessmentBuilder.showAnswers')}
            subtitle={t('assessmentBuilder.showAnswersHint')}
            isOn={draft.showAnswers}
            onChange={showAnswers => updateSettings({ showAnswers })}
          />
          <SwitchRow
            title={t('assessments.window.custom')}
            subtitle={t(
              closesAt
                ? 'assessmentBuilder.windowHint'
                : 'assessments.window.followsAssignment',
            )}
            isOn={closesAt !== null}
            onChange={toggleWindow}
          />
        </View>
        {opensAt !== null && closesAt !== null && (
          <WindowFields
            value={{ opensAt, closesAt }}
            onChange={updateSettings}
          />
        )}
      </Card>
    </Section>
  );
}
