import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { StickyFooter } from '../StickyFooter';

/** A `StickyFooter` that spans the window and keeps `children` inside the safe area. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <StickyFooter
      style={{
        paddingBottom: bottom + spacing.md,
        paddingLeft: left + spacing.lg,
        paddingRight: right + spacing.lg,
      }}
    >
      {children}
    </StickyFooter>
  );
}
