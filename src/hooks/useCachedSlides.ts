import type { Slide } from '@cuelight/domain/decks';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { getAccountDirectories } from '../services/accountDirectories';
import { REMOTE_IMAGE_WIDTH, SlideCache } from '../services/live/SlideCache';
import { useAppStore } from '../store/hooks';
import { selectLiveSessions } from '../store/remoteSlice';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { useSlides } from './useSlides';

const DOWNLOAD_RETRY_DELAY_MS = 15_000;

const getSavedRevisionKey = (revisionId: string | null) => ['savedRevision', revisionId];

interface RevisionReference {
  deckId: string | null;
  revisionId: string | null;
}

function useSlideCache(): SlideCache {
  const { fileSystem, mediaStore } = useDependencies();
  const { uid } = useCurrentUser();
  return useMemo(() => {
    const { documentDirectory } = getAccountDirectories(fileSystem, uid);
    return new SlideCache(fileSystem, mediaStore, `${documentDirectory}/slides`);
  }, [fileSystem, mediaStore, uid]);
}

/** What the device has of a revision: `data` is `null` if nothing. Downloads nothing. */
export function useSavedRevision(revisionId: string | null) {
  const slideCache = useSlideCache();
  return useQuery({
    queryKey: getSavedRevisionKey(revisionId),
    queryFn: () => (revisionId === null ? null : slideCache.readRevision(revisionId)),
    gcTime: 0,
  });
}

export type CachedSlides = ReturnType<typeof useCachedSlides>;

/**
 * A revision's slides, saved to the device while this is mounted. The saved copy serves when the
 * network is down, and when the deck is deleted during the talk.
 */
export function useCachedSlides({ deckId, revisionId }: RevisionReference) {
  const { mediaStore } = useDependencies();
  const slideCache = useSlideCache();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const serverSlides = useSlides(deckId, revisionId);
  const slidesToSave = serverSlides.data?.length ? serverSlides.data : undefined;

  const savedCopy = useSavedRevision(revisionId);

  useEffect(() => {
    if (revisionId === null || !slidesToSave || !isOnline) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const saveRevision = async () => {
      const liveRevisionIds = selectLiveSessions(store.getState()).flatMap(
        (session) => session.revisionId ?? [],
      );
      try {
        await slideCache.deleteRevisionsExcept([revisionId, ...liveRevisionIds]);
        await slideCache.saveRevision(revisionId, slidesToSave, signal);
      } catch {
        // Until an image is saved it loads from its URL, so a failure only needs another attempt.
        if (!signal.aborted) {
          retryTimer = setTimeout(() => void saveRevision(), DOWNLOAD_RETRY_DELAY_MS);
        }
      }
      await queryClient.invalidateQueries({ queryKey: getSavedRevisionKey(revisionId) });
    };

    void saveRevision();
    return () => {
      abortController.abort();
      clearTimeout(retryTimer);
    };
  }, [revisionId, slidesToSave, isOnline, slideCache, store, queryClient]);

  const imageUris = savedCopy.data?.imageUris;
  const getImageUri = useCallback(
    (slide: Slide) =>
      imageUris?.get(slide.index) ?? mediaStore.getImageUrl(slide.imagePath, REMOTE_IMAGE_WIDTH),
    [imageUris, mediaStore],
  );

  const slides = slidesToSave ?? savedCopy.data?.slides;
  return {
    slides,
    getImageUri,
    error: slides || savedCopy.isPending ? null : serverSlides.error,
    retry: serverSlides.retry,
  };
}
