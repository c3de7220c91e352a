import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watch(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export const useAppInFront = (): boolean =>
  useSyncExternalStore(watch, () => AppState.currentState !== 'background');
