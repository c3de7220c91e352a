import { formatTimeAt } from '../../../../domain/format';
import { type LatLon, RADIANS } from '../../../../domain/geo';
import type { Shade } from '../../../../domain/layers/kinds';

/** Values on a regular grid, row by row from the south-west corner. */
export interface Field {
  west: number;
  south: number;
  lonStep: number;
  latStep: number;
  columns: number;
  rows: number;
  values: (number | null)[];
}

export interface WeatherGrid {
  /** The times that the two forecasts are for. */
  windAt: string | null;
  wavesAt: string | null;
  /** Towards the east and the north, in knots. */
  wind?: { east: Field; north: Field };
  /** Significant height in metres. */
  waves?: Field;
}

/** The lowest speed of each force from 1 to 12, in knots. */
const BEAUFORT = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];
const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const circlesTheWorld = ({ columns, lonStep }: Field): boolean =>
  Math.abs(columns * lonStep - 360) < lonStep / 2;

/** Interpolates between the four nearest values; null where most of their weight is missing. */
function sample(field: Field, { lat, lon }: LatLon): number | null {
  const { west, south, lonStep, latStep, columns, rows, values } = field;
  const x = ((lon - west + lonStep / 2 + 720) % 360) / lonStep - 0.5;
  const y = (lat - south) / latStep;
  let sum = 0;
  let weights = 0;
  for (const row of [Math.floor(y), Math.floor(y) + 1]) {
    for (const step of [Math.floor(x), Math.floor(x) + 1]) {
      const column = circlesTheWorld(field) ? (step + columns) % columns : step;
      const inside = row >= 0 && row < rows && column >= 0 && column < columns;
      const value = inside ? values[row * columns + column] : null;
      if (value === null) continue;
      const weight = (1 - Math.abs(x - step)) * (1 - Math.abs(y - row));
      sum += value * weight;
      weights += weight;
    }
  }
  return weights >= 0.25 ? sum / weights : null;
}

export function windAt({ wind }: WeatherGrid, point: LatLon) {
  const east = wind ? sample(wind.east, point) : null;
  const north = wind ? sample(wind.north, point) : null;
  if (east === null || north === null) return null;
  const kn = Math.round(Math.hypot(east, north));
  const shade: Shade<'weather'> = kn >= 34 ? 'gale' : kn >= 22 ? 'strong' : 'breeze';
  return { kn, shade, fromDeg: Math.round(Math.atan2(east, north) / RADIANS + 180) % 360 };
}

function describeWind({ kn, fromDeg }: { kn: number; fromDeg: number }): string {
  if (kn === 0) return 'Wind calm.';
  const force = BEAUFORT.filter(lowest => kn >= lowest).length;
  const point = COMPASS[Math.round(fromDeg / 22.5) % 16];
  return `Wind ${kn} kn from ${point} (${String(fromDeg).padStart(3, '0')}°), force ${force}.`;
}

/** Null outside the grid. */
export function describeWeather(grid: WeatherGrid, point: LatLon, now: number): string | null {
  const wind = windAt(grid, point);
  const waves = grid.waves ? sample(grid.waves, point) : null;
  if (wind === null && waves === null) return null;
  const times = new Set(
    [grid.windAt, grid.wavesAt].flatMap(at => (at ? formatTimeAt(at, 0, now) : [])),
  );
  return [
    wind ? describeWind(wind) : 'Wind unknown.',
    waves === null ? 'Wave height unknown.' : `Significant wave height ${waves.toFixed(1)} m.`,
    ...(times.size > 0 ? [`Valid for ${[...times].join(', and the waves for ')}.`] : []),
  ].join('\n');
}
