import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ActivityContentProps } from './types';

export function ImageContent({
  activity,
  onComplete,
}: ActivityContentProps): ReactElement {
  return (
    <Image
      alt={activity.title}
      source={{ uri: activity.media?.url }}
      resizeMode="contain"
      style={styles.image}
      onLoad={onComplete}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
