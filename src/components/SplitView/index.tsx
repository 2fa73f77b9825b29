import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

interface SplitViewProps {
  children: ReactNode;
  /** Shown beside `children` on a tablet, and not at all on a phone. */
  secondaryPane: ReactNode;
}

/** Two panes that scroll separately. Each brings its own scroll view, and they share one gutter. */
export function SplitView({
  children,
  secondaryPane,
}: SplitViewProps): ReactElement {
  const { isTablet, gutter } = useLayout();
  return (
    <View style={styles.row}>
      <View style={styles.pane}>{children}</View>
      {isTablet && (
        <View style={[styles.pane, { marginLeft: -gutter }]}>
          {secondaryPane}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
