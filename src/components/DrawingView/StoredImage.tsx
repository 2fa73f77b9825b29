import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useStoredMedia } from '../../hooks/queries/useMediaFiles';
import type { Media } from '../../services/api/schema';

/** Fills its parent with `image`, which stays on the device for offline use if it can be stored. */
export function StoredImage({ image }: { image: Media }): ReactElement | null {
  const { uriQuery } = useStoredMedia(image);
  const uri = uriQuery.isError ? image.url : uriQuery.data;
  return uri ? (
    <Image
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
