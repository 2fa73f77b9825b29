import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from './useSession';

export function useIsSocketConnected(): boolean {
  const { socket } = useSession().services;
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
