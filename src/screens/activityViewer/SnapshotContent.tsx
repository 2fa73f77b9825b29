import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '../../components/DrawingView';
import { BottomInsetContext } from '../../components/Screen/BottomInsetContext';
import { ZoomablePage } from '../../components/ZoomablePage';
import { useLayout } from '../../hooks/useLayout';
import { EMPTY_PAGE } from '../../services/whiteboard/operations';
import type { ActivityContentProps } from './types';

export function SnapshotContent({
  activity,
  onComplete,
}: ActivityContentProps): ReactElement {
  const { gutter } = useLayout();
  const bottomInset = use(BottomInsetContext);
  const completeActivity = useEffectEvent(() => onComplete?.());
  useEffect(() => completeActivity(), []);

  return (
    <View
      style={[
        styles.content,
        { paddingHorizontal: gutter, paddingBottom: bottomInset + gutter },
      ]}
    >
      <ZoomablePage label={activity.title}>
        {width => (
          <DrawingView
            drawing={activity.snapshot ?? EMPTY_PAGE}
            width={width}
          />
        )}
      </ZoomablePage>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
