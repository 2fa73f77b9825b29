import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '../../components/DrawingView';
import { BottomInsetContext } from '../../components/Screen/BottomInsetContext';
import { ZoomablePage } from '../../components/ZoomablePage';
import { useLayout } from '../../hooks/useLayout';
import { EMPTY_PAGE } from '../../services/whiteboard/operations';
import { radii, spacing, useTheme } from '../../theme';
import type { ActivityContentProps } from './types';

export function SnapshotContent({
  activity,
  onComplete,
}: ActivityContentProps): ReactElement {
  const { colors } = useTheme();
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
      <View style={[styles.panel, { backgroundColor: colors.fill }]}>
        <ZoomablePage label={activity.title}>
          {width => (
            <DrawingView
              drawing={activity.snapshot ?? EMPTY_PAGE}
              width={width}
            />
          )}
        </ZoomablePage>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  panel: { flex: 1, padding: spacing.sm, borderRadius: radii.card },
});
