import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

interface SplitViewProps {
  children: ReactNode;
  /** Shown only on a tablet. Once shown it stays mounted, so that its sheets survive a rotation. */
  secondaryPane: ReactNode;
}

/** Two panes that scroll separately. Each brings its own scroll view, and they share one gutter. */
export function SplitView({
  children,
  secondaryPane,
}: SplitViewProps): ReactElement {
  const { isTablet, gutter } = useLayout();
  const [isSecondaryMounted, setIsSecondaryMounted] = useState(isTablet);
  if (isTablet && !isSecondaryMounted) {
    setIsSecondaryMounted(true);
  }

  return (
    <View style={styles.row}>
      <View style={styles.pane}>{children}</View>
      {isSecondaryMounted && (
        <View
          aria-hidden={!isTablet}
          style={
            isTablet ? [styles.pane, { marginLeft: -gutter }] : styles.offscreen
          }
        >
          {secondaryPane}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  pane: { flex: 1 },
  // `display: 'none'` would remove the pane's native views, and with them an open modal.
  offscreen: {
    position: 'absolute',
    right: '100%',
    width: '100%',
    height: '100%',
  },
});
