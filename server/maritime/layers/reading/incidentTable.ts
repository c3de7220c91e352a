import { isoTimeOrNull } from '../../../../domain/time';
import type { GeoFeature } from '../../../core/geodata/readFeatures';
import type { ImportContext } from '../../../core/imports';
import { readTables, spellingFrom } from '../../../core/tables';
import { POSITION_COLUMNS, positionIn } from './cells';

const LAYOUT = {
  columns: {
    ...POSITION_COLUMNS,
    date: ['date', 'incident date', 'date of occ', 'occurred at', 'datetime', 'time'],
    title: ['title', 'hostility', 'attack type', 'incident type', 'type'],
    victim: ['victim', 'vessel type', 'ship type'],
    text: ['description', 'attack description', 'narrative', 'details', 'text'],
  },
  required: ['lat', 'lon'],
} as const;

/** Reads a CSV or XLSX list of incidents as point features. */
export async function readIncidentTable(file: string, context: ImportContext, notes: string[]) {
  const tables: GeoFeature[][] = [];
  const spelling = spellingFrom(context.options);
  for await (const table of readTables(file, LAYOUT, { spelling, notes })) {
    const features = await table.readAll((row): GeoFeature => {
      const { lat, lon } = positionIn(row);
      return {
        number: row.line,
        fileName: table.name,
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: {
          date: isoTimeOrNull(row.time('date')),
          title: row.text('title'),
          victim: row.text('victim'),
          text: row.text('text'),
        },
      };
    }, context.refusals);
    tables.push(features);
  }
  return tables.flat();
}
