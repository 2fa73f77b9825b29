import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader announce `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
