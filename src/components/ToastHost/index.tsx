import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { dismissToast, useToastStore } from '../../store/toastStore';
import { ToastOutlet } from './ToastOutlet';

const DURATIONS_MS = { success: 3_000, error: 6_000 };

/** Announces each toast and dismisses it after its duration. */
export function ToastHost(): ReactElement {
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet />;
}
