import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { isoTimeOrNull } from '../../../../domain/time';
import { OperatorError } from '../../../core/errors';
import type { ImportContext } from '../../../core/imports';
import { formatOf } from '../reading/format';
import { readZones } from '../reading/readZones';
import { type Forecast, nearestTo, QUANTITIES } from './forecast';
import type { Field, WeatherGrid } from './grid';
import { readCsvGrid } from './readCsvGrid';
import { readGrib } from './readGrib';
import { waveZones } from './waveZones';

const toTenths = ({ field }: Forecast): Field => ({
  ...field,
  values: field.values.map(value => value && Math.round(value * 10) / 10),
});

/** Of each quantity in the files, takes the forecast nearest to now. GeoJSON is read as notices. */
export async function readWeather(files: string[], context: ImportContext) {
  const notes: string[] = [];
  const forecasts: Forecast[] = [];
  for (const file of files) {
    const name = basename(file);
    context.progress(`Reading ${name}`);
    const bytes = await readFile(file);
    const format = formatOf(bytes);
    if (format === 'features') return readZones('weather', files, context);
    const found =
      format === 'grib' ? readGrib(bytes, name) : await readCsvGrid(file, context, notes);
    if (found.length === 0)
      throw new OperatorError(`${name} holds no surface wind or wave height.`);
    notes.push(
      `${name}: read a grid of ${found[0].field.columns} by ${found[0].field.rows} points.`,
    );
    forecasts.push(...found);
  }

  const now = context.now();
  const [east, north, waves] = QUANTITIES.map(quantity =>
    nearestTo(
      now,
      forecasts.filter(forecast => forecast.quantity === quantity),
      forecast => forecast.validAt,
    ),
  );
  if (!east !== !north || east?.validAt !== north?.validAt) {
    throw new OperatorError('The wind needs both its U and V components, for the same time.');
  }
  const grid: WeatherGrid = {
    wind: east && north && { east: toTenths(east), north: toTenths(north) },
    waves: waves && toTenths(waves),
    windAt: isoTimeOrNull(east?.validAt ?? null),
    wavesAt: isoTimeOrNull(waves?.validAt ?? null),
  };
  // The layer is as old as its oldest part.
  const issued = [east, waves].flatMap(forecast => forecast?.issuedAt ?? forecast?.validAt ?? []);
  const times = issued.length > 0 ? [Math.min(now, ...issued)] : [];
  return { zones: grid.waves ? waveZones(grid.waves) : [], grid, times, notes };
}
