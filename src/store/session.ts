import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '../../domain/accounts';
import type { Team } from '../../domain/teams';
import type { Credentials } from '../services/http';

export interface SessionState extends Credentials {
  /** False until the stored session has been read. */
  restored: boolean;
  user: User | null;
}

const initialState: SessionState = {
  restored: false,
  serverUrl: '',
  token: null,
  teamId: null,
  user: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
      restored: true,
    }),
    serverChosen(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    signedIn(state, { payload: { token, user } }: PayloadAction<Session>) {
      return { ...state, token, user, teamId: user.teamIds.length === 1 ? user.teamIds[0] : null };
    },
    userRefreshed(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id !== user.id) return;
      state.user = user;
      if (state.teamId && !user.teamIds.includes(state.teamId)) state.teamId = null;
    },
    teamChosen(state, { payload }: PayloadAction<string>) {
      state.teamId = payload;
    },
    teamJoined(state, { payload: { id, name, memberRoles } }: PayloadAction<Team>) {
      const { user } = state;
      if (!user) return;
      state.teamId = id;
      if (user.teamIds.includes(id)) return;
      user.teamIds.push(id);
      user.teams.push({ id, name, role: memberRoles[user.id] });
    },
    signedOut: state => ({ ...state, token: null, teamId: null, user: null }),
  },
});

export const sessionReducer = slice.reducer;
export const {
  sessionRestored,
  serverChosen,
  signedIn,
  userRefreshed,
  teamChosen,
  teamJoined,
  signedOut,
} = slice.actions;
