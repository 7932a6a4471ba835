import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PostCreation} from '../api/schema';
import type {LocalMedia} from '../services/media';

export type DraftAudience = Pick<
  PostCreation,
  'audience' | 'clubId' | 'eventId'
>;

export interface Draft {
  /** Changes with every edit, and stays the same across retries and restarts. */
  clientId: string;
  text: string;
  attachments: LocalMedia[];
  target: DraftAudience;
}

/** By draft key: `post`, `moment`, or the id of a club or event. */
type DraftsState = Partial<Record<string, Draft>>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft: (state, action: PayloadAction<{key: string; draft: Draft}>) => {
      state[action.payload.key] = action.payload.draft;
    },
    deleteDraft: (state, action: PayloadAction<string>) => {
      delete state[action.payload];
    },
  },
});

export const {saveDraft, deleteDraft} = draftsSlice.actions;
