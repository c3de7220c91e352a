import type { FleetMarkers } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isoTime, isoTimeOrNull } from '../../../domain/time';
import type { Services } from '../services';
import { FleetSnapshot } from './fleetSnapshot';
import { shareAnswers, SHARED_FOR_MS } from './sharedAnswers';

/** Gives the gzipped FleetMarkers of a viewport. */
export function createFleetMarkers({ fleet, now, settings }: Services) {
  const snapshot = new FleetSnapshot();
  let getCachedResponse = shareAnswers();

  function serializeResponse(cover: Cover): string {
    const metadata: Omit<FleetMarkers, 'markers'> = {
      asOf: isoTime(snapshot.updatedAt),
      fleetSize: snapshot.size,
      source: settings.AIS_SOURCE ?? null,
      feedSilentSince: isoTimeOrNull(fleet.silentSince()),
    };
    return `${JSON.stringify(metadata).slice(0, -1)},"markers":${snapshot.serializeMarkers(cover)}}`;
  }

  return (cover: Cover): Promise<Buffer> => {
    if (Math.abs(now() - snapshot.updatedAt) >= SHARED_FOR_MS) {
      snapshot.update(fleet.all(), now());
      getCachedResponse = shareAnswers();
    }
    return getCachedResponse(cover, () => serializeResponse(cover));
  };
}
