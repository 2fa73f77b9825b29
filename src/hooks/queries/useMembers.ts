import {
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type {
  InvitationResendResult,
  MemberDetail,
  MemberListItem,
  MemberPage,
  MemberRemoval,
  MemberSave,
  MemberSummary,
} from '../../services/api/schema';
import { useActiveSchool } from '../useActiveSchool';
import { useApi } from '../useSession';
import { rosterKeys, useRosterMutation } from './roster';

const PAGE_SIZE = 1_000;

interface CombinedPages extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: MemberListItem[] | undefined;
}

function combinePages(pages: UseQueryResult<MemberPage>[]): CombinedPages {
  const members = pages.flatMap(page => page.data?.items ?? []);
  // Pages are refetched separately, so a member can briefly be on two of them.
  const membersById = new Map(members.map(member => [member.id, member]));
  return {
    data: pages.every(page => page.data)
      ? [...membersById.values()]
      : undefined,
    error: pages.find(page => page.error)?.error ?? null,
    isPaused: pages.some(page => page.isPaused),
  };
}

/**
 * Loads every member of the active school, for searching on the device. Each page is a query of
 * its own, because a large school does not fit in one entry of the offline cache.
 * `isIncluded` filters the result and must be a stable reference.
 */
export function useMembers(
  isIncluded: (member: MemberListItem) => boolean,
): CombinedPages & { refetch: () => Promise<void> } {
  const api = useApi();
  const schoolId = useActiveSchool().id;
  const queryClient = useQueryClient();

  function buildPageOptions(pageIndex: number): UseQueryOptions<MemberPage> {
    return {
      queryKey: [...rosterKeys.members(schoolId), pageIndex],
      queryFn: () =>
        api.get('/schools/{school_id}/members', {
          path: { school_id: schoolId },
          query: { offset: pageIndex * PAGE_SIZE, limit: PAGE_SIZE },
        }),
    };
  }

  const totalCount = useQuery(buildPageOptions(0)).data?.totalCount ?? 0;
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pages = useQueries({
    queries: Array.from({ length: pageCount }, (_, index) =>
      buildPageOptions(index),
    ),
    combine: combinePages,
  });
  const refetch = useCallback(
    () =>
      queryClient.refetchQueries(
        { queryKey: rosterKeys.members(schoolId) },
        { cancelRefetch: false },
      ),
    [queryClient, schoolId],
  );
  const data = useMemo(
    () => pages.data?.filter(isIncluded),
    [pages.data, isIncluded],
  );
  return { ...pages, data, refetch };
}

export function useMember(membershipId: string): UseQueryResult<MemberDetail> {
  const api = useApi();
  const school = useActiveSchool();
  return useQuery({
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
