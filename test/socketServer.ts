import { EventEmitter } from 'node:events';

type Handler = (payload: unknown) => unknown;

/** The part of socket.io-client's `Socket` that the app uses. */
class ClientSocket extends EventEmitter {
  connected = false;
  active = false;

  connect() {
    this.active = true;
    queueMicrotask(() => {
      if (this.active && !this.connected && socketServer.isReachable) {
        this.connected = true;
        this.receiveEvent('connect');
      }
    });
    return this;
  }

  disconnect() {
    this.active = false;
    this.dropConnection('io client disconnect');
    return this;
  }

  timeout() {
    return this;
  }

  emit(event: string, payload?: unknown) {
    this.emitWithAck(event, payload).catch(() => undefined);
    return true;
  }

  async emitWithAck(event: string, payload?: unknown) {
    if (!this.connected) {
      throw new Error('socket has been disconnected');
    }
    return socketServer.handleEvent(event, payload);
  }

  receiveEvent(event: string, payload?: unknown) {
    super.emit(event, payload);
  }

  dropConnection(reason: string) {
    if (this.connected) {
      this.connected = false;
      this.receiveEvent('disconnect', reason);
    }
  }
}

/** An in-memory Socket.IO server. */
class SocketServer {
  isReachable = true;
  sockets: ClientSocket[] = [];
  private handlers = new Map<string, Handler>();
  private receivedEvents: { event: string; payload: unknown }[] = [];

  reset() {
    Object.assign(this, new SocketServer());
  }

  /** The result of `handler` is the acknowledgement of `event`. */
  setHandler(event: string, handler: Handler) {
    this.handlers.set(event, handler);
  }

  handleEvent(event: string, payload: unknown) {
    this.receivedEvents.push({ event, payload });
    return this.handlers.get(event)?.(payload);
  }

  listPayloads(event: string) {
    return this.receivedEvents
      .filter(received => received.event === event)
      .map(({ payload }) => payload);
  }

  emitEvent(event: string, payload?: unknown) {
    this.sockets
      .filter(socket => socket.connected)
      .forEach(socket => socket.receiveEvent(event, payload));
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.sockets
      .filter(socket => socket.active)
      .forEach(socket =>
        isReachable
          ? socket.connect()
          : socket.dropConnection('transport close'),
      );
  }

  /** Ends every connection, as the server does on revocation. */
  disconnectClients() {
    for (const socket of this.sockets) {
      socket.active = false;
      socket.dropConnection('io server disconnect');
    }
  }
}

export const socketServer = new SocketServer();

export function createClientSocket() {
  const socket = new ClientSocket();
  socketServer.sockets.push(socket);
  return socket;
}
