import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { usePlatform } from '../../platform/context';
import {
  getActiveMembership,
  getActiveSchool,
  type StoredSession,
} from '../../store/sessionStore';
import type { Account, OwnMembership, SchoolSummary } from '../api/schema';
import { SessionServices } from './SessionServices';

export interface Session {
  account: Account;
  membership: OwnMembership | undefined;
  school: SchoolSummary | undefined;
  services: SessionServices;
}

export const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  session: StoredSession;
  children: ReactNode;
}

/** Its `key` must change with the token and with the active membership. */
export function SessionProvider({
  session,
  children,
}: SessionProviderProps): ReactElement {
  const platform = usePlatform();
  const { token, account } = session;
  const membership = getActiveMembership(session);
  const school = getActiveSchool(session);
  const [services] = useState(
    () =>
      new SessionServices(platform, {
        token,
        accountId: account.id,
        membershipId: membership?.id,
      }),
  );
  const value = useMemo(
    () => ({ account, membership, school, services }),
    [account, membership, school, services],
  );

  useEffect(() => services.start(), [services]);

  useEffect(() => {
    platform.crashReporter.setUser({ id: account.id, role: membership?.role });
    return () => platform.crashReporter.setUser(null);
  }, [platform, account.id, membership?.role]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
