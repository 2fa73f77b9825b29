import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { getTimeZone } from 'react-native-localize';

import { usePreferencesStore } from '../store/preferencesStore';
import { DateFormatter } from '../utils/DateFormatter';
import { useSession } from './useSession';

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Formats for the active school's time zone, or the device's without a membership. */
export function useDateFormatter(): DateFormatter {
  const timeZone = useSession().school?.timezone;
  const language = usePreferencesStore(state => state.language);
  // Renders again on a return from the background, when "today" can be another day.
  useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  return useMemo(
    () => new DateFormatter(timeZone ?? getTimeZone(), language),
    [timeZone, language],
  );
}
