/** The JSON messages between the app and the page in pdf-viewer/. */

/** The page cannot read the app's files, so the app sends the document as chunks before `open`. */
export type PdfViewerCommand =
  | { type: 'chunk'; base64: string }
  | { type: 'open' }
  | { type: 'zoom'; scaleFactor: number };

export type PdfViewerEvent =
  | { type: 'ready' }
  | { type: 'page'; pageNumber: number; pageCount: number }
  | { type: 'end' }
  | { type: 'link'; url: string }
  | { type: 'error' };
