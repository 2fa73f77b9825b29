import type { ComponentType, Ref } from 'react';
import type { ColorSchemeName } from 'react-native';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  durationSec?: number;
}

export type PickResult =
  | { status: 'picked'; file: LocalFile }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export type DocumentKind = 'csv' | 'pdf' | 'video' | 'image';

export interface Pickers {
  /** Asks for the permission that `source` needs at the time of the call. */
  pickMedia(
    kind: 'video' | 'image',
    source: 'library' | 'camera',
  ): Promise<PickResult>;
  pickDocument(kind: DocumentKind): Promise<PickResult>;
}

export interface TransferResponse {
  status: number;
  body: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  fields?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export interface ShareRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** A transfer resolves for every HTTP status. It rejects on a network failure or an abort. */
export interface FileTransfers {
  /** Posts `file` as the multipart field "file". */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Downloads `url` and, on success, opens the share sheet. `body` is set only for an error. */
  shareDownload(request: ShareRequest): Promise<TransferResponse>;
}

export interface DownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface StoredFile {
  name: string;
  /** Valid until the app restarts: iOS moves the app's directory on an update. */
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** The app's private files, which are not backed up. A write creates the directories of its path. */
export interface FileStorage {
  /** Streams the response's body to `path`, whatever its status. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** A missing directory has no files. */
  listFiles(directory: string): Promise<StoredFile[]>;
  readBase64Chunks(
    uri: string,
    onChunk: (base64: string) => void,
  ): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Deletes a file or a whole directory, if it exists. */
  deletePath(path: string): Promise<void>;
}

export interface PdfFrameHandle {
  postMessage(message: string): void;
}

export interface PdfFrameProps {
  ref: Ref<PdfFrameHandle>;
  title: string;
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  onError: () => void;
}

/** Values have no time zone: a date is `YYYY-MM-DD` and a time is `HH:mm`. */
export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface IncomingLinks {
  /** Reports the URL that started the app, then each later one. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface CrashReporter {
  setUser(user: { id: string; role?: string } | null): void;
  reportError(error: unknown): void;
}

/** The device capabilities that need native code. `App` receives an implementation. */
export interface DevicePlatform {
  config: { serverUrl: string };
  pickers: Pickers;
  files: FileTransfers;
  storage: FileStorage;
  links: IncomingLinks;
  crashReporter: CrashReporter;
  /** Themes the system's views: pickers, the keyboard and the share sheet. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** Shows the page in pdf-viewer/ and carries the messages of pdfViewerMessages.ts. */
  PdfFrame: ComponentType<PdfFrameProps>;
  /** Keeps the screen on while it is mounted. */
  KeepAwake: ComponentType;
}
