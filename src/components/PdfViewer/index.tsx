import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { usePlatform } from '../../platform/context';
import type {
  PdfViewerCommand,
  PdfViewerEvent,
} from '../../platform/pdfViewerMessages';
import type { PdfFrameHandle } from '../../platform/types';
import { showErrorToast } from '../../store/toastStore';
import { useTheme } from '../../theme';
import { ZoomFrame } from '../ZoomFrame';

const WEB_URL = /^https?:\/\//i;

interface PdfViewerProps {
  /** A file of the platform's storage. It is read once, so change `key` with it. */
  uri: string;
  title: string;
  onEndReached?: () => void;
  onError: () => void;
}

export function PdfViewer({
  uri,
  title,
  onEndReached,
  onError,
}: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfFrame, storage } = usePlatform();
  const frame = useRef<PdfFrameHandle>(null);
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number }>();

  function sendCommand(command: PdfViewerCommand): void {
    frame.current?.postMessage(JSON.stringify(command));
  }

  async function sendDocument(): Promise<void> {
    await storage.readBase64Chunks(uri, base64 =>
      sendCommand({ type: 'chunk', base64 }),
    );
    sendCommand({ type: 'open' });
  }

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as PdfViewerEvent;
    switch (event.type) {
      case 'ready':
        sendDocument().catch(onError);
        break;
      case 'page':
        setPage(event);
        break;
      case 'end':
        onEndReached?.();
        break;
      case 'link':
        if (WEB_URL.test(event.url)) {
          Linking.openURL(event.url).catch(showErrorToast);
        }
        break;
      case 'error':
        onError();
        break;
    }
  }

  return (
    <ZoomFrame
      caption={page ? t('viewer.page', page) : t('common.loading')}
      onZoom={scaleFactor => sendCommand({ type: 'zoom', scaleFactor })}
    >
      <PdfFrame
        ref={frame}
        title={title}
        onMessage={handleMessage}
        onError={onError}
      />
      {!page && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.secondaryText}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ZoomFrame>
  );
}
