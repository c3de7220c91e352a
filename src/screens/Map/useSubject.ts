import { skipToken } from '@reduxjs/toolkit/query';
import type { MapSubject } from '../../map/subjects';
import { usePortQuery } from '../../store/portsApi';
import { useVesselQuery } from '../../store/vesselsApi';

/** Loads a vessel or port. */
export function useSubject(subject: MapSubject | undefined, pollingInterval = 0) {
  const vessel = useVesselQuery(subject?.vessel ?? skipToken, { pollingInterval }).currentData;
  const port = usePortQuery(subject?.port ?? skipToken).currentData;
  return { vessel, port, position: vessel?.position ?? port };
}

export type LoadedSubject = ReturnType<typeof useSubject>;
