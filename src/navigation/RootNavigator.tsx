import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { createQueryClient } from '../services/cache/queryClient';
import { SessionProvider } from '../services/session/SessionProvider';
import { usePreferencesStore } from '../store/preferencesStore';
import { getActiveMembership, useSessionStore } from '../store/sessionStore';
import { AppNavigationContainer } from './AppNavigationContainer';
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

function SignedOutNavigator(): ReactElement {
  const [queryClient] = useState(() => createQueryClient());
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <AppNavigationContainer>
        <AuthStack isSignedIn={false} />
      </AppNavigationContainer>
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
      <AppNavigationContainer>
        {membership ? <MainStack /> : <AuthStack isSignedIn />}
      </AppNavigationContainer>
    </SessionProvider>
  );
}
