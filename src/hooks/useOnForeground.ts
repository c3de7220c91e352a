import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs a memoised callback now, and whenever the user comes back to the app or its browser tab. */
export function useOnForeground(callback: () => unknown): void {
  useEffect(() => {
    callback();
    const watch = AppState.addEventListener('change', state => state === 'active' && callback());
    return () => watch.remove();
  }, [callback]);
}
