import type { Position } from 'geojson';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { wrapDegrees } from '../../../../domain/geo';
import type { LayerKind } from '../../../../domain/layers/kinds';
import { countOf } from '../../../../domain/text';
import { OperatorError } from '../../../core/errors';
import { type GeoFeature, isArea, readFeatures } from '../../../core/geodata/readFeatures';
import { flattenArea } from '../../../core/geodata/rings';
import type { ImportContext } from '../../../core/imports';
import { BadRow, spellingFrom } from '../../../core/tables';
import { type Zone, zoneId } from '../zone';
import { timeInName, titleOf } from './properties';
import { READERS } from './readers';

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
function idMaker(kind: LayerKind) {
  const uses = new Map<string, number>();
  return (title: string) => {
    const id = zoneId(kind, title);
    const use = (uses.get(id) ?? 0) + 1;
    uses.set(id, use);
    return use === 1 ? id : `${id}.${use}`;
  };
}

/** Reads the areas and points of GeoJSON files and zipped shapefiles. `times` are their dates. */
export async function readZones(kind: LayerKind, files: string[], context: ImportContext) {
  const { options, refusals, progress } = context;
  const makeId = idMaker(kind);
  const reading = { zones: [] as Zone[], times: [] as number[], notes: [] as string[] };

  for (const file of files) {
    const name = basename(file);
    progress(`Reading ${name}`);
    const features = await readFeatures(await readFile(file), name);
    const read = READERS[kind]({ features, spelling: spellingFrom(options) });
    const before = reading.zones.length;
    const timeOfFile = timeInName(features[0].fileName) ?? timeInName(name);
    let passedOver = 0;

    for (const feature of features) {
      try {
        const facts = read(feature);
        if (!facts) {
          passedOver++;
          continue;
        }
        const { time = timeOfFile, ...zone } = facts;
        const ownTitle = titleOf(feature) ?? options.title;
        const title = ownTitle ?? zone.title;
        // A nameless patch of ice is not the same patch on the next chart.
        const lasting = isArea(feature.geometry) && (ownTitle !== undefined || kind !== 'ice');
        for (const geometry of shapesOf(feature)) {
          reading.zones.push({ ...zone, id: lasting ? makeId(title) : undefined, title, geometry });
        }
        if (time !== undefined) reading.times.push(time);
      } catch (thrown) {
        if (!(thrown instanceof BadRow)) throw thrown;
        refusals.add(thrown.reason, name, feature.number, thrown.detail ?? titleOf(feature));
      }
    }

    const count = reading.zones.length - before;
    if (count + passedOver === 0) throw new OperatorError(`${name} holds no usable area or point.`);
    const skipped = passedOver > 0 ? `; passed over ${passedOver} of land or clear water` : '';
    reading.notes.push(`${name}: read ${countOf(count, 'feature')}${skipped}.`);
  }
  return reading;
}
