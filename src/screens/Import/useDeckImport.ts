import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useDeckUploadQueue } from '../../hooks/useDeckUploadQueue';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { PickedDocument } from '../../services/device/DocumentPicker';
import { createDocumentId } from '../../services/createDocumentId';
import { requestDeckUpload } from '../../services/library/deckImport';

interface ImportAttempt {
  deckId: string;
  file: PickedDocument;
}

/**
 * Picks a file and queues its upload. After a refusal the file is kept while the screen is open, so
 * that the import can go on once the network is back or the plan is upgraded.
 */
export function useDeckImport(
  replacedDeckId: string | undefined,
  onQueued: (deckId: string) => void,
) {
  const { firebase, documentPicker, fileSystem } = useDependencies();
  const { limits } = useEffectivePlan();
  const uploadQueue = useDeckUploadQueue();
  const showError = useErrorToast();
  const refusedPaths = useRef(new Set<string>());

  useEffect(() => {
    const paths = refusedPaths.current;
    return () => paths.forEach((path) => void fileSystem.deletePath(path).catch(showError));
  }, [fileSystem, showError]);

  const request = useMutation({
    mutationFn: async ({ deckId, file }: ImportAttempt) => {
      const isReplacement = replacedDeckId !== undefined;
      const importRequest = { deckId, isReplacement, file, limits };
      await uploadQueue.addUpload(await requestDeckUpload(firebase.functions, importRequest), file);
    },
    onMutate: ({ file }) => refusedPaths.current.delete(file.path),
    onError: (_error, { file }) => refusedPaths.current.add(file.path),
  });

  function startImport(attempt: ImportAttempt) {
    request.mutate(attempt, { onSuccess: () => onQueued(attempt.deckId) });
  }

  const picking = useMutation({
    mutationFn: () => documentPicker.pickDeckFile(),
    onMutate: () => request.reset(),
    onSuccess: (file) => {
      if (file) {
        startImport({ deckId: replacedDeckId ?? createDocumentId(firebase.firestore), file });
      }
    },
  });

  return {
    chooseFile: () => picking.mutate(),
    isBusy: picking.isPending || request.isPending || request.isSuccess,
    hasPickFailed: picking.isError,
    refusal: request.isError
      ? {
          error: request.error,
          file: request.variables.file,
          retry: () => startImport(request.variables),
        }
      : null,
  };
}
