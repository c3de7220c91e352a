import { createAction, createSlice } from '@reduxjs/toolkit';
import type { SocketEvent } from '../../domain/events';

const slice = createSlice({
  name: 'connection',
  initialState: { reachable: true },
  reducers: {
    serverReached: () => ({ reachable: true }),
    serverLost: () => ({ reachable: false }),
  },
});

export type ConnectionState = ReturnType<typeof slice.getInitialState>;
export const connectionReducer = slice.reducer;
export const { serverReached, serverLost } = slice.actions;

export const socketEventReceived = createAction<{ name: SocketEvent; payload: unknown }>(
  'connection/socketEventReceived',
);
