import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  Account,
  Language,
  PasswordChange,
  ProfileUpdate,
  UserProfile,
} from '../../services/api/schema';
import { usePreferencesStore } from '../../store/preferencesStore';
import { selectMembership, updateAccount } from '../../store/sessionStore';
import { showErrorToast } from '../../store/toastStore';
import { useApi, useSession } from '../useSession';
import { useEnqueueRequest } from '../useSyncQueue';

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

export function useUpdateProfile(): UseMutationResult<
  UserProfile,
  Error,
  ProfileUpdate
> {
  const { services } = useSession();
  return useMutation({
    mutationFn: body => services.api.patch('/profile', { body }),
    onSuccess: () => services.renewSession(),
  });
}

export function useChangePassword(): UseMutationResult<
  undefined,
  Error,
  PasswordChange
> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.put('/profile/password', { body }),
  });
}

export function useSignOutOtherDevices(): UseMutationResult<
  undefined,
  Error,
  void
> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/auth/sign-out-others') });
}

/** Accepts every invitation of the user, and then opens `membershipId` if it is given. */
export function useAcceptInvitations(
  membershipId?: string,
): UseMutationResult<Account, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/auth/accept-invitations'),
    onSuccess: account => {
      updateAccount(account);
      if (membershipId) {
        selectMembership(membershipId);
      }
    },
  });
}
