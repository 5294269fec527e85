import { leadSchema, type Lead } from '@cuelight/domain/leads';
import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createLeadsQuery } from '../services/results/leadQueries';
import { searchLeads } from '../services/results/searchLeads';
import { useCurrentUser } from './useCurrentUser';
import { useErrorToast } from './useErrorToast';
import { useGrowingList } from './useGrowingList';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 50;

export function useLeadPages() {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  return useGrowingList(
    (maxCount) => createLeadsQuery(firestore, uid, maxCount),
    leadSchema,
    PAGE_SIZE,
  );
}

/** Loads every lead at the first search and keeps them, so that later searches are local. */
export function useLeadSearch(searchText: string) {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  const showErrorToast = useErrorToast();
  const isSearching = searchText.trim() !== '';
  const [hasSearched, setHasSearched] = useState(false);
  if (isSearching && !hasSearched) setHasSearched(true);

  const {
    data: leads,
    error,
    retry,
  } = useLiveQuery(hasSearched ? createLeadsQuery(firestore, uid) : null, leadSchema);
  const [matches, setMatches] = useState<Lead[]>();
  if (!isSearching && matches) setMatches(undefined);

  useEffect(() => {
    if (!leads || !isSearching) return undefined;
    const controller = new AbortController();
    searchLeads(leads, searchText, controller.signal).then((foundLeads) => {
      if (!controller.signal.aborted) setMatches(foundLeads);
    }, showErrorToast);
    return () => controller.abort();
  }, [leads, isSearching, searchText, showErrorToast]);

  return { isSearching, matches, error, retry };
}
