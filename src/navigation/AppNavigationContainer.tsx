import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useNavigationStore } from '../store/navigationStore';
import { useTheme } from '../theme';

/** A themed container that performs the pending action of `navigateWhenReady`. */
export function AppNavigationContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const pendingAction = useNavigationStore(state => state.pendingAction);
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => {
    if (isReady && pendingAction) {
      useNavigationStore.setState({ pendingAction: null });
      navigationRef.dispatch(pendingAction);
    }
  }, [isReady, pendingAction, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      {children}
    </NavigationContainer>
  );
}
