import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ count: 0 }));

function changeCount(change: number): void {
  useOpenSheetStore.setState(({ count }) => ({ count: count + change }));
}

/** Counts the open sheets, and hides one that `isDeferred` until the others have closed. */
export function useIsSheetVisible(
  isOpen: boolean,
  isDeferred: boolean,
): boolean {
  const isBlocked = useOpenSheetStore(({ count }) => isDeferred && count > 0);

  useEffect(() => {
    if (!isOpen || isDeferred) {
      return;
    }
    changeCount(1);
    return () => changeCount(-1);
  }, [isOpen, isDeferred]);

  return isOpen && !isBlocked;
}
