import type { WhiteboardSummary } from '../../../services/api/schema';

export interface WhiteboardOpener {
  /** Moves `session` to this device, or starts a new one if it is null. */
  openWhiteboard: (session: WhiteboardSummary | null) => void;
  isOpening: boolean;
  error: unknown;
}
