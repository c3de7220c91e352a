import { METRES_PER_FOOT } from '../../../../domain/format';
import { type LatLon, RADIANS } from '../../../../domain/geo';
import { formatNumber } from '../../../../domain/text';
import { OperatorError } from '../../../core/errors';
import type { ImportContext } from '../../../core/imports';
import { readTables, type Row, spellingFrom, type Table } from '../../../core/tables';
import { between, POSITION_COLUMNS, positionIn } from '../reading/cells';
import {
  type Forecast,
  KNOTS_PER_METRE_A_SECOND,
  nearestTo,
  QUANTITIES,
  type Quantity,
} from './forecast';
import type { Field } from './grid';

const SPEED_UNITS: [RegExp, number][] = [
  [/(kn|kts?|knots)\W*$/i, 1],
  [/(km\/?h|kph)\W*$/i, KNOTS_PER_METRE_A_SECOND / 3.6],
  [/(m[/_ .]?s(-1)?|mps)\W*$/i, KNOTS_PER_METRE_A_SECOND],
];
const inAnyUnit = (...names: string[]) =>
  names.flatMap(name => ['', 'kn', 'kt', 'kts', 'knots', 'ms', 'mps', 'kmh'].map(u => name + u));

const LAYOUT = {
  columns: {
    ...POSITION_COLUMNS,
    time: ['time', 'valid time', 'valid at', 'date', 'timestamp', 'datetime'],
    speed: inAnyUnit('wind speed', 'wind', 'wspd', 'wind speed 10m'),
    from: ['wind direction', 'wind dir', 'wind from', 'wdir'].flatMap(h => [
      h,
      `${h} deg`,
      `${h} 10m`,
    ]),
    east: inAnyUnit('u', 'u10', 'ugrd', 'wind u', 'u wind'),
    north: inAnyUnit('v', 'v10', 'vgrd', 'wind v', 'v wind'),
    waves: [
      'wave height',
      'significant wave height',
      'wave height m',
      'wave',
      'waves',
      'swh',
      'hs',
    ],
  },
  required: ['lat', 'lon', ['speed', 'east', 'waves']],
} as const;
type Column = keyof typeof LAYOUT.columns;

type Sample = LatLon & Record<Quantity, number | null> & { time: number | null };

const MAX_CELLS = 5_000_000;

/** Components are in m/s by convention; a bare "wind speed" could be in any unit. */
function knotsPerUnit(table: Table<Column>): number {
  const heading = table.heading('east') ?? table.heading('speed') ?? 'kn';
  const unit = SPEED_UNITS.find(([spelling]) => spelling.test(heading));
  if (unit || table.has('east')) return unit?.[1] ?? KNOTS_PER_METRE_A_SECOND;
  throw new OperatorError(
    `${table.name}: "${heading}" names no unit. Call it "${heading} (kn)" or "${heading} (m/s)".`,
  );
}

function readWind(row: Row<Column>, scale: number) {
  const [east, north] = [between(row, 'east', -400, 400), between(row, 'north', -400, 400)];
  if (east !== null && north !== null) return { east: east * scale, north: north * scale };
  const [speed, from] = [between(row, 'speed', 0, 400), between(row, 'from', 0, 360)];
  if (speed === null || from === null) return { east: null, north: null };
  const kn = speed * scale;
  return { east: -kn * Math.sin(from * RADIANS), north: -kn * Math.cos(from * RADIANS) };
}

function sampleReader(table: Table<Column>) {
  if (table.has('speed') && !table.has('from') && !table.has('east')) {
    throw new OperatorError(`${table.name} has a wind speed but no "wind direction" column.`);
  }
  const windScale = knotsPerUnit(table);
  const waveScale = /(ft|feet)\W*$/i.test(table.heading('waves') ?? '') ? METRES_PER_FOOT : 1;
  return (row: Row<Column>): Sample => {
    const waves = between(row, 'waves', 0, 120);
    return {
      ...positionIn(row),
      time: row.time('time'),
      waves: waves && waves * waveScale,
      ...readWind(row, windScale),
    };
  };
}

/** The even spacing of coordinates on a circle, starting after their widest gap. */
function axisOf(coordinates: number[], name: string) {
  const round = (degrees: number) => ((degrees % 360) + 360) % 360;
  const sorted = [...new Set(coordinates.map(round))].sort((a, b) => a - b);
  const gaps = sorted.map((value, i) => round(value - (sorted.at(i - 1) ?? 0)));
  const widest = gaps.reduce((a, b) => Math.max(a, b));
  const count = Math.round((360 - widest) / gaps.reduce((a, b) => Math.min(a, b))) + 1;
  const first = sorted[gaps.indexOf(widest)];
  const step = (360 - widest) / (count - 1);
  const placeOf = (degrees: number) => round(round(degrees) - first) / step;
  if (sorted.length < 2 || sorted.some(at => Math.abs(((placeOf(at) + 0.5) % 1) - 0.5) > 0.1)) {
    throw new OperatorError(`${name} is not an evenly spaced grid of at least 2 by 2 points.`);
  }
  return { first, step, count, indexOf: (degrees: number) => Math.round(placeOf(degrees)) };
}

function toForecasts(samples: Sample[], name: string): Forecast[] {
  const across = axisOf(
    samples.map(sample => sample.lon),
    name,
  );
  const up = axisOf(
    samples.map(sample => sample.lat + 90),
    name,
  );
  if (across.count * up.count > MAX_CELLS) {
    throw new OperatorError(`${name} makes a grid of more than ${formatNumber(MAX_CELLS)} points.`);
  }
  return QUANTITIES.filter(quantity => samples.some(sample => sample[quantity] !== null)).map(
    quantity => {
      const field: Field = {
        west: across.first,
        lonStep: across.step,
        columns: across.count,
        south: up.first - 90,
        latStep: up.step,
        rows: up.count,
        values: Array<null>(across.count * up.count).fill(null),
      };
      for (const { lat, lon, [quantity]: value } of samples) {
        field.values[up.indexOf(lat + 90) * across.count + across.indexOf(lon)] = value;
      }
      return { quantity, field, validAt: samples[0].time ?? undefined };
    },
  );
}

/** Reads a table with one row for each point of a grid, and for each time if there are several. */
export async function readCsvGrid(file: string, context: ImportContext, notes: string[]) {
  const forecasts: Forecast[] = [];
  const spelling = spellingFrom(context.options);
  for await (const table of readTables(file, LAYOUT, { spelling, notes })) {
    const samples = await table.readAll(sampleReader(table), context.refusals);
    const current = nearestTo(context.now(), samples, sample => sample.time);
    const ofOneTime = samples.filter(sample => sample.time === current?.time);
    if (current) forecasts.push(...toForecasts(ofOneTime, table.name));
  }
  return forecasts;
}
