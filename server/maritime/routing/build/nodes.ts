import { EARTH_RADIUS_NM } from '../../../../domain/geo';
import * as pixels from '../chart';
import { SCALES } from '../graph';
import { arcNm, type Point, pointAt } from '../sphere';

const { CELL_SIDE, CLEARANCE_STEP_NM, COLUMNS, OFFING, OPEN, PIXEL_HEIGHT_NM, readPixel } = pixels;
type Chart = pixels.Chart;

export interface PlacedNode {
  point: Point;
  scale: number;
}

const [INSHORE, COASTAL, OCEAN] = SCALES;
const COMPASS = Array.from({ length: 8 }, (_, point) => ({
  east: Math.sin((point * Math.PI) / 4),
  north: Math.cos((point * Math.PI) / 4),
}));

/** How far to look for deeper water when telling mid-channel from the side of a bay. */
const LOOK_NM = 1.5;
const COASTAL_BELT_NM = { from: 12, to: 90 };

/** Nobody threads the narrows of the icebound coasts, which would hold a third of all nodes. */
const isIcebound = ({ lat, lon }: Point) => lat < -60 || lat > (lon > -30 && lon < 60 ? 72 : 67);

/** Folds the values at eight points of the compass around a pixel. */
function around(chart: Chart, x: number, y: number, miles: number, fold: typeof Math.max): number {
  const wide = miles / pixels.pixelWidthNm(y);
  const tall = miles / PIXEL_HEIGHT_NM;
  let result = 0;
  for (const { east, north } of COMPASS) {
    const value = readPixel(chart, Math.round(x + east * wide), Math.round(y + north * tall));
    result = fold(result, value);
  }
  return result;
}

const isMidChannel = (chart: Chart, x: number, y: number, value: number) =>
  (around(chart, x, y, LOOK_NM, Math.max) - value) * CLEARANCE_STEP_NM < LOOK_NM / 2;

/** The edge of the offing along every coast, and the middle of each channel too narrow to have one. */
function surveyCoasts(chart: Chart) {
  const offing: Point[] = [];
  const channels: Point[] = [];
  chart.cells.forEach((tile, cell) => {
    if (tile < 0) return;
    const left = (cell % COLUMNS) * CELL_SIDE;
    const bottom = Math.floor(cell / COLUMNS) * CELL_SIDE;
    for (let y = bottom; y < bottom + CELL_SIDE; y++) {
      for (let x = left + (y % 2); x < left + CELL_SIDE; x += 2) {
        const value = readPixel(chart, x, y);
        if (value < OPEN || value === OFFING || (value > OPEN + 1 && y % 2)) continue;
        if (value === OFFING - 1) offing.push(pointAt(pixels.centreOf(x, y)));
        else if (isMidChannel(chart, x, y, value)) channels.push(pointAt(pixels.centreOf(x, y)));
      }
    }
  });
  return { offing, channels };
}

const bestFirst = (points: Point[], score: (point: Point) => number): Point[] =>
  points
    .map(point => ({ point, score: score(point) }))
    .sort((a, b) => b.score - a.score)
    .map(({ point }) => point);

const add = (a: number, b: number) => a + b;

/** Routes turn at headlands, which are the places with the most sea room around them. */
const headlandsFirst = (chart: Chart, points: Point[], miles: number) =>
  bestFirst(points, ({ lat, lon }) => around(chart, pixels.xOf(lon), pixels.yOf(lat), miles, add));

/** Keeps each point in turn unless one already kept is within its spacing. */
function thin(points: Point[], mostNm: number, spacingOf = (_: Point) => mostNm): Point[] {
  const cubes = new Map<number, Point[]>();
  const perRadius = EARTH_RADIUS_NM / mostNm;
  const side = 2 * Math.ceil(perRadius) + 3;
  const steps = [-1, 0, 1];
  const touching = steps.flatMap(x =>
    steps.flatMap(y => steps.map(z => (x * side + y) * side + z)),
  );
  touching.sort((a, b) => Math.abs(a) - Math.abs(b));
  const slot = (axis: number) => Math.floor(axis * perRadius);
  return points.filter(point => {
    const cube = (slot(point.x) * side + slot(point.y)) * side + slot(point.z);
    const spacing = Math.min(mostNm, spacingOf(point));
    for (const offset of touching) {
      if (cubes.get(cube + offset)?.some(kept => arcNm(kept, point) < spacing)) return false;
    }
    cubes.set(cube, [...(cubes.get(cube) ?? []), point]);
    return true;
  });
}

function lattice(chart: Chart, stepDeg: number, leastNm: number, mostNm = Infinity): Point[] {
  const points: Point[] = [];
  for (let lat = -90; lat < 90; lat += stepDeg) {
    for (let lon = -180; lon < 180; lon += stepDeg) {
      const clearance = pixels.clearanceNm(chart, { lat, lon });
      if (clearance >= leastNm && clearance <= mostNm) points.push(pointAt({ lat, lon }));
    }
  }
  return points;
}

function placeInshore(chart: Chart): Point[] {
  const clearance = (point: Point) => pixels.clearanceNm(chart, point);
  const { offing, channels } = surveyCoasts(chart);
  const sailed = channels.filter(point => !isIcebound(point) || clearance(point) >= LOOK_NM);
  return thin(
    [...headlandsFirst(chart, offing, COASTAL.spacingNm), ...bestFirst(sailed, clearance)],
    INSHORE.spacingNm,
    point => 2.5 + 1.5 * clearance(point),
  );
}

/** Each scale picks its nodes from the one below, and fills the open sea from a lattice. */
export function placeNodes(chart: Chart): PlacedNode[] {
  const widen = (below: Point[], { spacingNm }: typeof OCEAN, filling: Point[]) =>
    thin([...headlandsFirst(chart, below, spacingNm), ...filling], spacingNm);
  const inshore = placeInshore(chart);
  const belt = lattice(chart, 0.25, COASTAL_BELT_NM.from, COASTAL_BELT_NM.to);
  const coastal = widen(
    inshore,
    COASTAL,
    belt.filter(point => !isIcebound(point)),
  );
  const headlands = coastal.filter(point => pixels.readChart(chart, point) === OFFING - 1);
  const ocean = widen(headlands, OCEAN, lattice(chart, 0.5, COASTAL_BELT_NM.from));

  const scales = new Map<Point, number>();
  [inshore, coastal, ocean].forEach((points, scale) => {
    for (const point of points) scales.set(point, scale);
  });
  return Array.from(scales, ([point, scale]) => ({ point, scale }));
}
