import { SOCKET_EVENTS, TOPICS } from '../../domain/events';
import { SECOND } from '../../domain/time';
import { callServer } from '../services/http';
import { openSocket } from '../services/socket';
import { api } from './api';
import { serverLost, serverReached, socketEventReceived } from './connection';
import type { AppThunk } from './reducer';
import { signedOut } from './session';

const PROBE_EVERY_MS = 3 * SECOND;

/**
 * Keeps the signed-in app current until the returned function is called. An event marks its
 * topics as out of date and a reconnect marks them all, so catching up needs no code of its own.
 */
export const goLive = (): AppThunk<() => void> => (dispatch, getState) => {
  const { serverUrl, token } = getState().session;
  if (!token) return () => {};
  const reachable = () => getState().connection.reachable;

  function catchUp() {
    if (!reachable()) dispatch(serverReached());
    dispatch(api.util.invalidateTags([...TOPICS]));
  }

  const probe = () =>
    callServer(getState().session, { url: '/health/ready' }).then(
      () => reachable() || catchUp(),
      () => reachable() && dispatch(serverLost()),
    );

  const prober = setInterval(() => reachable() || probe(), PROBE_EVERY_MS);
  const closeSocket = openSocket(serverUrl, token, {
    onConnect: catchUp,
    onDrop: () => reachable() && probe(),
    onSignedOut: () => dispatch(signedOut()),
    onEvent(name, payload) {
      dispatch(api.util.invalidateTags([...(SOCKET_EVENTS[name] ?? [])]));
      dispatch(socketEventReceived({ name, payload }));
    },
  });

  return () => {
    clearInterval(prober);
    closeSocket();
  };
};
