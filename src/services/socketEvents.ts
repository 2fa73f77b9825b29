import type { NotificationCreated } from './api/schema';

/** The payload of each event that the socket receives. */
export interface ServerEventPayloads {
  connect: undefined;
  'notification:new': NotificationCreated;
}
