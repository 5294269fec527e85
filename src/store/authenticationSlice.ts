import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CurrentUser {
  uid: string;
  email: string;
}

interface AuthenticationState {
  /** The last user that Auth reported. It lets the app open without waiting for the network. */
  currentUser: CurrentUser | null;
  /** The account whose password a sign-in link removed, until its owner has been told. */
  emailWithRemovedPassword: string | null;
}

const initialState: AuthenticationState = { currentUser: null, emailWithRemovedPassword: null };

export const authenticationSlice = createSlice({
  name: 'authentication',
  initialState,
  reducers: {
    /** Also resets every slice that belongs to the account; see `rootReducer`. */
    switchUser(state, action: PayloadAction<CurrentUser | null>) {
      state.currentUser = action.payload;
      if (action.payload === null) {
        state.emailWithRemovedPassword = null;
      }
    },
    setEmailWithRemovedPassword(state, action: PayloadAction<string | null>) {
      state.emailWithRemovedPassword = action.payload;
    },
  },
});

export const { switchUser, setEmailWithRemovedPassword } = authenticationSlice.actions;
