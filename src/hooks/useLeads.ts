import { leadSchema, type Lead } from '@cuelight/domain/leads';
import { deleteLeadOperation } from '@cuelight/domain/operations/leads';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createLeadsQuery, fetchAllLeads } from '../services/results/leadQueries';
import { searchLeads } from '../services/results/searchLeads';
import { useCurrentUser } from './useCurrentUser';
import { useErrorToast } from './useErrorToast';
import { useGrowingList } from './useGrowingList';
import { useOperationMutation } from './useOperationMutation';

const PAGE_SIZE = 50;
const ALL_LEADS_QUERY_KEY = ['allLeads'];
const ALL_LEADS_STALE_TIME_MS = 15 * 60_000;

export function useLeadPages() {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  return useGrowingList(
    (maxCount) => createLeadsQuery(firestore, uid, maxCount),
    leadSchema,
    PAGE_SIZE,
  );
}

/** True if so many leads arrived after the fetch that some may be in neither list. */
function hasGapBetween(recentLeads: Lead[], fetchedLeads: Lead[]): boolean {
  const oldestRecentMs = recentLeads.at(-1)?.createdAt ?? 0;
  return recentLeads.length >= PAGE_SIZE && oldestRecentMs > (fetchedLeads[0]?.createdAt ?? 0);
}

/**
 * Loads every lead at the first search and keeps them, so that later searches are local.
 * `recentLeads` is the live first page, which has the leads that arrived or changed since.
 */
export function useLeadSearch(searchText: string, recentLeads: Lead[] | undefined) {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  const showErrorToast = useErrorToast();
  const isSearching = searchText.trim() !== '';

  const {
    data: fetchedLeads,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ALL_LEADS_QUERY_KEY,
    queryFn: () => fetchAllLeads(firestore, uid),
    enabled: isSearching,
    staleTime: ALL_LEADS_STALE_TIME_MS,
  });
  const hasGap = !!recentLeads && !!fetchedLeads && hasGapBetween(recentLeads, fetchedLeads);
  const needsRefetch = isSearching && hasGap && !isFetching && !error;
  useEffect(() => {
    if (needsRefetch) void refetch();
  }, [needsRefetch, refetch]);

  const leads = useMemo(() => {
    const recentIds = new Set(recentLeads?.map((lead) => lead.id));
    return (
      fetchedLeads && [
        ...(recentLeads ?? []),
        ...fetchedLeads.filter((lead) => !recentIds.has(lead.id)),
      ]
    );
  }, [fetchedLeads, recentLeads]);
  const [matches, setMatches] = useState<Lead[]>();
  if ((!isSearching || hasGap) && matches) setMatches(undefined);

  useEffect(() => {
    if (!leads || !isSearching || hasGap) return undefined;
    const controller = new AbortController();
    searchLeads(leads, searchText, controller.signal).then((foundLeads) => {
      if (!controller.signal.aborted) setMatches(foundLeads);
    }, showErrorToast);
    return () => controller.abort();
  }, [leads, isSearching, hasGap, searchText, showErrorToast]);

  return { isSearching, matches, error, retry: () => void refetch() };
}

export function useDeleteLeadMutation(onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useOperationMutation(deleteLeadOperation, {
    onSuccess(_, { leadId }) {
      queryClient.setQueryData<Lead[]>(ALL_LEADS_QUERY_KEY, (leads) =>
        leads?.filter((lead) => lead.id !== leadId),
      );
      onSuccess();
    },
  });
}
