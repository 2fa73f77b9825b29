import type { WhiteboardSummary } from '../../../services/api/schema';

export interface BoardOpener {
  /** Moves `session` to this device, or starts a new one if it is null. */
  openBoard: (session: WhiteboardSummary | null) => void;
  isOpening: boolean;
  error: unknown;
}
