import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePlatform } from '../../platform/context';
import { ApiClient } from '../../services/api/ApiClient';
import type {
  Credentials,
  Language,
  SignInResult,
} from '../../services/api/schema';
import { usePreferencesStore } from '../../store/preferencesStore';
import { startSession } from '../../store/sessionStore';
import { showErrorToast } from '../../store/toastStore';
import { useSession } from '../useSession';
import { useEnqueueRequest } from '../useSyncQueue';

export function useSignIn(): UseMutationResult<
  SignInResult,
  Error,
  Credentials
> {
  const platform = usePlatform();
  return useMutation({
    mutationFn: body => new ApiClient(platform).post('/auth/sign-in', { body }),
    onSuccess: startSession,
  });
}

/** The change applies at once, also offline. The server needs it for the language of mail. */
export function useChangeLanguage(): (language: Language) => void {
  const { account } = useSession();
  const enqueueRequest = useEnqueueRequest();
  return language => {
    usePreferencesStore.setState({ language });
    if (account.user) {
      enqueueRequest('patch', '/profile', {
        body: { language },
        key: 'language',
        staleQueryKeys: [],
      }).catch(showErrorToast);
    }
  };
}
