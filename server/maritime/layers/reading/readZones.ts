import type { Position } from 'geojson';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { wrapDegrees } from '../../../../domain/geo';
import type { LayerKind } from '../../../../domain/layers/kinds';
import { countOf, formatNumber } from '../../../../domain/text';
import { OperatorError } from '../../../core/errors';
import { type GeoFeature, isArea, readFeatures } from '../../../core/geodata/readFeatures';
import { flattenArea } from '../../../core/geodata/rings';
import type { ImportContext } from '../../../core/imports';
import { BadRow, spellingFrom } from '../../../core/tables';
import { type Zone, zoneId } from '../zone';
import { formatOf } from './format';
import { readIncidentTable } from './incidentTable';
import { timeInName, titleOf } from './properties';
import { READERS } from './readers';
import type { ZoneFacts } from './zoneReader';

const MAX_CORNERS = 2_000_000;

/** To about a metre. */
const rounded = (position: Position) => position.map(degrees => Math.round(degrees * 1e5) / 1e5);

function shapesOf({ geometry }: GeoFeature): Zone['geometry'][] {
  if (geometry?.type === 'Point' || geometry?.type === 'MultiPoint') {
    const places = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
    return places.map(([x, y]) => ({ type: 'Point', coordinates: rounded([wrapDegrees(x), y]) }));
  }
  if (geometry && !isArea(geometry)) throw new BadRow('the feature is a line, not an area');
  const polygons = geometry ? flattenArea(geometry) : [];
  if (polygons.length === 0) throw new BadRow('the feature has no usable shape');
  const coordinates = polygons.map(rings => rings.map(ring => ring.map(rounded)));
  return [{ type: 'MultiPolygon', coordinates }];
}

/** Namesakes are numbered in the order of the files. */
function withDistinctIds(zones: Zone[]): Zone[] {
  const uses = new Map<string, number>();
  return zones.map(zone => {
    if (!zone.id) return zone;
    const use = (uses.get(zone.id) ?? 0) + 1;
    uses.set(zone.id, use);
    return use === 1 ? zone : { ...zone, id: `${zone.id}.${use}` };
  });
}

type DatedZone = Zone & Pick<ZoneFacts, 'time'>;

function zonesOf(kind: LayerKind, features: GeoFeature[], name: string, context: ImportContext) {
  const { options, refusals } = context;
  const read = READERS[kind]({ features, spelling: spellingFrom(options) });
  const zones: DatedZone[] = [];
  let passedOver = 0;

  function add(feature: GeoFeature, facts: ZoneFacts) {
    const ownTitle = titleOf(feature) ?? options.title;
    const title = ownTitle ?? facts.title;
    const time = facts.time ?? timeInName(feature.fileName) ?? timeInName(name);
    // A nameless patch of ice is not the same patch on the next chart.
    const lasting = isArea(feature.geometry) && (ownTitle !== undefined || kind !== 'ice');
    const id = lasting ? zoneId(kind, title) : undefined;
    for (const geometry of shapesOf(feature)) zones.push({ ...facts, id, title, time, geometry });
  }

  for (const feature of features) {
    try {
      const facts = read(feature);
      if (facts) add(feature, facts);
      else passedOver++;
    } catch (thrown) {
      if (!(thrown instanceof BadRow)) throw thrown;
      refusals.add(thrown.reason, name, feature.number, thrown.detail ?? titleOf(feature));
    }
  }
  // An ice chart may hold clear water alone, but not clear water and refusals alone.
  if (zones.length === 0 && (passedOver === 0 || passedOver < features.length)) {
    throw new OperatorError(`${name} holds no usable area or point.`);
  }
  const skipped = passedOver > 0 ? `; passed over ${passedOver} of land or clear water` : '';
  return { zones, note: `${name}: read ${countOf(zones.length, 'feature')}${skipped}.` };
}

function checkSize(zones: Zone[]): void {
  const rings = zones.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  if (rings.reduce((sum, ring) => sum + ring.length, 0) > MAX_CORNERS) {
    throw new OperatorError(
      `The areas have over ${formatNumber(MAX_CORNERS)} corners. Load a simplified edition.`,
    );
  }
}

/** Reads the areas and points of a layer's files. `times` are their dates. */
export async function readZones(kind: LayerKind, files: string[], context: ImportContext) {
  const notes: string[] = [];
  let zones: DatedZone[] = [];
  for (const file of files) {
    const name = basename(file);
    context.progress(`Reading ${name}`);
    const bytes = await readFile(file);
    const features = await (kind === 'piracy' && formatOf(bytes) === 'table'
      ? readIncidentTable(file, context, notes)
      : readFeatures(bytes, name));
    const found = zonesOf(kind, features, name, context);
    zones = zones.concat(found.zones);
    notes.push(found.note);
  }
  checkSize(zones);
  return { zones: withDistinctIds(zones), times: zones.flatMap(({ time }) => time ?? []), notes };
}
