import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveDialogs } from '../../components/AutosaveDialogs';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { SaveStatus } from '../../components/SaveStatus';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { PlanDetail } from '../../services/api/schema';
import { AssignPlanSheet } from '../assign/AssignPlanSheet';
import { ActivitiesPane } from './ActivitiesPane';
import { PlanDetailsCard } from './PlanDetailsCard';
import { PlanErrorBanner } from './PlanErrorBanner';
import { usePlanEditor } from './usePlanEditor';
import { usePublishing } from './usePublishing';

export const DETAILS_PANE_FRACTION = 0.42;

interface PlanEditorProps {
  planId: string;
  plan: PlanDetail | null;
}

export function PlanEditor({ planId, plan }: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = usePlanEditor(planId, plan);
  const { publishPlan, isPublishing, publishError } = usePublishing(editor);
  const assignSheet = useDisclosure();
  const { draft, saved } = editor;
  const isPublished = saved?.status === 'published';
  const publishedIds = new Set(
    saved?.activities
      .filter(activity => activity.isPublished)
      .map(({ id }) => id),
  );
  const isFullyPublished =
    isPublished && draft.activities.every(({ id }) => publishedIds.has(id));

  return (
    <StackScreen
      title={draft.title.trim() || t('plans.untitled')}
      subtitle={t(`plans.statuses.${saved?.status ?? 'draft'}`)}
      actions={
        (saved !== null || editor.status !== 'saved') && (
          <SaveStatus status={editor.status} />
        )
      }
      toolbar={
        <PlanErrorBanner error={publishError ?? editor.error} draft={draft} />
      }
      mainAction={
        isFullyPublished ? (
          <Button
            variant="accent"
            icon={Send}
            label={t('assign.open')}
            onPress={assignSheet.open}
          />
        ) : (
          <Button
            variant="accent"
            label={t(
              isPublished ? 'planEditor.publishChanges' : 'planEditor.publish',
            )}
            isBusy={isPublishing}
            onPress={publishPlan}
          />
        )
      }
    >
      <ScreenScrollView key={editor.resetCount} isRefreshable={false}>
        {isPublished && (
          <Banner
            tone="indigo"
            icon={Eye}
            message={t('planEditor.liveEditsNotice')}
          />
        )}
        <Panes
          startFraction={DETAILS_PANE_FRACTION}
          start={<PlanDetailsCard editor={editor} />}
          end={<ActivitiesPane editor={editor} />}
        />
      </ScreenScrollView>
      <AutosaveDialogs
        autosave={editor.autosave}
        hasUploads={Object.keys(editor.uploads).length > 0}
      />
      {saved && assignSheet.isOpen && (
        <AssignPlanSheet plan={saved} onClose={assignSheet.close} />
      )}
    </StackScreen>
  );
}
