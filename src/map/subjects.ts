import type { Feature } from 'geojson';
import { distanceNm, type LatLon } from '../../domain/geo';

/** A vessel's id or a port's locode, as markers and the Map's address hold them. */
export type MapSubject = { vessel?: string; port?: string };

/** Of the markers under a finger, the one nearest to it. */
export function nearestSubject(at: LatLon, features: Feature[]): MapSubject | undefined {
  const markers = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return [];
    const [lon, lat] = geometry.coordinates;
    const subject: MapSubject = { vessel: properties?.vessel, port: properties?.port };
    return { subject, distance: distanceNm(at, { lat, lon }) };
  });
  return markers.sort((a, b) => a.distance - b.distance)[0]?.subject;
}
