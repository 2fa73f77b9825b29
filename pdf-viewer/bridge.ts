import type {
  PdfViewerCommand,
  PdfViewerEvent,
} from '../src/platform/pdfViewerMessages';

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(message: string): void };

export function sendEvent(event: PdfViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function reportFailure(error: unknown): void {
  console.error(error);
  sendEvent({ type: 'error' });
}

export function listenForCommands(
  handleCommand: (command: PdfViewerCommand) => void,
): void {
  // iOS dispatches the event on `window` and Android on `document`; capturing receives both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) =>
      handleCommand(JSON.parse(data) as PdfViewerCommand),
    { capture: true },
  );
}
