import { useEffect, useEffectEvent } from 'react';

import type { ServerEventPayloads } from '../services/socketEvents';
import { useSession } from './useSession';

export function useSocketEvent<Event extends keyof ServerEventPayloads>(
  event: Event,
  onEvent: (payload: ServerEventPayloads[Event]) => void,
): void {
  const { socket } = useSession().services;
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload: ServerEventPayloads[Event]): void =>
      handleEvent(payload);
    socket.on<string>(event, listener);
    return () => {
      socket.off<string>(event, listener);
    };
  }, [socket, event]);
}
