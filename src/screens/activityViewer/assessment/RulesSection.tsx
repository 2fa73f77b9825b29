import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Tile } from '../../../components/Tile';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { AssessmentOverview } from '../../../services/api/schema';

export function RulesSection({
  overview,
}: {
  overview: AssessmentOverview;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { timeLimitMin, attemptsAllowed } = overview;
  return (
    <Section title={t('assessments.rules.title')}>
      <ListCard>
        <ListRow
          leading={<Tile icon={Timer} tone="coral" />}
          title={
            timeLimitMin === null
              ? t('assessments.rules.untimed')
              : t('assessments.rules.timed', { count: timeLimitMin })
          }
          subtitle={t(
            timeLimitMin === null
              ? 'assessments.rules.untimedHint'
              : 'assessments.rules.timedHint',
          )}
        />
        <ListRow
          leading={<Tile icon={CalendarClock} tone="amber" />}
          title={t('assessments.rules.closes', {
            time: dates.formatDateTime(overview.closesAt),
          })}
          subtitle={t('assessments.rules.closesHint')}
        />
        <ListRow
          leading={<Tile icon={RotateCcw} tone="indigo" />}
          title={t('assessments.rules.attempts', { count: attemptsAllowed })}
          subtitle={t('assessments.rules.attemptsHint', {
            count: attemptsAllowed,
          })}
        />
        <ListRow
          leading={<Tile icon={CloudCheck} tone="green" />}
          title={t('assessments.rules.saved')}
          subtitle={t('assessments.rules.savedHint')}
        />
        {overview.showAnswers && (
          <ListRow
            leading={<Tile icon={Eye} tone="teal" />}
            title={t('assessments.rules.answers')}
            subtitle={t('assessments.rules.answersHint')}
          />
        )}
      </ListCard>
    </Section>
  );
}
