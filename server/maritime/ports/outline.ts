import type { MultiPolygon, Position } from 'geojson';
import { type Geom, union } from 'polyclip-ts';
import { type LatLon, RADIANS, travel, wrapDegrees } from '../../../domain/geo';
import { boundsOf } from '../../core/geodata/rings';

export type Box = [west: number, south: number, east: number, north: number];
export type Polygons = MultiPolygon['coordinates'];

const CIRCLE_POINTS = 48;

/** The same meridian, written on a place's side of 180°. */
export const lonNear = (lon: number, place: LatLon): number =>
  Math.abs(lon - place.lon) <= 180 ? lon : place.lon + wrapDegrees(lon - place.lon);

/** To about ten metres. */
export const rounded = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

/** The box that reaches `nm` from a point. Near 180° it runs past that longitude. */
export function boxAround({ lat, lon }: LatLon, nm: number): Box {
  const north = nm / 60;
  const east = north / Math.max(0.01, Math.cos(lat * RADIANS));
  return [lon - east, lat - north, lon + east, lat + north];
}

export function boxOf(points: Position[]): Box {
  const { west, south, east, north } = boundsOf(points);
  return [west, south, east, north];
}

export const circleRing = (centre: LatLon, radiusNm: number): Position[] =>
  Array.from({ length: CIRCLE_POINTS + 1 }, (_, step) => {
    const { lat, lon } = travel(centre, (-360 * (step % CIRCLE_POINTS)) / CIRCLE_POINTS, radiusNm);
    return [rounded(lonNear(lon, centre)), rounded(lat)];
  });

export const multiPolygon = (coordinates: Polygons): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates,
});

export const mapPoints = (polygons: Polygons, move: (point: Position) => Position): Polygons =>
  polygons.map(rings => rings.map(ring => ring.map(move)));

/** Joins polygons that touch or overlap. */
export const mergePolygons = (polygons: Polygons): Polygons =>
  polygons.length > 1 ? union(polygons as Geom) : polygons;
