import { useEffect, useState } from 'react';

import type { LocalFile } from '../platform/types';
import type { Media } from '../services/api/schema';
import { useApi } from './useSession';

export interface MediaUpload {
  file: LocalFile;
  sentBytes: number;
  error?: unknown;
}

export interface MediaUploads {
  /** The running and failed uploads, by the id of the record that each is for. */
  uploads: Partial<Record<string, MediaUpload>>;
  hasUploads: boolean;
  startUpload: (recordId: string, file: LocalFile) => Promise<void>;
  cancelUpload: (recordId: string) => void;
}

/** Uploads files side by side, and cancels them on unmount. */
export function useMediaUploads(
  onUploaded: (recordId: string, media: Media, file: LocalFile) => void,
): MediaUploads {
  const api = useApi();
  const [uploads, setUploads] = useState<MediaUploads['uploads']>({});
  const [controllers] = useState(() => new Map<string, AbortController>());

  useEffect(
    () => () => controllers.forEach(controller => controller.abort()),
    [controllers],
  );

  function cancelUpload(recordId: string): void {
    controllers.get(recordId)?.abort();
    removeUpload(recordId);
  }

  function removeUpload(recordId: string): void {
    controllers.delete(recordId);
    setUploads(({ [recordId]: _removed, ...others }) => others);
  }

  async function startUpload(recordId: string, file: LocalFile): Promise<void> {
    cancelUpload(recordId);
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(recordId, controller);

    function updateUpload(sentBytes: number, error?: unknown): void {
      if (!signal.aborted) {
        setUploads(current => ({
          ...current,
          [recordId]: { file, sentBytes, error },
        }));
      }
    }

    updateUpload(0);
    try {
      const media = await api.uploadFile('/media', {
        file,
        signal,
        onProgress: updateUpload,
      });
      if (!signal.aborted) {
        onUploaded(recordId, media, file);
        removeUpload(recordId);
      }
    } catch (error) {
      updateUpload(0, error);
    }
  }

  return {
    uploads,
    hasUploads: Object.keys(uploads).length > 0,
    startUpload,
    cancelUpload,
  };
}
