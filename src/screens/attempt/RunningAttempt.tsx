import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Card } from '../../components/Card';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Panes } from '../../components/Panes';
import { ScreenScrollView } from '../../components/Screen';
import { ScreenFrame } from '../../components/Screen/ScreenFrame';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { LocalAttempt } from '../../services/sync/attempts';
import { isAnswered } from '../../utils/questions';
import { AttemptFooter } from './AttemptFooter';
import { AttemptHeader } from './AttemptHeader';
import { QuestionOverview } from './QuestionOverview';
import { QuestionView } from './QuestionView';
import { useAttemptEditor } from './useAttemptEditor';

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
  const { isWide } = useLayout();
  const editor = useAttemptEditor(cachedAttempt);
  const { attempt } = editor;
  const { questions } = attempt;
  const [index, setIndex] = useState(() => findResumeIndex(attempt));
  const question = questions[index];

  useEffect(() => {
    // An image that fails here is requested again by its question, which offers Retry.
    void Promise.allSettled(
      questions.flatMap(({ image }) =>
        image ? [Image.prefetch(image.url)] : [],
      ),
    );
  }, [questions]);

  return (
    <>
      <ScreenFrame
        header={
          <AttemptHeader
            attempt={attempt}
            index={index}
            remainingSeconds={remainingSeconds}
          />
        }
        toolbar={null}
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
