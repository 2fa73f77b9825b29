import './src/i18n';

import { type ReactElement, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/CrashBoundary';
import { ToastHost } from './src/components/ToastHost';
import { openDeepLink } from './src/navigation/deepLinks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformContext } from './src/platform/context';
import type { DevicePlatform } from './src/platform/types';
import { watchConnectivity } from './src/services/connectivity';
import { usePreferencesStore } from './src/store/preferencesStore';
import { useTheme } from './src/theme';

interface AppProps {
  platform: DevicePlatform;
}

export function App({ platform }: AppProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { serverUrl } = platform.config;
  const appearance = usePreferencesStore(state => state.appearance);

  useEffect(() => watchConnectivity(serverUrl), [serverUrl]);
  useEffect(() => platform.links.subscribe(openDeepLink), [platform]);
  useEffect(
    () =>
      platform.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    [platform, appearance],
  );

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.background }]}
      >
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
