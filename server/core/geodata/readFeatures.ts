import type { Feature, FeatureCollection, GeoJSON, Geometry, Position } from 'geojson';
import { OperatorError } from '../errors';
import type { AreaGeometry } from './rings';

export type SimpleGeometry = Exclude<Geometry, { type: 'GeometryCollection' }>;

export interface GeoFeature {
  /** Its place in the file, from 1. */
  number: number;
  /** In WGS 84; null when the feature has no shape or a malformed one. */
  geometry: SimpleGeometry | null;
  /** By lower-case name. */
  properties: Record<string, unknown>;
  /** The file, or the member of a zip, that held it. */
  fileName: string;
}

type Document = GeoJSON & { fileName?: string; crs?: { properties?: { name?: string } } };
type Projector = (position: Position) => Position;

const NESTING = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);
/** WGS 84, and the European, American and Australian datums within two metres of it. */
const PLAIN_DEGREES = /(CRS:?84|4326|4258|4269|4283|7844)$/;

export const isArea = (geometry: Geometry | null): geometry is AreaGeometry =>
  geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon';

async function readDocuments(bytes: Buffer, name: string): Promise<Document[]> {
  const zipped = bytes.toString('latin1', 0, 2) === 'PK';
  try {
    if (!zipped) return [JSON.parse(new TextDecoder().decode(bytes))];
    const { default: readShapefiles } = await import('shpjs');
    return [await readShapefiles(bytes)].flat();
  } catch {
    throw new OperatorError(
      zipped
        ? `${name} holds no readable shapefile. Zip the .shp, .dbf and .prj files together.`
        : `${name} is neither GeoJSON nor a zipped shapefile.`,
    );
  }
}

async function projectorFor({ crs }: Document, name: string): Promise<Projector> {
  const system = crs?.properties?.name;
  if (!system || PLAIN_DEGREES.test(system)) return position => position;
  const { default: proj4 } = await import('proj4');
  const code = `EPSG:${/\d+$/.exec(system)?.[0]}`;
  if (!proj4.defs(code)) {
    throw new OperatorError(`${name} is in ${system}. Save it in WGS 84 or as a shapefile.`);
  }
  const converter = proj4(code, 'WGS84');
  return position => converter.forward(position);
}

function featuresOf(document: Document, name: string): Partial<Feature | null>[] {
  const type = document?.type;
  if (type === 'Feature') return [document];
  if (NESTING.has(type)) return [{ geometry: document as Geometry }];
  const { features } = (document ?? {}) as FeatureCollection;
  if (!Array.isArray(features)) throw new OperatorError(`${name} is JSON, but not GeoJSON.`);
  return features;
}

/** Undefined when the nesting or a number is wrong. */
function convert(coordinates: unknown, depth: number, project: Projector): unknown {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return undefined;
  if (depth === 0) {
    const [x, y] = coordinates;
    return Number.isFinite(x) && Number.isFinite(y) ? project([x, y]) : undefined;
  }
  const parts = coordinates.map(part => convert(part, depth - 1, project));
  return parts.includes(undefined) ? undefined : parts;
}

function shapesOf(geometry: Geometry | undefined, project: Projector): (SimpleGeometry | null)[] {
  if (geometry?.type === 'GeometryCollection') {
    return [geometry.geometries].flat().flatMap(part => shapesOf(part, project));
  }
  const depth = NESTING.get(geometry?.type ?? '');
  if (!geometry || depth === undefined) return [null];
  const coordinates = convert(geometry.coordinates, depth, project);
  return [coordinates ? ({ type: geometry.type, coordinates } as SimpleGeometry) : null];
}

function onEarth([lon, lat]: Position, name: string): Position {
  // Round-off puts some published poles a hair past 90°.
  if (Math.abs(lon) <= 540 && Math.abs(lat) <= 90.001) {
    return [lon, Math.max(-90, Math.min(90, lat))];
  }
  throw new OperatorError(
    `${name} has a point at ${lon}, ${lat}, which is no longitude and latitude. ` +
      'Longitude comes first, and a projected shapefile needs its .prj file.',
  );
}

const lowerCaseKeys = (properties: object) =>
  Object.fromEntries(Object.entries(properties).map(([key, value]) => [key.toLowerCase(), value]));

/** Reads GeoJSON or a zip of shapefiles. Throws an OperatorError when the file cannot be used. */
export async function readFeatures(bytes: Buffer, name: string): Promise<GeoFeature[]> {
  if (bytes.length === 0) throw new OperatorError(`${name} is empty.`);
  const found: GeoFeature[] = [];
  for (const document of await readDocuments(bytes, name)) {
    const features = featuresOf(document, name);
    const toDegrees = await projectorFor(document, name);
    const project: Projector = position => onEarth(toDegrees(position), name);
    features.forEach((feature, i) => {
      const properties = lowerCaseKeys(feature?.properties ?? {});
      for (const geometry of shapesOf(feature?.geometry, project)) {
        found.push({ number: i + 1, geometry, properties, fileName: document.fileName ?? name });
      }
    });
  }
  if (found.length === 0) throw new OperatorError(`${name} holds no features.`);
  return found;
}
