import { expect, test } from '@playwright/test';
import { seededRandom } from '../../../dev/random';
import { vesselMarker } from '../../../domain/map/vesselMarkers';
import { coverOf } from '../../../domain/map/viewport';
import { DAY, SECOND } from '../../../domain/time';
import { JsonWriter } from '../../../server/core/jsonWriter';
import { FleetSnapshot, MAX_MARKERS } from '../../../server/maritime/markers/fleetSnapshot';

const WORLD = coverOf({ bbox: [-180, -85, 180, 85], zoom: 2 });
const NAMES = [null, 'NORD STAR', 'Ærø "II" \\ 船'];

const createFix = (random, overrides = {}) => ({
  at: 0,
  lat: random.between(-60, 60),
  lon: random.between(-180, 180),
  sogKn: random.pick([null, 0, 12.3]),
  cogDeg: random.pick([null, 359.9, 7.5]),
  headingDeg: random.pick([null, 0, 270]),
  ...overrides,
});

function createVessels(count, firstKey = 0) {
  const random = seededRandom(3);
  return Array.from({ length: count }, (_, index) => ({
    key: firstKey + index,
    id: `v${firstKey + index}`,
    particulars: {
      name: random.pick(NAMES),
      segment: random.pick(['Tanker', 'Fishing', null]),
      loaM: 200,
    },
    fix: createFix(random),
  }));
}

function createSnapshot(vessels, slotsInUse = [...vessels.keys()]) {
  const snapshot = new FleetSnapshot({ vessels, slotsInUse });
  snapshot.updateIfExpired(0);
  return snapshot;
}

const getThinnedMarkers = (snapshot, cover = WORLD) =>
  JSON.parse(`[${Buffer.concat(snapshot.getThinnedMarkers(cover))}]`);

function getMarkersJson(snapshot, vessels, cover = WORLD) {
  const writer = new JsonWriter(1);
  snapshot.writeMarkers(writer, [...vessels.keys()], cover);
  return `[${writer.getBytes()}]`;
}

const getExpectedJson = (vessels, { isClose = false, stale = false } = {}) =>
  JSON.stringify(
    vessels.map(({ id, particulars, fix }) =>
      vesselMarker({ id, ...particulars, stale }, fix, isClose),
    ),
  );

test('overview markers equal JSON.stringify, on a cache miss and on a hit', () => {
  const vessels = createVessels(500, 2 ** 31 - 500);
  const snapshot = createSnapshot(vessels);
  expect(getMarkersJson(snapshot, vessels)).toBe(getExpectedJson(vessels));
  expect(getMarkersJson(snapshot, vessels)).toBe(getExpectedJson(vessels));
});

test('close markers equal JSON.stringify, with names escaped', () => {
  const vessels = createVessels(500);
  const closeCover = { level: 9, column: 0, row: 0, columns: 512, rows: 512 };
  expect(getMarkersJson(createSnapshot(vessels), vessels, closeCover)).toBe(
    getExpectedJson(vessels, { isClose: true }),
  );
});

test('an update replaces the cached markers of moved and reclassified vessels', () => {
  const vessels = createVessels(3);
  const snapshot = createSnapshot(vessels);
  getMarkersJson(snapshot, vessels);
  vessels[0].fix = createFix(seededRandom(4));
  vessels[1].particulars = { ...vessels[1].particulars, segment: 'Passenger' };
  snapshot.updateIfExpired(SECOND);
  expect(getMarkersJson(snapshot, vessels)).toBe(getExpectedJson(vessels));
});

test('a cached marker becomes stale without a new report', () => {
  const vessels = createVessels(3);
  const snapshot = createSnapshot(vessels);
  getMarkersJson(snapshot, vessels);
  snapshot.updateIfExpired(3 * DAY);
  expect(getMarkersJson(snapshot, vessels)).toBe(getExpectedJson(vessels, { stale: true }));
});

test('vessels without a position, or added since the update, have no marker', () => {
  const vessels = createVessels(2);
  const snapshot = createSnapshot(vessels);
  vessels[0].fix = null;
  snapshot.updateIfExpired(SECOND);
  vessels.push(...createVessels(1, 2));
  expect(getMarkersJson(snapshot, vessels)).toBe(getExpectedJson([vessels[1]]));
  expect(getThinnedMarkers(snapshot).map(([id]) => id)).toEqual(['v1']);
});

test('a large fleet is capped without losing an isolated vessel', () => {
  const vessels = createVessels(40_001);
  vessels[40_000].fix = createFix(seededRandom(4), { lat: 78 });
  const ids = getThinnedMarkers(createSnapshot(vessels)).map(([id]) => id);
  expect(ids.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(ids.length).toBeGreaterThan(0.99 * MAX_MARKERS);
  expect(ids).toContain('v40000');
});

test('thinning does not depend on the order of the fleet', () => {
  const vessels = createVessels(40_000);
  expect(getThinnedMarkers(createSnapshot(vessels.toReversed()))).toEqual(
    getThinnedMarkers(createSnapshot(vessels)),
  );
});
