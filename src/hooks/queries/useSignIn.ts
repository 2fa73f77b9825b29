import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePlatform } from '../../platform/context';
import { ApiClient } from '../../services/api/ApiClient';
import type {
  AccessCodeCredentials,
  Credentials,
  EmailTokenDetail,
  EmailTokenRedemption,
  SignInResult,
} from '../../services/api/schema';
import { usePreferencesStore } from '../../store/preferencesStore';
import { selectMembership, startSession } from '../../store/sessionStore';
import { SECRET_QUERY_OPTIONS } from './secrets';
import { useScreenQuery } from './useScreenQuery';

const ROUTES_BY_PURPOSE = {
  signUp: '/auth/sign-up',
  passwordReset: '/auth/forgot',
  // Replaces a link of any kind: this route mails an address with or without an account.
  newLink: '/auth/sign-up',
} as const;

export type EmailTokenPurpose = keyof typeof ROUTES_BY_PURPOSE;

type SignInMutation<Variables> = UseMutationResult<
  SignInResult,
  Error,
  Variables
>;

function useAnonymousApi(): ApiClient {
  return new ApiClient(usePlatform());
}

export function useSignIn(): SignInMutation<Credentials> {
  const api = useAnonymousApi();
  return useMutation({
    mutationFn: body => api.post('/auth/sign-in', { body }),
    onSuccess: startSession,
  });
}

export function useAccessCodeSignIn(): SignInMutation<AccessCodeCredentials> {
  const api = useAnonymousApi();
  return useMutation({
    mutationFn: body => api.post('/auth/sign-in/access-code', { body }),
    onSuccess: startSession,
  });
}

export function useRequestEmailToken(
  purpose: EmailTokenPurpose,
): UseMutationResult<undefined, Error, string> {
  const api = useAnonymousApi();
  const language = usePreferencesStore(state => state.language);
  return useMutation({
    mutationFn: email =>
      api.post(ROUTES_BY_PURPOSE[purpose], { body: { email, language } }),
  });
}

export function useEmailToken(token: string): UseQueryResult<EmailTokenDetail> {
  const api = useAnonymousApi();
  return useScreenQuery({
    ...SECRET_QUERY_OPTIONS,
    queryKey: ['emailTokens', token],
    queryFn: () => api.post('/auth/email-tokens/inspect', { body: { token } }),
  });
}

/** Signs in and, for an invitation, opens the membership that it offered. */
export function useRedeemEmailToken({
  membershipId,
}: EmailTokenDetail): SignInMutation<EmailTokenRedemption> {
  const api = useAnonymousApi();
  const language = usePreferencesStore(state => state.language);
  return useMutation({
    mutationFn: redemption =>
      api.post('/auth/email-tokens/redeem', {
        body: { ...redemption, language },
      }),
    onSuccess: result => {
      startSession(result);
      if (membershipId) {
        selectMembership(membershipId);
      }
    },
  });
}
