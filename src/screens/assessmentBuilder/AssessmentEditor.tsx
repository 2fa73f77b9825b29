import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveDialogs } from '../../components/AutosaveDialogs';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { SaveStatus } from '../../components/SaveStatus';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { AssessmentDetail } from '../../services/api/schema';
import { AssessmentSettingsSection } from './AssessmentSettingsSection';
import { QuestionsSection } from './QuestionsSection';
import { summariseQuestions } from './summariseQuestions';
import { useAssessmentEditor } from './useAssessmentEditor';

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
      title={assessment.title || t('common.activityTypes.assessment')}
      subtitle={summariseQuestions(editor.draft.questions)}
      actions={<SaveStatus status={editor.status} />}
      toolbar={
        editor.status === 'failed' && (
          <Banner
            message={getErrorMessage(editor.error)}
            action={{
              label: t('common.autosave.discard'),
              onPress: () => autosave.discardChanges(),
            }}
          />
        )
      }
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
          startFraction={0.58}
          start={<QuestionsSection editor={editor} />}
          end={
            <AssessmentSettingsSection
              key={editor.resetCount}
              editor={editor}
            />
          }
        />
      </ScreenScrollView>
      <AutosaveDialogs
        autosave={autosave}
        hasUploads={Object.keys(editor.uploads).length > 0}
      />
    </StackScreen>
  );
}
