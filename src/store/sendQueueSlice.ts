import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {MessageKind} from '../api/schema';
import type {LocalMedia} from '../services/media';

export interface MessageContent {
  kind: MessageKind;
  body?: string;
  localMedia?: LocalMedia;
  disappearing?: boolean;
}

export interface QueuedMessage extends MessageContent {
  clientId: string;
  conversationId: string;
  createdAt: string;
  failedAttemptCount: number;
  /** From 0 to 1. */
  uploadProgress?: number;
  /** Set once the upload is ready, so that a retry skips it. */
  mediaKey?: string;
  /** Set once the message has failed and waits for the member. */
  errorCode?: string;
}

export interface MessageDraft {
  text: string;
  attachments: LocalMedia[];
  disappearing: boolean;
}

export const EMPTY_DRAFT: MessageDraft = {
  text: '',
  attachments: [],
  disappearing: false,
};

interface SendQueueState {
  /** In sending order. */
  messages: QueuedMessage[];
  /** By conversation id. */
  drafts: Partial<Record<string, MessageDraft>>;
}

const initialState: SendQueueState = {messages: [], drafts: {}};

export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState,
  reducers: {
    enqueueMessage: {
      prepare: (conversationId: string, content: MessageContent) => ({
        payload: {
          ...content,
          conversationId,
          clientId: createUuid(),
          createdAt: new Date().toISOString(),
          failedAttemptCount: 0,
        },
      }),
      reducer: (state, action: PayloadAction<QueuedMessage>) => {
        state.messages.push(action.payload);
      },
    },
    updateQueuedMessage: (
      state,
      {payload}: PayloadAction<Partial<QueuedMessage> & {clientId: string}>,
    ) => {
      state.messages = state.messages.map(message =>
        message.clientId === payload.clientId
          ? {...message, ...payload}
          : message,
      );
    },
    retryMessage: (state, {payload: clientId}: PayloadAction<string>) => {
      const message = state.messages.find(item => item.clientId === clientId);
      if (message) {
        // The server deletes an upload that stays unattached for a day.
        if (message.errorCode === 'invalid_media') {
          message.mediaKey = undefined;
        }
        message.errorCode = undefined;
        message.failedAttemptCount = 0;
      }
    },
    dequeueMessage: (state, {payload: clientId}: PayloadAction<string>) => {
      state.messages = state.messages.filter(
        message => message.clientId !== clientId,
      );
    },
    updateMessageDraft: (
      state,
      action: PayloadAction<Partial<MessageDraft> & {conversationId: string}>,
    ) => {
      const {conversationId, ...fields} = action.payload;
      state.drafts[conversationId] = {
        ...(state.drafts[conversationId] ?? EMPTY_DRAFT),
        ...fields,
      };
    },
    clearMessageDraft: (
      state,
      {payload: conversationId}: PayloadAction<string>,
    ) => {
      delete state.drafts[conversationId];
    },
    discardUnsentMessages: (
      state,
      {payload: conversationId}: PayloadAction<string>,
    ) => {
      state.messages = state.messages.filter(
        message => message.conversationId !== conversationId,
      );
    },
  },
});

export const {
  enqueueMessage,
  updateQueuedMessage,
  retryMessage,
  dequeueMessage,
  updateMessageDraft,
  clearMessageDraft,
  discardUnsentMessages,
} = sendQueueSlice.actions;
