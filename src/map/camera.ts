import { EARTH_RADIUS_NM, type LatLon, RADIANS, wrapDegrees } from '../../domain/geo';
import { parseDecimal } from '../../domain/input';
import { latOfY, lonOfX, worldWidth, xOfLon, yOfLat } from '../../domain/map/mercator';
import type { Bounds } from '../../domain/map/viewport';

/** North is always up. */
export interface Camera extends LatLon {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Padding = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export const ZOOM_RANGE = { minZoom: 0, maxZoom: 16 };
const CLOSEST_FIT = 11;
const FIT_MARGIN = 48;
const SMALLEST_ROOM = 80;

export const clampZoom = (zoom: number): number =>
  Math.max(ZOOM_RANGE.minZoom, Math.min(ZOOM_RANGE.maxZoom, zoom));

/** As much of the world as fills a map of this size. */
export const worldCamera = ({ width, height }: Size): Camera => ({
  lat: 16,
  lon: 14,
  zoom: clampZoom(Math.log2(Math.max(width, 1.5 * height) / worldWidth(0))),
});

export function boundsInView({ lat, lon, zoom }: Camera, { width, height }: Size): Bounds {
  const [x, y] = [xOfLon(lon), yOfLat(lat)];
  const [across, down] = [width, height].map(points => points / 2 / worldWidth(zoom));
  return [lonOfX(x - across), latOfY(y + down), lonOfX(x + across), latOfY(y - down)];
}

export const isWithin = ([west, south, east, north]: Bounds, [lon, lat]: number[]): boolean =>
  lat >= south && lat <= north && (((lon - west) % 360) + 360) % 360 <= east - west;

/** The camera that shows the bounds in the part of the map that the padding leaves free. */
export function cameraShowing(bounds: Bounds, size: Size, padding: Padding = {}): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const [west, east] = [xOfLon(bounds[0]), xOfLon(bounds[2])];
  const [south, north] = [yOfLat(bounds[1]), yOfLat(bounds[3])];
  const room = (points: number) => Math.max(SMALLEST_ROOM, points - 2 * FIT_MARGIN);
  const fittingWidth = Math.min(
    room(size.width - left - right) / (east - west),
    room(size.height - top - bottom) / (south - north),
  );
  const zoom = clampZoom(Math.min(CLOSEST_FIT, Math.log2(fittingWidth / worldWidth(0))));
  return {
    lon: wrapDegrees(lonOfX((west + east + (right - left) / worldWidth(zoom)) / 2)),
    lat: latOfY((north + south + (bottom - top) / worldWidth(zoom)) / 2),
    zoom,
  };
}

/** The distance that one point of the screen covers at the map's centre. */
export const nmPerPoint = ({ lat, zoom }: Camera): number =>
  (2 * Math.PI * EARTH_RADIUS_NM * Math.cos(lat * RADIANS)) / worldWidth(zoom);

/** "51.95,4.05,9.5", as it stands in the Map's address. */
export const cameraToText = ({ lat, lon, zoom }: Camera): string =>
  [lat.toFixed(4), lon.toFixed(4), zoom.toFixed(2)].map(Number).join();

export function cameraFromText(text = ''): Camera | undefined {
  const [lat, lon, zoom] = text.split(',').map(parseDecimal);
  const usable = Math.abs(lat) <= 90 && Number.isFinite(lon + zoom);
  return usable ? { lat, lon: wrapDegrees(lon), zoom: clampZoom(zoom) } : undefined;
}
