import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft, QueuedNote } from '../services/unsentNotes';
import { signedOut } from './session';

const MAX_ATTEMPTS = 3;

export const hasFailed = (note: QueuedNote): boolean => note.failures >= MAX_ATTEMPTS;

/** A mirror of the device's storage, which is the truth and which other browser tabs share. */
interface OutboxState {
  queued: QueuedNote[];
  drafts: Draft[];
  sending: { id: string; photosSent: number } | null;
}

const initialState: OutboxState = { queued: [], drafts: [], sending: null };

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRead: (state, { payload }: PayloadAction<Omit<OutboxState, 'sending'>>) => ({
      ...state,
      ...payload,
    }),
    sendingProgressed(state, { payload }: PayloadAction<OutboxState['sending']>) {
      state.sending = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const outboxReducer = slice.reducer;
export const { outboxRead, sendingProgressed } = slice.actions;
