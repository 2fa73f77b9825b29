import { useRef } from 'react';
import { Platform } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { SheetControlProps } from '.';

interface MenuSheet {
  sheetProps: SheetControlProps & { onDismiss: () => void };
  open: () => void;
  closeAndRun: (action: () => void) => void;
}

/** The state of a sheet whose action may open another, which iOS presents only after the dismissal. */
export function useMenuSheet(): MenuSheet {
  const { isOpen, open, close } = useDisclosure();
  const pendingAction = useRef<() => void>(null);

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  function closeAndRun(action: () => void): void {
    pendingAction.current = action;
    close();
    if (Platform.OS === 'android') {
      runPendingAction();
    }
  }

  return {
    sheetProps: { isOpen, onClose: close, onDismiss: runPendingAction },
    open,
    closeAndRun,
  };
}
