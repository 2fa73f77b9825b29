import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { LeaveDialog } from '../../../components/LeaveDialog';
import type { Gradebook } from '../../../services/api/schema';
import {
  type CellSelection,
  findCell,
  findNextToGrade,
  listCellsToGrade,
} from '../selection';
import { CellDetails } from './CellDetails';
import type { GradeDraft } from './gradeDraft';
import { SubmissionGrader } from './SubmissionGrader';

interface GradingPanelProps {
  gradebook: Gradebook;
  selection: CellSelection | undefined;
  onSelect: (selection: CellSelection) => void;
}

export function GradingPanel({
  gradebook,
  selection,
  onSelect,
}: GradingPanelProps): ReactElement {
  const { t } = useTranslation();
  // Kept by submission id, so that looking at another cell loses nothing.
  const [drafts, setDrafts] = useState<Partial<Record<string, GradeDraft>>>({});
  const located = findCell(gradebook, selection);
  const submissionId = selection?.submissionId ?? located?.cell.submissionId;

  /** Keeps the draft if it was edited again while `savedDraft` was being sent. */
  function clearSavedDraft(
    id: string,
    savedDraft: GradeDraft | undefined,
  ): void {
    setDrafts(latest =>
      latest[id] === savedDraft ? { ...latest, [id]: undefined } : latest,
    );
  }

  function renderSubmission(
    current: CellSelection & { submissionId: string },
  ): ReactElement {
    const draft = drafts[current.submissionId];
    const next = findNextToGrade(gradebook, current);
    return (
      <SubmissionGrader
        key={current.submissionId}
        submissionId={current.submissionId}
        draft={draft ?? {}}
        onChange={edited =>
          setDrafts(previous => ({
            ...previous,
            [current.submissionId]: edited,
          }))
        }
        onSaved={() => clearSavedDraft(current.submissionId, draft)}
        onSelectAttempt={id => onSelect({ ...current, submissionId: id })}
        onNext={next && (() => onSelect(next))}
      />
    );
  }

  return (
    <>
      {selection && located ? (
        <CellDetails
          located={located}
          toGradeCount={listCellsToGrade(gradebook).length}
        >
          {submissionId
            ? renderSubmission({ ...selection, submissionId })
            : null}
        </CellDetails>
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          title={t('gradebook.noSelection')}
          message={t('gradebook.noSelectionMessage')}
        />
      )}
      <LeaveDialog
        isEnabled={Object.values(drafts).some(Boolean)}

        message={t('gradebook.leaveMessage')}
        stayLabel={t('gradebook.stay')}
      />
    </>
  );
}
