import type { FleetMarkers } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isoTime, isoTimeOrNull } from '../../../domain/time';
import { gzipJson } from '../../core/http/gzip';
import type { Services } from '../services';
import type { FleetSnapshot } from './fleetSnapshot';

/** Clients seldom have a closer view in common, and caching those would only fill the old heap. */
const MAX_CACHED_LEVEL = 2;

/** Gives the gzipped FleetMarkers of a viewport. */
export function createFleetMarkers({ fleet, now, settings }: Services, snapshot: FleetSnapshot) {
  const responses = new Map<string, Promise<Buffer>>();
  let cachedAt = snapshot.updatedAt;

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
    if (cachedAt !== snapshot.updatedAt) responses.clear();
    cachedAt = snapshot.updatedAt;
    const key = JSON.stringify(cover);
    const response = responses.get(key) ?? gzipJson(serializeResponse(cover));
    if (cover.level <= MAX_CACHED_LEVEL) responses.set(key, response);
    return response;
  };
}
