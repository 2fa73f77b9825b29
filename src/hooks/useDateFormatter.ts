import { useMemo } from 'react';
import { getTimeZone } from 'react-native-localize';

import { usePreferencesStore } from '../store/preferencesStore';
import { DateFormatter } from '../utils/DateFormatter';
import { useSession } from './useSession';

/** Formats for the active school's time zone, or the device's without a membership. */
export function useDateFormatter(): DateFormatter {
  const timeZone = useSession().school?.timezone;
  const language = usePreferencesStore(state => state.language);
  return useMemo(
    () => new DateFormatter(timeZone ?? getTimeZone(), language),
    [timeZone, language],
  );
}
