import { callServer } from '../services/http';
import { signedOut } from '../store/session';
import { useCredentials } from './useSession';
import { useAppDispatch } from './useStore';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const credentials = useCredentials();
  const tellServer = (everywhere: boolean) =>
    callServer(credentials, { method: 'POST', url: '/auth/sign-out', data: { everywhere } });

  return {
    /** Works with no connection too: the device forgets the session either way. */
    here() {
      tellServer(false).catch(() => {});
      dispatch(signedOut());
    },
    async everywhere() {
      await tellServer(true);
      dispatch(signedOut());
    },
  };
}
