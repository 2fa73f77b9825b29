export interface WhiteboardOpener {
  /** Moves a session to this device, or starts a new one if `sessionId` is null. */
  openWhiteboard: (sessionId: string | null) => void;
  isOpening: boolean;
  error: unknown;
}
