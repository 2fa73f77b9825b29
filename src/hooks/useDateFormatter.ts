import { useMemo } from 'react';
import { getTimeZone } from 'react-native-localize';

import { usePreferencesStore } from '../store/preferencesStore';
import { DateFormatter } from '../utils/DateFormatter';
import { useSession } from './useSession';

/** Formats for the school's time zone. A group manager has no school and gets the device's. */
export function useDateFormatter(): DateFormatter {
  const timeZone = useSession().membership?.school?.timezone;
  const language = usePreferencesStore(state => state.language);
  return useMemo(
    () => new DateFormatter(timeZone ?? getTimeZone(), language),
    [timeZone, language],
  );
}
