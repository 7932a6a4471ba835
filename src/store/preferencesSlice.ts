import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../api/schema';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  /** Null follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = {theme: 'system', language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setTheme: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
    setLanguage: (state, action: PayloadAction<Language>) => {
      state.language = action.payload;
    },
  },
});

export const {setTheme, setLanguage} = preferencesSlice.actions;
