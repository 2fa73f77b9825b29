import {
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type {
  InvitationResendResult,
  MemberDetail,
  MemberListItem,
  MemberRemoval,
  MemberSave,
  MemberSummary,
} from '../../services/api/schema';
import { useActiveSchool } from '../useActiveSchool';
import { useApi } from '../useSession';
import { rosterKeys, useRosterMutation } from './roster';
import { type AllPagesResult, useAllPages } from './useAllPages';
import { useScreenQuery } from './useScreenQuery';

const PAGE_SIZE = 1_000;

/** Loads the active school's members. `isIncluded` filters them and must be a stable reference. */
export function useMembers(
  isIncluded: (member: MemberListItem) => boolean,
): AllPagesResult<MemberListItem> {
  const api = useApi();
  const schoolId = useActiveSchool().id;
  const members = useAllPages({
    queryKey: useMemo(() => rosterKeys.members(schoolId), [schoolId]),
    pageSize: PAGE_SIZE,
    fetchPage: query =>
      api.get('/schools/{school_id}/members', {
        path: { school_id: schoolId },
        query,
      }),
  });
  const data = useMemo(
    () => members.data?.filter(isIncluded),
    [members.data, isIncluded],
  );
  return { ...members, data };
}

export function useMember(membershipId: string): UseQueryResult<MemberDetail> {
  const api = useApi();
  const school = useActiveSchool();
  return useScreenQuery({
    queryKey: rosterKeys.member(school.id, membershipId),
    queryFn: () =>
      api.get('/schools/{school_id}/members/{membership_id}', {
        path: { school_id: school.id, membership_id: membershipId },
      }),
  });
}

/** Adds a member if `membershipId` is undefined. */
export function useSaveMember(
  membershipId: string | undefined,
): UseMutationResult<MemberSummary, Error, MemberSave> {
  const api = useApi();
  return useRosterMutation((path, body) =>
    membershipId
      ? api.put('/schools/{school_id}/members/{membership_id}', {
          path: { ...path, membership_id: membershipId },
          body,
        })
      : api.post('/schools/{school_id}/members', { path, body }),
  );
}

export function useRemoveMember(
  membershipId: string,
): UseMutationResult<undefined, Error, MemberRemoval> {
  const api = useApi();
  return useRosterMutation((path, query) =>
    api.delete('/schools/{school_id}/members/{membership_id}', {
      path: { ...path, membership_id: membershipId },
      query,
    }),
  );
}

export function useResendInvitations(): UseMutationResult<
  InvitationResendResult,
  Error,
  string[]
> {
  const api = useApi();
  return useRosterMutation((path, membershipIds) =>
    api.post('/schools/{school_id}/invitations', {
      path,
      body: { membershipIds },
    }),
  );
}
