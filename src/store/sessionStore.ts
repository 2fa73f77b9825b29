import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type {
  Account,
  OwnMembership,
  SchoolSummary,
  SignInResult,
} from '../services/api/schema';
import { deviceStorage } from './deviceStorage';
import { usePreferencesStore } from './preferencesStore';
import { dismissToast } from './toastStore';

export interface StoredSession {
  token: string;
  account: Account;
  selectedMembershipId?: string;
  selectedSchoolId?: string;
}

interface SessionState {
  session: StoredSession | null;
  /** Tokens of sessions that ended on this device and that the server has yet to revoke. */
  unrevokedTokens: string[];
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, unrevokedTokens: [] }), {
    name: 'session',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function getActiveMembership({
  account,
  selectedMembershipId,
}: StoredSession): OwnMembership | undefined {
  return (
    account.memberships.find(({ id }) => id === selectedMembershipId) ??
    account.memberships[0]
  );
}

export function getActiveSchool(
  session: StoredSession,
): SchoolSummary | undefined {
  const schools = getActiveMembership(session)?.schools ?? [];
  return (
    schools.find(({ id }) => id === session.selectedSchoolId) ?? schools[0]
  );
}

export function startSession({ token, ...account }: SignInResult): void {
  dismissToast();
  useSessionStore.setState({ session: { token, account } });
  if (account.user) {
    usePreferencesStore.setState({ language: account.user.language });
  }
}

let startedUpdateCount = 0;
let appliedUpdateNumber = 0;

/**
 * Call it before requesting the account, and pass the response to the returned function. That
 * ignores a response that arrives after a newer account, or after its user has signed out.
 */
export function startAccountUpdate(): (account: Account) => void {
  const updateNumber = ++startedUpdateCount;
  return account => {
    const { session } = useSessionStore.getState();
    if (
      session?.account.id === account.id &&
      updateNumber > appliedUpdateNumber
    ) {
      appliedUpdateNumber = updateNumber;
      useSessionStore.setState({ session: { ...session, account } });
    }
  };
}

/** Stores the result of a change, which is newer than the response to any running request. */
export function updateAccount(account: Account): void {
  const applyUpdate = startAccountUpdate();
  applyUpdate(account);
}

/** `selectedSchoolId` matters to a group manager, whose membership has several schools. */
export function selectMembership(
  selectedMembershipId: string,
  selectedSchoolId?: string,
): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, selectedMembershipId, selectedSchoolId },
  }));
}

export function endSession(token: string): void {
  const { session, unrevokedTokens } = useSessionStore.getState();
  if (session?.token === token) {
    useSessionStore.setState({
      session: null,
      unrevokedTokens: [...unrevokedTokens, token],
    });
  }
}

export function markTokenRevoked(token: string): void {
  useSessionStore.setState(({ unrevokedTokens }) => ({
    unrevokedTokens: unrevokedTokens.filter(unrevoked => unrevoked !== token),
  }));
}
