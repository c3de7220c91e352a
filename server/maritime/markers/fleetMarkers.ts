import type { FleetMarkers } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isoTime, isoTimeOrNull } from '../../../domain/time';
import type { Services } from '../services';
import { FleetPicture } from './fleetPicture';
import { shareAnswers, SHARED_FOR_MS } from './sharedAnswers';

/** Gives the gzipped FleetMarkers of a viewport. */
export function createFleetMarkers({ fleet, now, settings }: Services) {
  const takePicture = () => ({
    picture: new FleetPicture(fleet.all(), now()),
    share: shareAnswers(),
  });
  let latest: ReturnType<typeof takePicture> | undefined;

  function write(picture: FleetPicture, cover: Cover): string {
    const facts: Omit<FleetMarkers, 'markers'> = {
      asOf: isoTime(picture.at),
      fleetSize: picture.size,
      source: settings.AIS_SOURCE ?? null,
      feedSilentSince: isoTimeOrNull(fleet.silentSince()),
    };
    return `${JSON.stringify(facts).slice(0, -1)},"markers":${picture.markersJson(cover)}}`;
  }

  return (cover: Cover): Promise<Buffer> => {
    if (!latest || Math.abs(now() - latest.picture.at) >= SHARED_FOR_MS) latest = takePicture();
    const { picture, share } = latest;
    return share(cover, () => write(picture, cover));
  };
}
