import { use } from 'react';

import type { ApiClient } from '../services/api/ApiClient';
import type { OwnMembership } from '../services/api/schema';
import {
  type Session,
  SessionContext,
} from '../services/session/SessionProvider';

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionProvider');
  }
  return session;
}

export function useMembership(): OwnMembership {
  const { membership } = useSession();
  if (!membership) {
    throw new Error(
      'useMembership was called for an account without a membership',
    );
  }
  return membership;
}

export function useApi(): ApiClient {
  return useSession().services.api;
}
