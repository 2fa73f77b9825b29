import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useDownloadedMediaUri } from '../../hooks/queries/useMediaFiles';
import type { Media } from '../../services/api/schema';

interface VideoSource {
  /** Undefined until it is known whether the video is downloaded. */
  uri: string | undefined;
  hasFailed: boolean;
  reportFailure: () => void;
  retryLoading: () => void;
}

/**
 * Prefers the downloaded file. A refetch can change the signature of `media.url`, which would
 * restart playback, so the player keeps its URI until that one fails.
 */
export function useVideoSource(media: Media): VideoSource {
  const queryClient = useQueryClient();
  const downloadedQuery = useDownloadedMediaUri(media);
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const latestUri = downloadedQuery.isPending
    ? undefined
    : (downloadedQuery.data ?? media.url);

  if ((uri === undefined || hasFailed) && latestUri !== uri) {
    setUri(latestUri);
    setHasFailed(false);
  }

  return {
    uri,
    hasFailed,
    reportFailure: () => {
      setHasFailed(true);
      // If the signature has expired, this fetches a new one.
      void queryClient.invalidateQueries();
    },
    retryLoading: () => setHasFailed(false),
  };
}
