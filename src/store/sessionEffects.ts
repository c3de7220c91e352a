import { clearCache } from '../services/offlineCache';
import { readStored, writeStored } from '../services/storage';
import { accountApi } from './accountApi';
import { api } from './api';
import type { AppThunk, StartListening } from './reducer';
import { sessionRestored, type SessionState, signedOut, userRefreshed } from './session';

const SESSION_KEY = 'session';

export const restoreSession =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, platform) => {
    const stored = await readStored<SessionState>(SESSION_KEY).catch(() => undefined);
    dispatch(
      sessionRestored({ ...stored, serverUrl: platform.serverUrl ?? stored?.serverUrl ?? '' }),
    );
  };

export function addSessionEffects(listen: StartListening): void {
  listen({
    predicate: (_action, state, before) =>
      before.session.restored && state.session !== before.session,
    effect: (_action, { getState }) => writeStored(SESSION_KEY, getState().session),
  });

  listen({
    predicate: (_action, { session }, { session: before }) =>
      (before.teamId !== null && session.teamId !== before.teamId) ||
      (before.token !== null && session.token !== before.token),
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  listen({ actionCreator: signedOut, effect: clearCache });

  const { me, changeProfile } = accountApi.endpoints;
  listen({
    matcher: me.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userRefreshed(payload)),
  });
  listen({
    matcher: changeProfile.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userRefreshed(payload)),
  });
}
