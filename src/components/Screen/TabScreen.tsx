import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { HeaderGradient } from '../HeaderGradient';
import { Text } from '../Text';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  title: string;
  /** The line above the title. The default is the school's name. */
  overline?: string;
  actions?: ReactNode;
  /** Controls that stay below the title, such as tabs or a search field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The layout of a screen that the tab bar or the navigation rail leads to. */
export function TabScreen({
  title,
  overline,
  actions,
  toolbar,
  children,
}: TabScreenProps): ReactElement {
  const { school, organisation } = useMembership();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  const header = (
    <>
      <View style={styles.titles}>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {overline ?? (school ?? organisation).name}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {actions}
    </>
  );

  return (
    <View style={[styles.screen, isTablet && styles.besideRail]}>
      <HeaderGradient />
      <ScreenFrame
        header={header}
        toolbar={toolbar}
        bottomInset={
          insets.bottom + (isTablet ? 0 : sizes.tabBarHeight + spacing.md)
        }
      >
        {children}
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  besideRail: { paddingLeft: spacing.lg + sizes.railWidth },
  titles: { flex: 1 },
});
