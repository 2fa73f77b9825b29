import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Media } from '../../services/api/schema';
import { useSession } from '../useSession';
import { useScreenQuery } from './useScreenQuery';

export const STORED_MEDIA_KEY = ['storedMedia'] as const;

/** A local URI must not outlive its file, so it is neither persisted nor kept after unmounting. */
const localUriOptions = {
  persister: undefined,
  gcTime: 0,
  staleTime: Infinity,
};

/** The local URI of `media` if it is part of a download, and otherwise null. */
export function useDownloadedMediaUri(
  media: Media,
): UseQueryResult<string | null> {
  const { downloads } = useSession().services;
  return useScreenQuery({
    ...localUriOptions,
    queryKey: ['downloadedMedia', media.id],
    queryFn: async () => (await downloads.findMediaUri(media)) ?? null,
  });
}

interface StoredMedia {
  uriQuery: UseQueryResult<string>;
  receivedBytes: number;
}

/** Stores a PDF or an image on the device, so that it opens offline from then on. */
export function useStoredMedia(media: Media): StoredMedia {
  const { downloads, mediaCache } = useSession().services;
  const [receivedBytes, setReceivedBytes] = useState(0);
  const uriQuery = useScreenQuery({
    ...localUriOptions,
    // A new signature retries a transfer that failed with an expired one.
    queryKey: [...STORED_MEDIA_KEY, media.url],
    queryFn: async ({ signal }) =>
      (await downloads.findMediaUri(media)) ??
      mediaCache.fetchMediaUri(media, { signal, onProgress: setReceivedBytes }),
    placeholderData: keepPreviousData,
  });
  return { uriQuery, receivedBytes };
}
