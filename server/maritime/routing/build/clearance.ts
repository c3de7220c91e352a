import * as chart from '../chart';
import type { Draft } from './paint';

const { CELL_SIDE, CLEARANCE_STEP_NM, COLUMNS, OFFING, OPEN, ROWS, TILE_PIXELS } = chart;

/** Farther from land than this, the exact distance helps nobody. */
const MOST_CLEARANCE_NM = 300;

/** Squares of `side` by `side` values, one for each cell that takes part. */
interface Grid {
  side: number;
  values: Uint8Array | Uint16Array;
  /** The number of a cell's square, or a negative number. */
  squareOf(cell: number): number;
}

/**
 * Half of a chamfer distance transform: lowers each open value to its clearance, looking only at
 * the values already passed. `way` is 1 from the south-west corner and -1 from the north-east.
 */
function sweep({ side, values, squareOf }: Grid, way: 1 | -1) {
  const inOrder = (count: number, of: number) => (way === 1 ? count : of - 1 - count);
  const pixelsAcross = CELL_SIDE / side;
  const tall = (pixelsAcross * chart.PIXEL_HEIGHT_NM) / CLEARANCE_STEP_NM;
  let line = new Float32Array(COLUMNS * side + 2).fill(Infinity);
  let lastLine = line.slice();
  for (let lines = 0; lines < ROWS * side; lines++) {
    const y = inOrder(lines, ROWS * side);
    const wide = (pixelsAcross * chart.pixelWidthNm(y * pixelsAcross)) / CLEARANCE_STEP_NM;
    const diagonal = Math.hypot(wide, tall);
    [line, lastLine] = [lastLine.fill(Infinity), line];
    for (let columns = 0; columns < COLUMNS; columns++) {
      const square = squareOf(Math.floor(y / side) * COLUMNS + inOrder(columns, COLUMNS));
      for (let step = 0; square >= 0 && step < side; step++) {
        const at = (square * side + (y % side)) * side + inOrder(step, side);
        const x = columns * side + step + 1;
        const straight = Math.min(line[x - 1] + wide, lastLine[x] + tall);
        const slanting = Math.min(lastLine[x - 1], lastLine[x + 1]) + diagonal;
        line[x] = values[at] < OPEN ? 0 : Math.min(straight, slanting, values[at] - OPEN + 0.5);
        values[at] = Math.min(values[at], OPEN + line[x]);
      }
    }
  }
}

function measure(grid: Grid) {
  sweep(grid, 1);
  sweep(grid, -1);
}

/** Gives tiles to the open cells beside a coast, since the offing reaches into them. */
function tileTheOffing({ cells, tiles }: Draft) {
  const painted = cells.slice();
  for (let cell = 0; cell < cells.length; cell++) {
    if (painted[cell] === ~OFFING) continue;
    for (let middle = cell - COLUMNS; middle <= cell + COLUMNS; middle += COLUMNS) {
      for (let beside = Math.max(0, middle - 1); beside <= middle + 1; beside++) {
        if (cells[beside] !== ~OFFING) continue;
        cells[beside] = tiles.push(new Uint8Array(TILE_PIXELS).fill(OFFING)) - 1;
      }
    }
  }
}

function measureOpenSea(cells: Int32Array) {
  // The sweeps cannot see across 180°, so both edges of the chart count as coast.
  const atEdge = (cell: number) => (cell + 1) % COLUMNS < 2;
  const farOut = OPEN + MOST_CLEARANCE_NM / CLEARANCE_STEP_NM;
  const values = new Uint16Array(cells.length).map((_, cell) =>
    cells[cell] === ~OFFING && !atEdge(cell) ? farOut : 0,
  );
  measure({ side: 1, values, squareOf: cell => cell });
  values.forEach((value, cell) => {
    if (value > OFFING) cells[cell] = ~value;
  });
}

/** Finishes the chart: each open pixel or cell learns how far it is from danger. */
export function measureClearance(draft: Draft): chart.Chart {
  tileTheOffing(draft);
  const { cells } = draft;
  const values = new Uint8Array(draft.tiles.length * TILE_PIXELS);
  draft.tiles.forEach((tile, at) => values.set(tile, at * TILE_PIXELS));
  measure({ side: CELL_SIDE, values, squareOf: cell => cells[cell] });
  measureOpenSea(cells);
  const tiles = new Uint8Array(values.length / 2);
  for (let at = 0; at < tiles.length; at++) tiles[at] = values[2 * at] | (values[2 * at + 1] << 4);
  return { cells, tiles };
}
