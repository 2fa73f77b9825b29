import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { radii, shadows, sizes, spacing, useTheme } from '../theme';

/** A floating bar at the bottom of a phone, and a navigation rail at the side of a tablet. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const surfaceStyle = [
    styles.surface,
    { backgroundColor: colors.floatingSurface, borderColor: colors.border },
  ];

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
    const focused = index === state.index;
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={focused}
        onPress={() => navigation.navigate(route.name)}
        style={[styles.tab, !isTablet && styles.barTab]}
      >
        <View
          style={[
            styles.indicator,
            {
              backgroundColor: focused
                ? colors.primary
                : colors.floatingSurface,
            },
          ]}
        >
          {tabBarIcon?.({
            focused,
            size: sizes.icon,
            color: focused ? colors.iconOnPrimary : colors.secondaryText,
          })}
        </View>
        <Text
          variant="badge"
          color={focused ? 'text' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </Touchable>
    );
  });

  if (isTablet) {
    const position = {
      top: insets.top + spacing.xl,
      bottom: insets.bottom + spacing.xl,
      left: insets.left + spacing.lg,
    };
    return (
      <View style={[surfaceStyle, styles.rail, position]}>
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.railContent}
        >
          <Logo size={sizes.touchTarget} />
          <View role="tablist" style={styles.railTabs}>
            {tabs}
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[
        surfaceStyle,
        styles.bar,
        {
          bottom: Math.max(insets.bottom, spacing.md),
          left: insets.left + spacing.lg,
          right: insets.right + spacing.lg,
        },
      ]}
    >
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radii.bar,
    boxShadow: shadows.floating,
  },
  bar: {
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  barTab: { flex: 1 },
  rail: { width: sizes.railWidth },
  railContent: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  railTabs: { alignSelf: 'stretch', gap: spacing.lg },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
