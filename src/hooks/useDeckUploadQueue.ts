import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { getAccountDirectories } from '../services/accountDirectories';
import type { PickedDocument } from '../services/device/DocumentPicker';
import type { DeckUploadTarget } from '../services/library/deckImport';
import {
  addDeckUpload,
  removeDeckUpload,
  selectDeckUpload,
  setDeckUploadFailure,
} from '../store/deckUploadsSlice';
import { useAppStore } from '../store/hooks';
import { useCurrentUser } from './useCurrentUser';

/** Keeps the stored uploads and their local files in step. `DeckUploadProvider` runs them. */
export function useDeckUploadQueue() {
  const { fileSystem, mediaStore } = useDependencies();
  const { uid } = useCurrentUser();
  const store = useAppStore();

  return useMemo(() => {
    const directory = `${getAccountDirectories(fileSystem, uid).documentDirectory}/deckUploads`;
    const getLocalPath = (target: DeckUploadTarget) => `${directory}/${target.revisionId}`;

    async function removeUpload(target: DeckUploadTarget) {
      store.dispatch(removeDeckUpload(target));
      await mediaStore.cancel(target.remotePath);
      await fileSystem.deletePath(getLocalPath(target));
    }

    async function removeUploadOfDeck(deckId: string) {
      const upload = selectDeckUpload(store.getState(), deckId);
      if (upload) {
        await removeUpload(upload.target);
      }
    }

    async function addUpload(target: DeckUploadTarget, { path, ...file }: PickedDocument) {
      await removeUploadOfDeck(target.deckId);
      // The operating system may empty the cache directory before the upload has finished.
      await fileSystem.createDirectory(directory);
      await fileSystem.moveFile(path, getLocalPath(target));
      store.dispatch(addDeckUpload({ target, file }));
    }

    function retryUpload(target: DeckUploadTarget) {
      store.dispatch(setDeckUploadFailure({ target, failure: null }));
    }

    return { getLocalPath, addUpload, retryUpload, removeUpload, removeUploadOfDeck };
  }, [fileSystem, mediaStore, uid, store]);
}
