import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { StickyFooter } from '../StickyFooter';

/** A `StickyFooter` that spans the window and keeps `children` inside the safe area. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <StickyFooter
      style={{
        paddingBottom: bottom + spacing.md,
        paddingLeft: left + gutter,
        paddingRight: right + gutter,
      }}
    >
      {children}
    </StickyFooter>
  );
}
