import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Panes } from '../../components/Panes';
import { ScreenScrollView } from '../../components/Screen';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { Text } from '../../components/Text';
import { TitleBlock } from '../../components/TitleBlock';
import { useLayout } from '../../hooks/useLayout';
import type { LocalAttempt } from '../../services/sync/attempts';
import { isAnswered } from '../../utils/questions';
import { AttemptFooter } from './AttemptFooter';
import { Countdown } from './Countdown';
import { QuestionOverview } from './QuestionOverview';
import { QuestionProgress } from './QuestionProgress';
import { QuestionView } from './QuestionView';
import { useAnnouncement } from './useAnnouncement';
import { useAttemptEditor } from './useAttemptEditor';

/** An attempt without a time limit shows the countdown only this close to its closing time. */
const UNTIMED_COUNTDOWN_SECONDS = 30 * 60;

interface RunningAttemptProps {
  attempt: LocalAttempt;
  remainingSeconds: number;
}

function findResumeIndex({ questions, answers }: LocalAttempt): number {
  const index = questions.findIndex(({ id }) => !isAnswered(answers[id]));
  return index === -1 ? questions.length - 1 : index;
}

export function RunningAttempt({
  attempt: cachedAttempt,
  remainingSeconds,
}: RunningAttemptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const editor = useAttemptEditor(cachedAttempt);
  const { attempt } = editor;
  const { questions } = attempt;
  const [index, setIndex] = useState(() => findResumeIndex(attempt));
  const question = questions[index];
  const positionText = t('assessments.taking.position', {
    number: index + 1,
    total: questions.length,
  });

  // A screen reader's focus stays on the footer's button when the question changes.
  useAnnouncement(question && `${positionText}. ${question.prompt}`);

  useEffect(() => {
    // An image that fails here is requested again by its question, which offers Retry.
    void Promise.allSettled(
      questions.flatMap(({ image }) =>
        image ? [Image.prefetch(image.url)] : [],
      ),
    );
  }, [questions]);

  const header = (
    <>
      <IconButton
        icon={X}
        label={t('assessments.taking.leave')}
        onPress={() => navigation.goBack()}
      />
      <TitleBlock title={attempt.title} subtitle={positionText} />
      {(attempt.isTimed || remainingSeconds <= UNTIMED_COUNTDOWN_SECONDS) && (
        <Countdown remainingSeconds={remainingSeconds} />
      )}
    </>
  );

  return (
    <>
      <ScreenFrame
        header={header}
        toolbar={<QuestionProgress attempt={attempt} currentIndex={index} />}
        offlineMessage={t('assessments.taking.offline')}
        bottomInset={0}
      >
        <ScreenScrollView key={index} isNarrow={!isWide} isRefreshable={false}>
          <Panes
            startFraction={0.66}
            start={
              question && <QuestionView editor={editor} question={question} />
            }
            end={
              isWide && (
                <Card>
                  <Text role="heading" variant="label">
                    {t('assessments.taking.overview')}
                  </Text>
                  <QuestionOverview
                    attempt={attempt}
                    currentIndex={index}
                    onSelect={setIndex}
                  />
                </Card>
              )
            }
          />
        </ScreenScrollView>
      </ScreenFrame>
      <AttemptFooter editor={editor} index={index} onSelect={setIndex} />
      <LeaveDialog
        isEnabled
        title={t('assessments.taking.leaveTitle')}
        message={t(
          attempt.isTimed
            ? 'assessments.taking.leaveTimedMessage'
            : 'assessments.taking.leaveMessage',
        )}
        stayLabel={t('assessments.taking.stay')}
      />
    </>
  );
}
