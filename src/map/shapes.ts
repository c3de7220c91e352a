import type { Feature, FeatureCollection, Geometry, Point, Position } from 'geojson';
import { type LatLon, wrapDegrees } from '../../domain/geo';
import type { Bounds } from '../../domain/map/viewport';

export interface ShapeLook {
  /** Reported when the shape is pressed. */
  id?: string;
  colour?: string;
  /** Of a line or an outline; a point's radius. */
  width?: number;
  opacity?: number;
  dashed?: boolean;
  label?: string;
}

/** A point, line or area drawn over the map. Later ones lie on top. */
export type Shape = Feature<Geometry, ShapeLook>;

export const collect = <Kind extends Geometry, Properties>(
  features: Feature<Kind, Properties>[],
): FeatureCollection<Kind, Properties> => ({ type: 'FeatureCollection', features });

export const NOTHING: FeatureCollection = collect([]);

export const pointFeature = <Properties>(
  { lat, lon }: LatLon,
  properties: Properties,
): Feature<Point, Properties> => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});

export const shapeOf = (geometry: Geometry, properties: ShapeLook = {}): Shape => ({
  type: 'Feature',
  geometry,
  properties,
});

export const pointShape = (at: LatLon, look: ShapeLook = {}): Shape => pointFeature(at, look);

export const lineShape = (points: readonly LatLon[], look?: ShapeLook): Shape =>
  shapeOf({ type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) }, look);

function continuous(line: Position[]): Position[] {
  let shift = 0;
  return line.map(([lon, lat], index) => {
    const step = index === 0 ? 0 : lon - line[index - 1][0];
    shift += 360 * Math.round((wrapDegrees(step) - step) / 360);
    return [lon + shift, lat];
  });
}

/** A ring that goes round a pole is closed over it. */
function continuousRing(ring: Position[]): Position[] {
  const spansTheWorld = ring.some(
    ([lon], index) => index > 0 && Math.abs(lon - ring[index - 1][0]) === 360,
  );
  if (spansTheWorld && ring.some(([, lat]) => Math.abs(lat) === 90)) return ring;
  const line = continuous(ring);
  const [first, last] = [line[0], line[line.length - 1]];
  if (line.length === 0 || Math.abs(first[0] - last[0]) < 180) return line;
  const pole = first[1] < 0 ? -90 : 90;
  return [...line, [last[0], pole], [first[0], pole], first];
}

/** Lets longitudes run past 180°, so that every leg is drawn the short way round. */
export function unwrapped(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'LineString':
      return { ...geometry, coordinates: continuous(geometry.coordinates) };
    case 'MultiLineString':
      return { ...geometry, coordinates: geometry.coordinates.map(continuous) };
    case 'Polygon':
      return { ...geometry, coordinates: geometry.coordinates.map(continuousRing) };
    case 'MultiPolygon':
      return {
        ...geometry,
        coordinates: geometry.coordinates.map(rings => rings.map(continuousRing)),
      };
    case 'GeometryCollection':
      return { ...geometry, geometries: geometry.geometries.map(unwrapped) };
    default:
      return geometry;
  }
}

function positionsOf(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(positionsOf);
    default:
      return geometry.coordinates.flat();
  }
}

/** The narrowest box round the shapes: all longitudes but the widest stretch that is empty. */
export function boundsOf(shapes: readonly Shape[]): Bounds | undefined {
  const positions = shapes.flatMap(shape => positionsOf(shape.geometry));
  if (positions.length === 0) return undefined;
  const lons = Float64Array.from(positions, ([lon]) => wrapDegrees(lon)).sort();
  const lats = Float64Array.from(positions, ([, lat]) => lat).sort();
  let [west, east] = [lons[0], lons[lons.length - 1]];
  for (let index = 1; index < lons.length; index++) {
    const [from, to] = [lons[index], lons[index - 1] + 360];
    if (to - from < east - west) [west, east] = [from, to];
  }
  return [west, lats[0], east, lats[lats.length - 1]];
}
