import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { momentAt, stretchesOf, withTimes } from '../../../domain/map/replay';
import { coverOf, snapViewport, viewportSchema } from '../../../domain/map/viewport';
import {
  isPositionCovered,
  PointGrid,
  squaresOf,
} from '../../../server/maritime/markers/pointGrid';
import { boundsInView, cameraFromText, cameraShowing, isWithin } from '../../../src/map/camera';
import { boundsOf, lineShape, pointShape, unwrapped } from '../../../src/map/shapes';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map(n => n / 1e4);
const position = fc.record({ lat: between(-80, 80), lon: between(-180, 180) });
const size = fc.record({ width: between(320, 3840), height: between(400, 2160) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 200 });

test('whatever is on the screen is in the squares that the app asks the server for', () => {
  holds(position, between(0, 16), size, between(0, 1), between(0, 1), (at, zoom, screen, x, y) => {
    const bbox = boundsInView({ ...at, zoom }, screen);
    const asked = snapViewport({ bbox, zoom });
    const cover = coverOf(viewportSchema.parse({ bbox: asked.bbox.join(), zoom: `${asked.zoom}` }));
    expect(cover).toEqual(coverOf({ bbox, zoom }));

    const [west, south, east, north] = bbox;
    const inside = share => 0.001 + 0.998 * share;
    const lon = ((west + inside(x) * (east - west) + 180 + 3600) % 360) - 180;
    const ship = { lat: south + inside(y) * (north - south), lon };
    const grid = PointGrid.from([ship], () => 0);
    expect(isPositionCovered(ship, cover)).toBe(true);
    expect(squaresOf(cover).flatMap(square => grid.thin(square, 5))).toEqual([0]);
  });
});

test('ships on 180° and at the poles are in the world view', () => {
  const ships = [
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
    { lat: 0, lon: 179.99999 },
  ];
  const grid = PointGrid.from(ships, ship => ships.indexOf(ship));
  const squares = squaresOf(coverOf(viewportSchema.parse({})));
  expect(squares.flatMap(square => grid.thin(square, 5)).sort()).toEqual([0, 1, 2]);
});

test('a fitted camera shows every shape', () => {
  holds(fc.array(position, { minLength: 1, maxLength: 6 }), points => {
    const screen = { width: 1200, height: 800 };
    const camera = cameraShowing(boundsOf(points.map(at => pointShape(at))), screen, {
      bottom: 200,
    });
    for (const { lat, lon } of points) {
      expect(isWithin(boundsInView(camera, screen), [lon, lat])).toBe(true);
    }
  });
});

test('a line crosses 180° the short way, and is framed there (B39)', () => {
  const line = lineShape([170, 179, -179, -160].map(lon => ({ lat: 40, lon })));
  expect(unwrapped(line.geometry).coordinates.map(([lon]) => lon)).toEqual([170, 179, 181, 200]);
  expect(boundsOf([line])).toEqual([170, 40, 200, 40]);
});

test('a mangled view in the address is ignored', () => {
  expect(cameraFromText('51.9,364,40')).toEqual({ lat: 51.9, lon: 4, zoom: 16 });
  for (const text of ['', '51.9,4', '91,4,5', 'a,b,c'])
    expect(cameraFromText(text)).toBeUndefined();
});

test('a replay follows the track across 180°, and only estimates within a gap (B32)', () => {
  const point = (ts, lon, gap = false) => ({ ts, lat: 10, lon, sogKn: 12, cogDeg: 90, gap });
  const track = withTimes([
    point('2027-01-07T12:00:00Z', 179.9),
    point('2027-01-07T13:00:00Z', -179.9),
    point('2027-01-10T13:00:00Z', -170, true),
    point('2027-01-10T14:00:00Z', -169.8),
  ]);
  const at = time => momentAt(track, Date.parse(time));

  expect(
    stretchesOf(track).map(({ gap, points }) => [gap, ...points.map(({ lon }) => lon)]),
  ).toEqual([
    [false, 179.9, -179.9],
    [true, -179.9, -170],
    [false, -170, -169.8],
  ]);
  expect(at('2027-01-07T12:45:00Z')).toMatchObject({
    lon: expect.closeTo(-179.95),
    unheardMs: null,
  });
  expect(at('2027-01-09T00:00:00Z')).toMatchObject({ sogKn: null, unheardMs: 72 * 3_600_000 });
  expect(at('2027-01-01T00:00:00Z').lon).toBe(179.9);
  expect(at('2027-02-01T00:00:00Z').lon).toBe(-169.8);
});
