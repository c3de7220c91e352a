import { useCallback, useEffect } from 'react';
import { changeMapChoices, type MapChoices, restoreMapChoices } from '../store/mapView';
import { usePalette } from '../styles';
import { useWorkspace } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

export function useMapChoices() {
  const dispatch = useAppDispatch();
  const { id } = useWorkspace().user;
  const { userId, ...choices } = useAppSelector(state => state.mapView);
  const deviceMap = usePalette().dark ? 'dark' : 'light';
  const restored = userId === id;
  useEffect(() => {
    if (!restored) void dispatch(restoreMapChoices(id));
  }, [dispatch, restored, id]);

  const choose = useCallback(
    (change: Partial<MapChoices>) => dispatch(changeMapChoices(change)),
    [dispatch],
  );
  return {
    ...choices,
    baseMap: choices.baseMap ?? deviceMap,
    deviceMap,
    restored,
    choose,
  } as const;
}
