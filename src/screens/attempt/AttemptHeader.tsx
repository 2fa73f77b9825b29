import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TitleBlock } from '../../components/TitleBlock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import type { Attempt } from '../../services/api/schema';
import { spacing } from '../../theme';
import { Countdown } from './Countdown';
import { QuestionProgress } from './QuestionProgress';

/** An attempt without a time limit shows the countdown only this close to its closing time. */
const UNTIMED_COUNTDOWN_SECONDS = 30 * 60;

interface AttemptHeaderProps {
  attempt: Attempt;
  index: number;
  remainingSeconds: number;
}

export function AttemptHeader({
  attempt,
  index,
  remainingSeconds,
}: AttemptHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText, isTablet } = useLayout();
  const question = attempt.questions[index];
  const position = { number: index + 1, total: attempt.questions.length };
  const positionText = t('assessments.taking.position', position);

  // A screen reader's focus stays on the footer's button when the question changes.
  useAnnouncement(question && `${positionText}. ${question.prompt}`);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={X}
          label={t('assessments.taking.leave')}
          onPress={() => navigation.goBack()}
        />
        {hasLargeText && !isTablet ? (
          <TitleBlock title={t('viewer.position', position)} />
        ) : (
          <TitleBlock title={attempt.title} subtitle={positionText} />
        )}
        {(attempt.isTimed || remainingSeconds <= UNTIMED_COUNTDOWN_SECONDS) && (
          <Countdown remainingSeconds={remainingSeconds} />
        )}
      </View>
      <QuestionProgress attempt={attempt} currentIndex={index} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
