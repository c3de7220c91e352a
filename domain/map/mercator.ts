import { RADIANS } from '../geo';

/** The world's width in points at zoom 0. Each zoom level doubles it. */
const WORLD_POINTS = 512;
const EDGE_LAT = 85.0511;

export const worldWidth = (zoom: number): number => WORLD_POINTS * 2 ** zoom;

// Web Mercator, on a square from 0 to 1 whose origin is in the north-west.

export const xOfLon = (lon: number): number => lon / 360 + 0.5;
export const lonOfX = (x: number): number => (x - 0.5) * 360;

export function yOfLat(lat: number): number {
  const sin = Math.sin(Math.max(-EDGE_LAT, Math.min(EDGE_LAT, lat)) * RADIANS);
  return 0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI);
}

export const latOfY = (y: number): number => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;
