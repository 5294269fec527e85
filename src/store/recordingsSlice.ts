import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalRecording } from '../services/recording/localRecordings';

interface RecordingsState {
  /** Of every account that has used this phone: a sign-out must not destroy a talk's only audio. */
  localRecordings: LocalRecording[];
}

const initialState: RecordingsState = { localRecordings: [] };

export const recordingsSlice = createSlice({
  name: 'recordings',
  initialState,
  reducers: {
    addLocalRecording(state, action: PayloadAction<LocalRecording>) {
      state.localRecordings.push(action.payload);
    },
    updateLocalRecording(state, action: PayloadAction<{ id: string } & Partial<LocalRecording>>) {
      const recording = state.localRecordings.find(({ id }) => id === action.payload.id);
      if (recording) Object.assign(recording, action.payload);
    },
    removeLocalRecording(state, action: PayloadAction<string>) {
      state.localRecordings = state.localRecordings.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { addLocalRecording, updateLocalRecording, removeLocalRecording } =
  recordingsSlice.actions;

export function selectLocalRecordings(
  state: { recordings: RecordingsState },
  ownerId: string,
): LocalRecording[] {
  return state.recordings.localRecordings.filter((recording) => recording.ownerId === ownerId);
}
