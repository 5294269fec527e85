import type { Language } from '@cuelight/domain/languages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { switchUser } from './authenticationSlice';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: AppearancePreference;
  /** `null` follows the device. */
  language: Language | null;
  hasSeenIntroduction: boolean;
}

const initialState: PreferencesState = {
  appearance: 'system',
  language: null,
  hasSeenIntroduction: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, action: PayloadAction<AppearancePreference>) {
      state.appearance = action.payload;
    },
    setLanguage(state, action: PayloadAction<Language | null>) {
      state.language = action.payload;
    },
    completeIntroduction(state) {
      state.hasSeenIntroduction = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(switchUser, (state) => {
      state.hasSeenIntroduction = true;
    });
  },
});

export const { setAppearance, setLanguage, completeIntroduction } = preferencesSlice.actions;
