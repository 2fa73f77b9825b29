import { useEffect } from 'react';

import { usePlatform } from '../platform/context';
import { ApiClient } from '../services/api/ApiClient';
import { isRetryableError } from '../services/api/ApiError';
import { markTokenRevoked, useSessionStore } from '../store/sessionStore';
import { useIsOnline } from './useIsOnline';

/** Has the server revoke signed-out sessions, one at a time, whenever the device is online. */
export function useTokenRevocation(): void {
  const platform = usePlatform();
  const token = useSessionStore(state => state.unrevokedTokens[0]);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token && isOnline) {
      new ApiClient(platform, { token }).post('/auth/sign-out').then(
        () => markTokenRevoked(token),
        (error: unknown) => {
          if (!isRetryableError(error)) {
            markTokenRevoked(token);
          }
        },
      );
    }
  }, [platform, token, isOnline]);
}
