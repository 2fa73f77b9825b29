import { useState } from 'react';

import { usePlatform } from '../../platform/context';
import type { LocalFile } from '../../platform/types';
import type { MediaKind } from '../../services/api/schema';
import { MEGABYTE } from '../../utils/format';

export const MAX_BYTES_BY_KIND: Record<MediaKind, number> = {
  video: 500 * MEGABYTE,
  pdf: 25 * MEGABYTE,
  image: 25 * MEGABYTE,
};

export type MediaSource = 'library' | 'camera' | 'files';

export type PickFailure =
  | { reason: 'denied' | 'unavailable' | 'failed' }
  | { reason: 'tooLarge'; sizeBytes: number; maxBytes: number };

interface MediaPicker {
  /** Resolves to null if the user cancelled, or if `failure` was set. */
  pickFile: (source: MediaSource) => Promise<LocalFile | null>;
  failure: PickFailure | null;
}

export function useMediaPicker(kind: MediaKind): MediaPicker {
  const { pickers, crashReporter } = usePlatform();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const maxBytes = MAX_BYTES_BY_KIND[kind];

  async function pickFile(source: MediaSource): Promise<LocalFile | null> {
    setFailure(null);
    try {
      const result = await (source === 'files' || kind === 'pdf'
        ? pickers.pickDocument(kind)
        : pickers.pickMedia(kind, source));
      if (result.status === 'picked' && result.file.sizeBytes <= maxBytes) {
        return result.file;
      }
      if (result.status === 'picked') {
        setFailure({
          reason: 'tooLarge',
          sizeBytes: result.file.sizeBytes,
          maxBytes,
        });
      } else if (result.status !== 'cancelled') {
        setFailure({ reason: result.status });
      }
    } catch (error) {
      crashReporter.reportError(error);
      setFailure({ reason: 'failed' });
    }
    return null;
  }

  return { pickFile, failure };
}
