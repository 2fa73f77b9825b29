import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '../../../hooks/useSession';
import type { SubmissionSummary } from '../../../services/api/schema';
import { getCellKey } from '../selection';
import type { GradeDraft } from './gradeDraft';

const DRAFT_KEY_PREFIX = 'grade:';

interface StoredGradeDraft {
  cellKey: string;
  draft: GradeDraft;
}

interface GradeDraftState {
  draft: GradeDraft;
  hasChanges: boolean;
  writeDraft: (draft: GradeDraft) => void;
  /** Removes `draft` from the device, unless a later edit has replaced it. */
  removeDraft: () => void;
}

/** Keeps the unsaved grades of `submission` on the device until they are saved or discarded. */
export function useGradeDraft(submission: SubmissionSummary): GradeDraftState {
  const { drafts } = useSession().services;
  const draftKey = DRAFT_KEY_PREFIX + submission.id;
  const stored = useStore(
    drafts.store,
    draftsByKey => draftsByKey[draftKey] as StoredGradeDraft | undefined,
  );
  return {
    draft: stored?.draft ?? {},
    hasChanges: stored !== undefined,
    writeDraft: draft =>
      drafts.writeDraft(draftKey, { cellKey: getCellKey(submission), draft }),
    removeDraft: () => {
      if (drafts.store.getState()[draftKey] === stored) {
        drafts.removeDraft(draftKey);
      }
    },
  };
}

/** Returns the `getCellKey` of each cell in which an attempt has unsaved grades. */
export function useUnsavedCellKeys(): string[] {
  return useStore(
    useSession().services.drafts.store,
    useShallow(draftsByKey =>
      Object.entries(draftsByKey)
        .filter(([draftKey]) => draftKey.startsWith(DRAFT_KEY_PREFIX))
        .map(([, stored]) => (stored as StoredGradeDraft).cellKey),
    ),
  );
}
