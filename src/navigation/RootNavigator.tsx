import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { createQueryClient } from '../services/cache/queryClient';
import { SessionProvider } from '../services/session/SessionProvider';
import { usePreferencesStore } from '../store/preferencesStore';
import { getActiveMembership, useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';

function useAreStoresHydrated(): boolean {
  const [areHydrated, setAreHydrated] = useState(false);
  useEffect(() => {
    const hydrations = [useSessionStore, usePreferencesStore].map(async store =>
      store.persist.rehydrate(),
    );
    void Promise.all(hydrations).then(() => setAreHydrated(true));
  }, []);
  return areHydrated;
}

function ThemedNavigationContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

function SignedOutNavigator(): ReactElement {
  const [queryClient] = useState(() => createQueryClient());
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <AuthStack isSignedIn={false} />
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}

export function RootNavigator(): ReactElement | null {
  const areStoresHydrated = useAreStoresHydrated();
  const session = useSessionStore(state => state.session);
  useTokenRevocation();

  if (!areStoresHydrated) {
    return null;
  }
  if (!session) {
    return <SignedOutNavigator />;
  }
  const membership = getActiveMembership(session);
  return (
    <SessionProvider
      key={`${session.token}:${membership?.id}`}
      session={session}
    >
      <ThemedNavigationContainer>
        {membership ? <MainStack /> : <AuthStack isSignedIn />}
      </ThemedNavigationContainer>
    </SessionProvider>
  );
}
