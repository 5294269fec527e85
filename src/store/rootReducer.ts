import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { authenticationSlice, switchUser } from './authenticationSlice';
import { deckUploadsSlice } from './deckUploadsSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordingsSlice } from './recordingsSlice';
import { remoteSlice } from './remoteSlice';

const combinedReducer = combineSlices(
  authenticationSlice,
  deckUploadsSlice,
  preferencesSlice,
  recordingsSlice,
  remoteSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices that outlast a sign-out. Every other slice belongs to the signed-in account. */
function selectDeviceState({
  authentication,
  preferences,
  recordings,
}: RootState): Partial<RootState> {
  return { authentication, preferences, recordings };
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const keptState = state && switchUser.match(action) ? selectDeviceState(state) : state;
  return combinedReducer(keptState, action);
}
