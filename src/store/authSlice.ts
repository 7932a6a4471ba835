import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AuthState {
  isSignedIn: boolean;
  isAppLockEnabled: boolean;
  /** The address that awaits its code. As a route parameter it would enter the browser's history. */
  pendingEmail: string | null;
  /** A link whose screen the current access stage lacks. */
  pendingUrl: string | null;
}

const initialState: AuthState = {
  isSignedIn: false,
  isAppLockEnabled: false,
  pendingEmail: null,
  pendingUrl: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    setPendingEmail: (state, action: PayloadAction<string | null>) => {
      state.pendingEmail = action.payload;
    },
    setPendingUrl: (state, action: PayloadAction<string | null>) => {
      state.pendingUrl = action.payload;
    },
    startSession: state => {
      state.isSignedIn = true;
      state.pendingEmail = null;
    },
    setAppLockEnabled: (state, action: PayloadAction<boolean>) => {
      state.isAppLockEnabled = action.payload;
    },
  },
});

export const {setPendingEmail, setPendingUrl, startSession, setAppLockEnabled} =
  authSlice.actions;

/** Resets every slice except the preferences; see the root reducer. */
export const endSession = createAction('auth/endSession');
