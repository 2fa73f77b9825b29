import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveDialogs } from '../../components/AutosaveDialogs';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { RefusedSaveBanner } from '../../components/RefusedSaveBanner';
import { SaveStatus } from '../../components/SaveStatus';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import type { AssessmentDetail } from '../../services/api/schema';
import { AssessmentSettingsSection } from './AssessmentSettingsSection';
import { getAssessmentTitle, summariseQuestions } from './describeAssessment';
import { QuestionsPane } from './QuestionsPane';
import { useAssessmentEditor } from './useAssessmentEditor';

export const QUESTIONS_PANE_FRACTION = 0.58;

export function AssessmentEditor({
  assessment,
}: {
  assessment: AssessmentDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useAssessmentEditor(assessment);
  const { autosave, isLocked } = editor;
  return (
    <StackScreen
      title={getAssessmentTitle(assessment)}
      subtitle={summariseQuestions(editor.draft.questions)}
      actions={<SaveStatus status={editor.status} />}
      toolbar={<RefusedSaveBanner autosave={autosave} />}
      mainAction={
        <Button
          variant="accent"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScreenScrollView isRefreshable={false}>
        {assessment.isPublished && (
          <Banner
            tone="indigo"
            icon={isLocked ? Lock : Eye}
            message={t(
              isLocked
                ? 'assessmentBuilder.lockedNotice'
                : 'assessmentBuilder.publishedNotice',
            )}
          />
        )}
        <Panes
          startFraction={QUESTIONS_PANE_FRACTION}
          start={<QuestionsPane editor={editor} />}
          end={
            <AssessmentSettingsSection
              key={editor.resetCount}
              editor={editor}
            />
          }
        />
      </ScreenScrollView>
      <AutosaveDialogs autosave={autosave} hasUploads={editor.hasUploads} />
    </StackScreen>
  );
}
