import { EARTH_RADIUS_NM, type LatLon, RADIANS } from '../../../domain/geo';

/** A position with its unit vector, which makes distances and great circles cheap. */
export interface Point extends LatLon {
  x: number;
  y: number;
  z: number;
}

const DEGREES = 1 / RADIANS;
const DIAMETER_NM = 2 * EARTH_RADIUS_NM;

export function pointAt({ lat, lon }: LatLon): Point {
  const radius = Math.cos(lat / DEGREES);
  const x = radius * Math.cos(lon / DEGREES);
  const y = radius * Math.sin(lon / DEGREES);
  return { lat, lon, x, y, z: Math.sin(lat / DEGREES) };
}

function pointToward(x: number, y: number, z: number): Point {
  const size = Math.sqrt(x * x + y * y + z * z);
  const lat = Math.asin(z / size) * DEGREES;
  return { lat, lon: Math.atan2(y, x) * DEGREES, x: x / size, y: y / size, z: z / size };
}

export function arcNm(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return DIAMETER_NM * Math.asin(Math.min(1, Math.sqrt(x * x + y * y + z * z) / 2));
}

export function lengthNm(line: readonly Point[]): number {
  let miles = 0;
  for (let at = 1; at < line.length; at++) miles += arcNm(line[at - 1], line[at]);
  return miles;
}

export const halfway = (a: Point, b: Point): Point => pointToward(a.x + b.x, a.y + b.y, a.z + b.z);

/** The pole of the great circle from `a` to `b`. */
export const poleOf = (a: Point, b: Point): Point =>
  pointToward(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);

/** The point at a share of the great circle from `a` to `b`. */
export function along(a: Point, b: Point, share: number): Point {
  const angle = (2 * arcNm(a, b)) / DIAMETER_NM;
  if (angle === 0) return a;
  const ofA = Math.sin((1 - share) * angle);
  const ofB = Math.sin(share * angle);
  return pointToward(ofA * a.x + ofB * b.x, ofA * a.y + ofB * b.y, ofA * a.z + ofB * b.z);
}

/** The same line with no leg longer than `mostNm`. */
export function subdivide(line: readonly Point[], mostNm: number): Point[] {
  const points = [line[0]];
  for (let at = 1; at < line.length; at++) {
    const parts = Math.ceil(arcNm(line[at - 1], line[at]) / mostNm);
    for (let part = 1; part < parts; part++)
      points.push(along(line[at - 1], line[at], part / parts));
    points.push(line[at]);
  }
  return points;
}
