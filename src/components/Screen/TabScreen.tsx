import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';
import { HeaderGradient } from '../HeaderGradient';
import { Text } from '../Text';
import { Overline } from './Overline';
import { ScreenFrame } from './ScreenFrame';

const MAX_TITLE_FONT_SCALE = 1.4;

interface TabScreenProps {
  title: string;
  /** The line above the title. The default is the school's name. */
  overline?: string;
  /** Follows the overline on a tablet. A phone shows it below the title. */
  statusText?: string;
  actions?: ReactNode;
  /** Controls that stay below the title, such as tabs or a search field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The layout of a screen that the tab bar or the navigation rail leads to. */
export function TabScreen({
  title,
  overline,
  statusText,
  actions,
  toolbar,
  children,
}: TabScreenProps): ReactElement {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  const status = statusText ? (
    <Text
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {isTablet ? `· ${statusText}` : statusText}
    </Text>
  ) : null;

  const header = (
    <View style={styles.titles}>
      <View style={styles.overline}>
        <Overline text={overline} />
        {isTablet && status}
      </View>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </Text>
      {!isTablet && status}
    </View>
  );

  return (
    <View style={[styles.screen, isTablet && styles.besideRail]}>
      <HeaderGradient />
      <ScreenFrame
        header={header}
        actions={actions}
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
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
