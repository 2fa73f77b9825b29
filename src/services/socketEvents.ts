import type {
  AssessmentChange,
  AttemptChange,
  CompletionChange,
  DraftBatch,
  ImageChange,
  NotificationCreated,
  PageChange,
  PollDetail,
  PresenceCount,
  SaveNotice,
  ScrollLock,
  SessionNotice,
  StrokeAddition,
  StrokeBatch,
  StrokeRemoval,
} from './api/schema';

/** The payload of each event that the socket receives. */
export interface ServerEventPayloads {
  connect: undefined;
  'assessment:change': AssessmentChange;
  'attempt:change': AttemptChange;
  'completion:change': CompletionChange;
  disconnect: string;
  'notification:new': NotificationCreated;
  'session:status': SessionNotice;
  'session:reset': SessionNotice;
  'session:end': SessionNotice;
  'stroke:draw': DraftBatch;
  'stroke:add': StrokeAddition;
  'stroke:batch': StrokeBatch;
  'stroke:remove': StrokeRemoval;
  'image:change': ImageChange;
  'page:add': PageChange;
  'page:change': PageChange;
  'page:save': SaveNotice;
  'lock:scroll': ScrollLock;
  'presence:count': PresenceCount;
  'poll:change': PollDetail;
  'poll:results': PollDetail;
}
