import { useCallback } from 'react';
import { messageOf } from '../services/failure';
import { type Banner, bannerShown } from '../store/banner';
import { useAppDispatch } from './useStore';

export function useBanner(): (banner: Banner) => void {
  const dispatch = useAppDispatch();
  return useCallback(banner => void dispatch(bannerShown(banner)), [dispatch]);
}

/** For a change made with one tap, which has no form to show its failure: `.catch(showFailure)`. */
export function useFailureBanner(): (error: unknown) => void {
  const show = useBanner();
  return useCallback(
    error =>
      show({ icon: 'alert-circle-outline', title: 'That did not work', text: messageOf(error) }),
    [show],
  );
}
