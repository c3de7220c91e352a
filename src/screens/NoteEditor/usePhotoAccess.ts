import { useCallback, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import type { PhotoAccess, PhotoOrigin } from '../../services/devicePhotos';
import { usePlatform } from '../../services/platform';

export const ORIGINS: PhotoOrigin[] = ['camera', 'library'];

/** Which sources of photos are denied. It looks again when the user comes back from the settings. */
export function usePhotoAccess() {
  const device = usePlatform().photos;
  const [denied, setDenied] = useState({ camera: false, library: false });

  const record = useCallback((origin: PhotoOrigin, access: PhotoAccess) => {
    // Android reports even a blocked permission as not asked yet, so that answer lifts no denial.
    if (access !== 'unasked') setDenied(known => ({ ...known, [origin]: access === 'denied' }));
    return access;
  }, []);
  const check = useCallback(
    async (origin: PhotoOrigin) => record(origin, await device.access(origin)),
    [device, record],
  );
  const ask = async (origin: PhotoOrigin) => record(origin, await device.askAccess(origin));

  useOnForeground(useCallback(() => ORIGINS.forEach(check), [check]));
  return { denied, check, ask };
}
