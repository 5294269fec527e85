import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeckFile, DeckUploadTarget } from '../services/library/deckImport';

export type DeckUploadFailure = 'unreadableFile' | 'storageFull' | 'rateLimited' | 'incomplete';

export interface DeckUpload {
  target: DeckUploadTarget;
  file: DeckFile;
  /** A failed upload waits for the presenter; any other is running or about to. */
  failure: DeckUploadFailure | null;
}

interface DeckUploadsState {
  uploadsByDeckId: Record<string, DeckUpload>;
}

const initialState: DeckUploadsState = { uploadsByDeckId: {} };

function findUpload(state: DeckUploadsState, { deckId, revisionId }: DeckUploadTarget) {
  const upload = state.uploadsByDeckId[deckId];
  return upload?.target.revisionId === revisionId ? upload : undefined;
}

export const deckUploadsSlice = createSlice({
  name: 'deckUploads',
  initialState,
  reducers: {
    addDeckUpload(state, action: PayloadAction<Omit<DeckUpload, 'failure'>>) {
      state.uploadsByDeckId[action.payload.target.deckId] = { ...action.payload, failure: null };
    },
    setDeckUploadFailure(state, action: PayloadAction<Omit<DeckUpload, 'file'>>) {
      const upload = findUpload(state, action.payload.target);
      if (upload) {
        upload.failure = action.payload.failure;
      }
    },
    removeDeckUpload(state, action: PayloadAction<DeckUploadTarget>) {
      if (findUpload(state, action.payload)) {
        delete state.uploadsByDeckId[action.payload.deckId];
      }
    },
  },
  selectors: {
    selectUploadsByDeckId: (state) => state.uploadsByDeckId,
    selectDeckUpload: (state, deckId: string): DeckUpload | undefined =>
      state.uploadsByDeckId[deckId],
  },
});

export const { addDeckUpload, setDeckUploadFailure, removeDeckUpload } = deckUploadsSlice.actions;
export const { selectUploadsByDeckId, selectDeckUpload } = deckUploadsSlice.selectors;
