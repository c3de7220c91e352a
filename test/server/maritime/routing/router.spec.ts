import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { createLandGauge } from '../../../../bench/support/overLand';
import { distanceNm } from '../../../../domain/geo';
import { cacheDirOf, loadEnvironment } from '../../../../server/core/settings';
import { builtIn } from '../../../../server/maritime/ports/builtIn';
import { openRouter } from '../../../../server/maritime/routing/router';

const at = (lat, lon) => ({ lat, lon });
const ROTTERDAM = at(51.95, 4.05);
const SINGAPORE = at(1.2576, 103.85457);
const HELSINKI = at(60.15, 24.96);
const PIRAEUS = at(37.94056, 23.62904);
const NEW_YORK = at(40.68, -74.03);
const YOKOHAMA = at(35.45, 139.66);
const LADEN_VLCC = { loaM: 333, beamM: 60, draughtM: 22 };

let router;
test.beforeAll(async () => {
  router = await openRouter(cacheDirOf(loadEnvironment()), console);
});

test('passages are named in the order sailed, and alternatives differ by one', () => {
  const { routes } = router.alternatives(ROTTERDAM, SINGAPORE);
  expect(routes[0].via).toEqual(['dover', 'gibraltar', 'suez', 'bab-el-mandeb', 'malacca']);
  expect(routes[0].distanceNm).toBeGreaterThan(8150);
  expect(routes[0].distanceNm).toBeLessThan(8450);
  expect(routes[2].via).toContain('cape-of-good-hope');
  expect(router.alternatives(ROTTERDAM, HELSINKI).routes.map(route => route.via)).toEqual([
    ['kiel'],
    ['skagen', 'sound'],
    ['skagen', 'great-belt'],
  ]);
  expect(router.alternatives(ROTTERDAM, at(51.95, 1.32)).routes).toHaveLength(1);
});

test('each passage with a way round can be avoided', () => {
  for (const [passage, from, to] of [
    ['suez', PIRAEUS, SINGAPORE],
    ['panama', NEW_YORK, YOKOHAMA],
    ['dover', ROTTERDAM, PIRAEUS],
    ['malacca', SINGAPORE, at(6.95, 79.84)],
    ['sunda', at(-6.08, 106.88), at(-12, 97)],
    ['lombok', at(-14, 115), at(-5, 117)],
    ['torres', at(-12.47, 130.84), at(-9.48, 147.14)],
    ['magellan', at(-45, -65), at(-45, -77)],
    ['cape-horn', at(-56, -60), at(-56, -75)],
    ['cape-of-good-hope', at(-33.9, 18.44), at(-29.87, 31.04)],
  ]) {
    const through = router.route(from, to);
    const round = router.route(from, to, { avoid: [passage] });
    expect(through.via).toContain(passage);
    expect(round.via).not.toContain(passage);
    expect(round.distanceNm, passage).toBeGreaterThan(through.distanceNm);
  }
});

test('nothing slips round a closed entrance (B36, B37)', () => {
  for (const [inside, ...avoid] of [
    [PIRAEUS, 'suez', 'gibraltar', 'bab-el-mandeb'],
    [HELSINKI, 'kiel', 'sound', 'great-belt', 'little-belt'],
    [HELSINKI, 'kiel', 'skagen'],
    [at(26.65, 50.17), 'hormuz'],
    [at(46.49, 30.75), 'bosporus'],
    [at(43.63, -79.36), 'st-lawrence'],
    [at(40.35, 49.9), 'volga-don'],
  ]) {
    expect(router.route(SINGAPORE, inside)).not.toBeNull();
    expect(() => router.alternatives(SINGAPORE, inside, { avoid })).toThrow(
      'No route with these restrictions',
    );
  }
  const toJeddah = router.route(SINGAPORE, at(21.47, 39.15), { avoid: ['bab-el-mandeb'] });
  expect(toJeddah.via.slice(-3)).toEqual(['cape-of-good-hope', 'gibraltar', 'suez']);
  expect(toJeddah.distanceNm).toBeGreaterThan(12_200);
});

test('the Arctic and Corinth are closed unless allowed', () => {
  for (const [passage, from, to] of [
    ['northern-sea-route', ROTTERDAM, YOKOHAMA],
    ['northwest-passage', at(64.17, -51.73), YOKOHAMA],
    ['corinth', at(38.25, 21.72), PIRAEUS],
  ]) {
    expect(router.alternatives(from, to).routes.flatMap(route => route.via)).not.toContain(passage);
    expect(router.route(from, to, { allow: [passage] }).via).toContain(passage);
  }
});

test('a passage that the ship does not fit is left out, with the reason (B40)', () => {
  const { routes, leftOut } = router.alternatives(at(28.8, -90), at(35.45, 129.4), {
    ship: LADEN_VLCC,
  });
  const offered = routes.flatMap(route => route.via);
  expect(offered).toContain('cape-of-good-hope');
  for (const passage of ['panama', 'suez', 'malacca']) expect(offered).not.toContain(passage);
  expect(leftOut).toContainEqual({
    passage: 'panama',
    reason: expect.stringContaining('beam of 60 m'),
  });
  expect(leftOut).toContainEqual({
    passage: 'suez',
    reason: expect.stringContaining('draught of 22 m'),
  });
  expect(
    router.route(ROTTERDAM, SINGAPORE, { ship: { ...LADEN_VLCC, draughtM: 11 } }).via,
  ).toContain('suez');
  expect(() => router.alternatives(ROTTERDAM, HELSINKI, { ship: LADEN_VLCC })).toThrow(
    /Great Belt: Her draught/,
  );
});

