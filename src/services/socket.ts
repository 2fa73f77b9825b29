import { io, type Socket } from 'socket.io-client';

import type { SocketHandshake } from './api/schema';

const REFUSAL_RETRY_DELAY_MS = 5_000;

export function createSocket(
  serverUrl: string,
  handshake: SocketHandshake,
): Socket {
  return io(serverUrl, {
    auth: handshake,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}

/**
 * Keeps `socket` connected, and returns the function that closes it.
 * `onRefused` is called when the server refuses or ends the connection, as it does on revocation.
 */
export function openSocket(socket: Socket, onRefused: () => void): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries transport failures with backoff and stays `active`. It gives up on a refusal.
  function retryAfterRefusal(): void {
    if (!socket.active) {
      onRefused();
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket
    .on('connect_error', retryAfterRefusal)
    .on('disconnect', retryAfterRefusal)
    .connect();

  return () => {
    clearTimeout(retryTimer);
    socket
      .off('connect_error', retryAfterRefusal)
      .off('disconnect', retryAfterRefusal)
      .disconnect();
  };
}
