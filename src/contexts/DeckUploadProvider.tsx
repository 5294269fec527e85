import { getErrorCode } from '@cuelight/domain/errors';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';

import { useDeckUploadQueue } from '../hooks/useDeckUploadQueue';
import { useErrorToast } from '../hooks/useErrorToast';
import { useWakeLock } from '../hooks/useWakeLock';
import { uploadDeckFile, type DeckUploadTarget } from '../services/library/deckImport';
import { UploadError, type UploadProgress } from '../services/media/MediaStore';
import {
  selectUploadsByDeckId,
  setDeckUploadFailure,
  type DeckUploadFailure,
} from '../store/deckUploadsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useDependencies } from './DependenciesProvider';

// Progress stays out of the store, which is written to disk on every change.
const ProgressContext = createContext<Record<string, UploadProgress>>({});

/** Runs the stored deck uploads on whichever screen is open, and again after a restart. */
export function DeckUploadProvider({ children }: { children: ReactNode }) {
  const uploads = Object.values(useAppSelector(selectUploadsByDeckId));
  const [progressByRevisionId, setProgressByRevisionId] = useState<Record<string, UploadProgress>>(
    {},
  );
  const saveProgress = useCallback((revisionId: string, progress: UploadProgress) => {
    setProgressByRevisionId((previous) => ({ ...previous, [revisionId]: progress }));
  }, []);

  return (
    <ProgressContext value={progressByRevisionId}>
      {uploads
        .filter((upload) => upload.failure === null)
        .map(({ target }) => (
          <DeckUploadWorker key={target.revisionId} target={target} onProgress={saveProgress} />
        ))}
      {children}
    </ProgressContext>
  );
}

export function useUploadProgress({ revisionId }: DeckUploadTarget) {
  const progress = useContext(ProgressContext)[revisionId];
  return {
    sentBytes: progress?.sentBytes ?? 0,
    percentage: progress ? Math.floor((100 * progress.sentBytes) / progress.totalBytes) : 0,
    isWaitingForNetwork: progress?.isWaitingForNetwork ?? false,
  };
}

function getUploadFailure(error: unknown): DeckUploadFailure {
  const code = error instanceof UploadError ? error.code : getErrorCode(error);
  return code === 'unreadableFile' || code === 'storageFull' || code === 'rateLimited'
    ? code
    : 'incomplete';
}

interface DeckUploadWorkerProps {
  target: DeckUploadTarget;
  onProgress: (revisionId: string, progress: UploadProgress) => void;
}

function DeckUploadWorker({ target, onProgress }: DeckUploadWorkerProps) {
  const { firebase, mediaStore } = useDependencies();
  const queue = useDeckUploadQueue();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();

  // The system suspends the app, and with it the upload, when the screen locks.
  useWakeLock(!useUploadProgress(target).isWaitingForNetwork);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function runUpload() {
      try {
        await uploadDeckFile({
          functions: firebase.functions,
          mediaStore,
          target,
          localPath: queue.getLocalPath(target),
          onProgress: (progress) => onProgress(target.revisionId, progress),
          signal,
        });
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        // After `notFound` there is nothing to retry: another device deleted or replaced the deck.
        if (getErrorCode(error) !== 'notFound') {
          dispatch(setDeckUploadFailure({ target, failure: getUploadFailure(error) }));
          return;
        }
      }
      await queue.removeUpload(target);
    }

    runUpload().catch(showError);
    return () => abortController.abort();
  }, [firebase, mediaStore, target, onProgress, queue, dispatch, showError]);

  return null;
}
