import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  Autosave,
  type AutosaveOptions,
  type AutosaveState,
  type VersionedRecord,
} from '../services/sync/Autosave';
import type { StoredDraft } from '../services/sync/DraftStore';
import { useSession } from './useSession';

export interface AutosaveResult<
  Draft,
  Saved extends VersionedRecord,
> extends AutosaveState<Draft, Saved> {
  autosave: Autosave<Draft, Saved>;
}

/** Reads the callbacks of `options` once. `options.saved` may change, as a query's data does. */
export function useAutosave<Draft, Saved extends VersionedRecord>(
  options: AutosaveOptions<Draft, Saved>,
): AutosaveResult<Draft, Saved> {
  const { drafts } = useSession().services;
  const [autosave] = useState(() => new Autosave(options, drafts));

  useEffect(() => autosave.start(), [autosave]);

  // Timers are suspended in the background.
  useEffect(
    () => focusManager.subscribe(() => void autosave.flush()),
    [autosave],
  );

  useEffect(
    () =>
      onlineManager.subscribe(isOnline => isOnline && void autosave.flush()),
    [autosave],
  );

  useEffect(() => {
    if (options.saved) {
      autosave.receiveSaved(options.saved);
    }
  }, [autosave, options.saved]);

  return { ...useStore(autosave.store), autosave };
}

/** Returns the edits that exist only on this device, by the record id that follows `keyPrefix`. */
export function useStoredDrafts<Draft, Saved>(
  keyPrefix: string,
): Map<string, StoredDraft<Draft, Saved>> {
  const draftsByKey = useStore(useSession().services.drafts.store);
  return new Map(
    Object.entries(draftsByKey)
      .filter(([draftKey]) => draftKey.startsWith(keyPrefix))
      .map(([draftKey, stored]) => [
        draftKey.slice(keyPrefix.length),
        stored as StoredDraft<Draft, Saved>,
      ]),
  );
}
