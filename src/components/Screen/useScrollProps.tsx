import { CancelledError, useQueryClient } from '@tanstack/react-query';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { showErrorToast } from '../../store/toastStore';
import { sizes, spacing, useTheme } from '../../theme';
import { BottomInsetContext } from './BottomInsetContext';

export interface ScrollOptions {
  /** Limits the content to the width of forms and reading text. */
  isNarrow?: boolean;
  /** Pulling down refetches the active queries. Forms turn it off. */
  isRefreshable?: boolean;
}

/** Returns the padding and pull-to-refresh props that a screen's scroll view or list takes. */
export function useScrollProps({
  isNarrow = false,
  isRefreshable = true,
}: ScrollOptions = {}): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'tabIndex'
> {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const isOnline = useIsOnline();
  const bottomInset = use(BottomInsetContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refetchQueries(): void {
    setIsRefreshing(true);
    queryClient
      .refetchQueries({ type: 'active' }, { throwOnError: true })
      .catch((error: unknown) => {
        if (!(error instanceof CancelledError)) {
          showErrorToast(error);
        }
      })
      .finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: [
      styles.content,
      isNarrow && { maxWidth: sizes.readingWidth + 2 * gutter },
      { paddingHorizontal: gutter, paddingBottom: bottomInset + spacing.xl },
    ],
    refreshControl: isRefreshable ? (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refetchQueries}
        tintColor={colors.secondaryText}
      />
    ) : undefined,
    // A hardware keyboard can then scroll content that has no controls.
    tabIndex: 0,
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', alignSelf: 'center' },
});
