import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveDialogs } from '../../components/AutosaveDialogs';
import { Banner } from '../../components/Banner';
import { SaveStatus } from '../../components/SaveStatus';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/context';
import type { PlanDetail } from '../../services/api/schema';
import { getPlanTitle } from '../../utils/describePlan';
import { joinDetails } from '../../utils/format';
import { AssignPlanSheet } from '../assign/AssignPlanSheet';
import { UnsavedDrafts } from '../plans/UnsavedDrafts';
import { SharePlanSheet } from '../planSharing/SharePlanSheet';
import { ActivitiesPane } from './ActivitiesPane';
import { ActivitySheet } from './ActivitySheet';
import { EditorPanes } from './EditorPanes';
import { PlanDetailsCard } from './PlanDetailsCard';
import type { ActivityDraft } from './planDraft';
import { PlanEditorActions } from './PlanEditorActions';
import { PlanErrorBanner } from './PlanErrorBanner';
import { PublishSheet } from './PublishSheet';
import { usePlanEditor } from './usePlanEditor';
import { usePublishStep } from './usePublishStep';

interface PlanEditorProps {
  planId: string;
  plan: PlanDetail | null;
}

export function PlanEditor({ planId, plan }: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const { KeepAwake } = usePlatform();
  const editor = usePlanEditor(planId, plan);
  const publishStep = usePublishStep(editor);
  const shareSheet = useDisclosure();
  const assignSheet = useDisclosure();
  const [selectedActivity, setSelectedActivity] = useState<ActivityDraft>();
  const { draft, saved, status } = editor;
  const editedActivity =
    draft.activities.find(({ id }) => id === selectedActivity?.id) ??
    selectedActivity;
  const isUploading = Object.values(editor.uploads).some(
    upload => !upload?.error,
  );

  return (
    <StackScreen
      title={getPlanTitle(draft)}
      subtitle={joinDetails(
        t(`plans.statuses.${saved?.status ?? 'draft'}`),
        saved?.isInLibrary && t('plans.inLibrary'),
      )}
      actions={
        (saved !== null || status !== 'saved') && <SaveStatus status={status} />
      }
      toolbar={
        <>
          <PlanErrorBanner editor={editor} publishError={publishStep.error} />
          <UnsavedDrafts isListed={editor.isActivitySaved} />
        </>
      }
      mainAction={
        <PlanEditorActions
          editor={editor}
          publishStep={publishStep}
          onShare={shareSheet.open}
          onAssign={assignSheet.open}
        />
      }
    >
      <ScreenScrollView key={editor.resetCount} isRefreshable={false}>
        {saved?.status === 'published' && (
          <Banner
            tone="indigo"
            icon={Eye}
            message={t('planEditor.liveEditsNotice')}
          />
        )}
        <EditorPanes
          details={<PlanDetailsCard editor={editor} />}
          activities={
            <ActivitiesPane
              editor={editor}
              onOpenActivity={setSelectedActivity}
            />
          }
        />
      </ScreenScrollView>
      {/* Locking the screen suspends the app, which ends an upload. */}
      {isUploading && <KeepAwake />}
      <AutosaveDialogs
        autosave={editor.autosave}
        hasUploads={editor.hasUploads}
      />
      {editedActivity && (
        <ActivitySheet
          key={`sheet-${editor.resetCount}`}
          editor={editor}
          activity={editedActivity}
          onClose={() => setSelectedActivity(undefined)}
        />
      )}
      {saved && publishStep.isOpen && (
        <PublishSheet plan={saved} onClose={publishStep.close} />
      )}
      {saved && shareSheet.isOpen && (
        <SharePlanSheet plan={saved} onClose={shareSheet.close} />
      )}
      {saved && assignSheet.isOpen && (
        <AssignPlanSheet plan={saved} onClose={assignSheet.close} />
      )}
    </StackScreen>
  );
}
