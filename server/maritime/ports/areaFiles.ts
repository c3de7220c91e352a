import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distanceNm, type LatLon, wrapDegrees } from '../../../domain/geo';
import type { Port, PortArea } from '../../../domain/ports/port';
import { foldName } from '../../../domain/text';
import { type GeoFeature, isArea } from '../../core/geodata/readFeatures';
import { flattenArea } from '../../core/geodata/rings';
import { BadRow, cellText } from '../../core/tables';
import type { PortDirectory } from './directory';
import { boxOf, lonNear, mapPoints, multiPolygon, type Polygons } from './outline';
import type { StoredArea } from './queries';

/** An area that names no port belongs to the nearest one within this distance. */
const NEARBY_NM = 40;
/** Farther than this from the port that it names, an area is taken for a slip. */
const PLAUSIBLE_NM = 300;

const CODE_PROPERTY = /^(un.?)?locode$|^port.?(lo)?code$/;
const NAME_PROPERTY = /name|^(port|harbou?r|title|label|code)$/;
const KIND_PROPERTY = /^(area.?)?(kind|type)$|^(area|category|class|use)$/;

const KIND_WORDS: [PortArea['kind'], RegExp][] = [
  ['anchorage', /anchor|\broads\b|roadstead/i],
  ['berth', /berth|quay|jetty|wharf|terminal|\b(pier|dock)s?\b/i],
  ['mixed', /mixed|limit|^(port|harbou?r)$/i],
];

export const kindIn = (text: string) => KIND_WORDS.find(([, words]) => words.test(text))?.[0];

/** What the operator's options say of features that do not say it themselves. */
export interface AreaDefaults {
  port?: Port;
  kind?: PortArea['kind'];
}

const textsOf = ({ properties }: GeoFeature, keys: RegExp): string[] =>
  Object.entries(properties)
    .flatMap(([key, value]) => (keys.test(key) && typeof value === 'string' ? cellText(value) : []))
    .filter(Boolean);

function kindOf(feature: GeoFeature, defaults: AreaDefaults): PortArea['kind'] {
  const stated = textsOf(feature, KIND_PROPERTY).map(kindIn).find(Boolean) ?? defaults.kind;
  if (stated) return stated;
  const [unknown] = textsOf(feature, /^kind$/);
  if (unknown) throw new BadRow('the kind is not berth, anchorage or mixed', unknown);
  return textsOf(feature, /name/).some(name => /anchorage/i.test(name)) ? 'anchorage' : 'mixed';
}

function portByCode(ports: PortDirectory, feature: GeoFeature): Port | undefined {
  const [code] = textsOf(feature, CODE_PROPERTY);
  const port = code ? ports.find(code) : undefined;
  if (code && !port) throw new BadRow('no port has this code', code);
  return port;
}

/** Of namesakes, the nearest. */
function portByName(ports: PortDirectory, feature: GeoFeature, centre: LatLon): Port | undefined {
  const texts = textsOf(feature, NAME_PROPERTY);
  const coded = texts.map(text => ports.find(text));
  const folded = texts.map(text => ` ${foldName(text)} `);
  const isNamed = (port: Port) =>
    [port.name, ...port.aliasNames].some(name =>
      folded.some(text => text.includes(` ${foldName(name)} `)),
    );
  return ports.within(centre, PLAUSIBLE_NM).find(port => coded.includes(port) || isNamed(port));
}

/** The largest port inside the area, or else the one in whose waters it lies, or the nearest. */
function portByPlace(ports: PortDirectory, polygons: Polygons, centre: LatLon): Port | undefined {
  const near = ports.within(centre, NEARBY_NM);
  const shape = multiPolygon(mapPoints(polygons, ([lon, lat]) => [lonNear(lon, centre), lat]));
  const inside = near
    .filter(port => booleanPointInPolygon([lonNear(port.lon, centre), port.lat], shape))
    .sort((a, b) => a.rank - b.rank);
  return inside.at(0) ?? ports.areas().at(centre).at(0)?.port ?? near.at(0);
}

/** Throws a BadRow when the feature cannot be used. */
export function readArea(
  ports: PortDirectory,
  feature: GeoFeature,
  defaults: AreaDefaults,
): StoredArea {
  const polygons = isArea(feature.geometry) ? flattenArea(feature.geometry) : [];
  const [west, south, east, north] = boxOf(polygons.flat(2));
  if (!(west < east && south < north)) throw new BadRow('the feature is not a polygon');
  const centre = {
    lat: (south + north) / 2,
    lon: wrapDegrees(west + wrapDegrees(east - west) / 2),
  };

  const port =
    portByCode(ports, feature) ??
    defaults.port ??
    portByName(ports, feature, centre) ??
    portByPlace(ports, polygons, centre);
  if (!port) throw new BadRow(`it names no port, and none lies within ${NEARBY_NM} nm`);
  if (distanceNm(port, centre) > PLAUSIBLE_NM) {
    const cause = `it lies over ${PLAUSIBLE_NM} nm from its port (longitude comes first)`;
    throw new BadRow(cause, port.name);
  }
  return {
    locode: port.locode,
    kind: kindOf(feature, defaults),
    source: 'imported',
    name: textsOf(feature, /name/).at(0) ?? null,
    geometry: multiPolygon(mapPoints(polygons, ([lon, lat]) => [lonNear(lon, port), lat])),
  };
}
