import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';

import type { PdfFrameProps } from '../types';
import { convertPathToUri } from './fileUris';

function getViewerDirectoryUri(): string {
  return Platform.OS === 'android'
    ? 'file:///android_asset/pdf-viewer'
    : convertPathToUri(`${BlobUtil.fs.dirs.MainBundleDir}/pdf-viewer`);
}

export function NativePdfFrame({
  ref,
  title,
  onMessage,
  onError,
}: PdfFrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  const directoryUri = getViewerDirectoryUri();

  useImperativeHandle(ref, () => ({
    postMessage: message => webView.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webView}
      accessibilityLabel={title}
      source={{ uri: `${directoryUri}/index.html` }}
      originWhitelist={['file://*']}
      // The page loads its scripts, fonts and image decoders from file URLs.
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={directoryUri}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
