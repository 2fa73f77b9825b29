import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';

import type { PdfFrameProps } from '../../src/platform/types';

/** Loads the same page as the phone's WebView, and injects the same bridge object. */
export function BrowserPdfFrame({
  ref,
  title,
  onMessage,
}: PdfFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const bridge = useRef({ postMessage: onMessage });

  useEffect(() => {
    bridge.current.postMessage = onMessage;
  }, [onMessage]);

  useImperativeHandle(ref, () => ({
    postMessage: message => frame.current?.contentWindow?.postMessage(message),
  }));

  return (
    <iframe
      ref={frame}
      title={title}
      src="/pdf-viewer/index.html"
      style={{ flex: 1, border: 0, colorScheme: 'light' }}
      onLoad={({ currentTarget }) =>
        Object.assign(currentTarget.contentWindow ?? {}, {
          ReactNativeWebView: bridge.current,
        })
      }
    />
  );
}