test('a start ashore stays on its own side of an isthmus', () => {
  for (const [name, one, other, leastNm] of [
    ['Panama', at(9.355, -79.89), at(8.96, -79.55), 9000],
    ['Suez', at(31.25, 32.29), at(29.97, 32.54), 9000],
    ['Corinth', at(37.94, 22.94), at(37.915, 23.02), 250],
    ['Auckland', at(-36.845, 174.78), at(-36.93, 174.785), 350],
    ['Kra', at(10.45, 99.24), at(9.95, 98.6), 1000],
    ['Chignecto', at(45.85, -64.33), at(46.02, -64.08), 450],
  ]) {
    expect(
      router.route(one, other, { avoid: ['panama', 'suez'] }).distanceNm,
      name,
    ).toBeGreaterThan(leastNm);
  }
});

test('a shift within a harbour does not put to sea', () => {
  const [from, to] = [at(-33.855, 151.2), at(-33.86, 151.23)];
  expect(router.route(from, to).distanceNm).toBeLessThan(1.5 * distanceNm(from, to));
});

test('each thing that makes a route impossible has its own refusal', () => {
  for (const inland of [at(48.86, 2.35), at(23, 12), at(90, 0), at(-90, 180)]) {
    expect(() => router.alternatives(inland, ROTTERDAM)).toThrow(/^The start is inland/);
    expect(() => router.alternatives(ROTTERDAM, inland)).toThrow(/^The destination is inland/);
    expect(router.fieldTo(ROTTERDAM).distanceFrom(inland)).toBeNull();
  }
  expect(() => router.alternatives(ROTTERDAM, ROTTERDAM)).toThrow(/same place/);
});

test('every built-in port can be reached', () => {
  const field = router.fieldTo(SINGAPORE);
  expect(builtIn().ports.filter(port => field.distanceFrom(port) === null)).toEqual([]);
});

test('a route joins its ends, is as long as its line and stays at sea (B34)', () => {
  const milesOverLand = createLandGauge();
  const hub = fc.constantFrom(...builtIn().ports.filter(port => port.rank === 1));
  const pacific = fc.record({
    lat: fc.integer({ min: 32, max: 48 }),
    lon: fc.constantFrom(170, 179.99, 180, -180, -179.99, -150),
  });
  const isSound = fc.property(fc.oneof(hub, pacific), hub, (from, to) => {
    const { points, distanceNm: miles } = router.route(from, to);
    const legs = points.slice(1).map((point, leg) => distanceNm(points[leg], point));
    expect([points[0], points.at(-1)]).toEqual([at(from.lat, from.lon), at(to.lat, to.lon)]);
    expect(legs.reduce((sum, leg) => sum + leg)).toBeCloseTo(miles, 1);
    expect(miles).toBeGreaterThanOrEqual(distanceNm(from, to) - 0.01);
    expect(milesOverLand(points, miles)).toBeLessThan(1);
  });
  const shanghaiToHakata = [at(31.254191, 121.545763), at(33.628909, 130.392684)];
  fc.assert(isSound, { seed: 4, numRuns: 80, examples: [shanghaiToHakata] });
});

function compareFieldWithRoutes() {
  const field = router.fieldTo(ROTTERDAM);
  const origins = [SINGAPORE, NEW_YORK, at(10, -100), at(-40, 179.9), at(58, 20), at(45, -9)];
  return [{}, { loaM: 250, beamM: 44, draughtM: 14 }, LADEN_VLCC].flatMap(ship =>
    origins.map(origin => ({
      route: router.route(origin, ROTTERDAM, { ship }),
      way: field.wayFrom(origin, ship),
    })),
  );
}

test('a distance field uses the same passages as single routes, for ships of any size', () => {
  for (const { route, way } of compareFieldWithRoutes()) {
    expect(way?.via.toSorted()).toEqual(route?.via.toSorted());
  }
});

test('a distance field is within 2% of single routes at the median, and 5% at worst', () => {
  const errors = compareFieldWithRoutes()
    .filter(({ route }) => route)
    .map(({ route, way }) => Math.abs(way.distanceNm / route.distanceNm - 1))
    .sort((a, b) => a - b);
  expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.02);
  expect(errors.at(-1)).toBeLessThan(0.05);
});

test("avoiding a passage changes a distance field's initial course", () => {
  expect(router.fieldTo(ROTTERDAM).wayFrom(at(15, 60)).courseDeg).toBeGreaterThan(240);
  expect(router.fieldTo(ROTTERDAM, ['suez']).wayFrom(at(15, 60)).courseDeg).toBeLessThan(230);
});
