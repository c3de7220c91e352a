import type { FleetMarkers } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isoTime, isoTimeOrNull } from '../../../domain/time';
import type { Services } from '../services';
import type { FleetSnapshot } from './fleetSnapshot';
import { ResponseCache } from './responseCache';

/** Gives the gzipped FleetMarkers of a viewport. */
export function createFleetMarkers({ fleet, now, settings }: Services, snapshot: FleetSnapshot) {
  const responses = new ResponseCache();

  function serializeResponse(cover: Cover): Buffer {
    const metadata: Omit<FleetMarkers, 'markers'> = {
      asOf: isoTime(snapshot.updatedAt),
      fleetSize: snapshot.size,
      source: settings.AIS_SOURCE ?? null,
      feedSilentSince: isoTimeOrNull(fleet.silentSince()),
    };
    return Buffer.concat([
      Buffer.from(`${JSON.stringify(metadata).slice(0, -1)},"markers":[`),
      ...snapshot.getThinnedMarkers(cover),
      Buffer.from(']}'),
    ]);
  }

  return (cover: Cover): Promise<Buffer> => {
    snapshot.updateIfExpired(now());
    return responses.getGzipped(snapshot.updatedAt, cover, () => serializeResponse(cover));
  };
}
