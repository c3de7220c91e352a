import * as z from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const METRES_PER_NM = 1852;
export const EARTH_RADIUS_NM = 6371008.8 / METRES_PER_NM;
export const RADIANS = Math.PI / 180;

/** Brings a longitude, or a difference of two angles, into -180..180. */
export const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** Great-circle distance. */
export function distanceNm(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, h)));
}

/** The great circle's first course, 0..360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const span = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(span) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(span);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** Where a great circle leads after `nm` miles. */
export function travel(from: LatLon, courseDeg: number, nm: number): LatLon {
  const arc = nm / EARTH_RADIUS_NM;
  const course = courseDeg * RADIANS;
  const lat = from.lat * RADIANS;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const span = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RADIANS, lon: wrapDegrees(from.lon + span / RADIANS) };
}
