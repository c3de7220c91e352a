import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { travel } from '../../../../domain/geo';
import { MINUTE } from '../../../../domain/time';
import { stepCall } from '../../../../server/maritime/calls/step';
import { box } from '../../../support/geoJson';
import { openDirectory, QUAY, ROADS } from '../ports/places';

const BISCAY = { lat: 45, lon: -8 };
const OFFSHORE = { lat: 52.6, lon: 3.2 };
const imported = (kind, ...sides) => ({
  locode: 'NLRTM',
  kind,
  source: 'imported',
  name: null,
  geometry: { type: 'MultiPolygon', coordinates: [box(...sides).geometry.coordinates] },
});
const watersWith = async (...areas) => (await openDirectory(areas)).areas();

let approximate;
test.beforeAll(async () => (approximate = await watersWith()));

/** Follows one ship. Her state goes through JSON after every report, as it would in a restart. */
function ship(waters = approximate) {
  const calls = new Map();
  let from = null;
  const self = {
    waters,
    state: null,
    facts: [],
    report(minute, place, sogKn, navStatus = 0) {
      const to = { ...place, at: minute * MINUTE, sogKn, navStatus };
      const change = stepCall(self.state, from, to, self.waters);
      from = to;
      if (!change) return self;
      self.state = JSON.parse(JSON.stringify(change.state));
      self.facts.push(...change.facts);
      change.calls.forEach(call => calls.set(call.arrival.at, call));
      return self;
    },
    lie: (minute, place, navStatus) =>
      self.report(minute, place, 0.2, navStatus).report(minute + 3, place, 0.1, navStatus),
    kinds: () => self.facts.map(fact => fact.kind),
    rows: () => [...calls.values()],
    calls: () =>
      self
        .rows()
        .map(call => [
          call.area,
          call.arrival.at / MINUTE,
          call.departure && call.departure.at / MINUTE,
        ]),
  };
  return self;
}

test('a call opens on the second slow report, and dates from the first', () => {
  const her = ship().report(0, ROADS, 12).report(50, QUAY, 0.5);
  expect(her.calls()).toEqual([]);
  her.report(53, QUAY, 0.5).report(56, QUAY, 0.5);
  expect(her.calls()).toEqual([['berth', 50, null]]);
  expect(her.kinds()).toEqual(['visitBegan', 'callOpened']);
  expect(her.facts[0]).toMatchObject({ locode: 'NLRTM', firstSeenInPort: false, notBefore: null });
});

test('a ship that only slows once, or stops at sea, makes no call', () => {
  expect(ship().report(0, QUAY, 0.5).report(3, QUAY, 1).report(6, QUAY, 0.9).calls()).toEqual([]);
  expect(ship().lie(0, BISCAY, 1).lie(6, BISCAY, 1).calls()).toEqual([]);
});

test('anchorage, then berth, is one visit', () => {
  const her = ship()
    .lie(0, ROADS, 1)
    .lie(50, ROADS, 1)
    .report(60, travel(ROADS, 90, 1), 6);
  her
    .report(80, travel(ROADS, 90, 5), 10)
    .lie(130, QUAY, 5)
    .report(140, travel(QUAY, 300, 2), 9);
  expect(her.state).toMatchObject({ locode: 'NLRTM', area: null });
  her.report(199, OFFSHORE, 14);
  expect(her.calls()).toEqual([
    ['anchorage', 0, 60],
    ['berth', 130, 140],
  ]);
  expect(her.kinds().join(' ')).toBe(
    'visitBegan callOpened callClosed callOpened callClosed visitEnded',
  );
  expect(new Set(her.facts.map(fact => fact.visitAt))).toEqual(new Set([0]));
  expect(her.facts[0].firstSeenInPort).toBe(true);
  expect(her.state).toMatchObject({
    locode: null,
    lastLocode: 'NLRTM',
    lastDepartedAt: 140 * MINUTE,
  });
});

test('status and distance from shore tell berth from anchorage', () => {
  const areaOf = (place, navStatus) => ship().lie(0, place, navStatus).state.area;
  expect([0, 1, 5].map(status => areaOf(QUAY, status))).toEqual(['berth', 'anchorage', 'berth']);
  expect([0, 1, 5].map(status => areaOf(ROADS, status))).toEqual(Array(3).fill('anchorage'));
});

test('a status put right soon after arrival corrects the call instead of adding one', () => {
  expect(ship().lie(0, QUAY, 1).lie(10, QUAY, 5).calls()).toEqual([['berth', 0, null]]);
});

test('a terminal counts for its parent port', () => {
  const { facts } = ship().lie(0, { lat: 1.265, lon: 103.69 }, 5);
  expect(facts[0]).toMatchObject({ locode: 'SGSIN', terminal: 'SGJUR', area: 'berth' });
});

test('an unknown speed neither opens nor closes a call (B13)', async () => {
  expect(
    ship().report(0, QUAY, null, 5).report(3, QUAY, null, 5).report(6, QUAY, 0).calls(),
  ).toEqual([]);
  const her = ship(await watersWith(imported('berth', 4.04, 51.94, 4.06, 51.9505))).lie(0, QUAY, 5);
  expect(her.report(6, { lat: 51.951, lon: 4.05 }, null).calls()).toEqual([['berth', 0, null]]);
});

test('a ship swinging over a boundary stays, until she is under way or 500 m clear (B28)', async () => {
  const waters = await watersWith(imported('anchorage', 4.04, 51.94, 4.06, 51.96));
  const swinging = () =>
    [51.9598, 51.9599, 51.9601, 51.9599, 51.9598, 51.9601].reduce(
      (her, lat, step) => her.report(3 * step, { lat, lon: 4.05 }, 0.3),
      ship(waters),
    );
  expect(swinging().kinds()).toEqual(['visitBegan', 'callOpened']);
  const left = [['anchorage', 0, 18]];
  expect(swinging().report(18, { lat: 51.9602, lon: 4.05 }, 1).calls()).toEqual(left);
  expect(swinging().report(18, { lat: 51.965, lon: 4.05 }, 0.3).calls()).toEqual(left);
});

test('silence closes nothing, and a departure after it is a range (B32)', () => {
  const her = ship().lie(0, QUAY, 5).report(5000, QUAY, 0, 5);
  expect(her.calls()).toEqual([['berth', 0, null]]);
  her.report(9000, BISCAY, 12);
  expect(her.rows()[0].departure).toEqual({ at: 9000 * MINUTE, notBefore: 5000 * MINUTE });
  expect(her.state).toMatchObject({ locode: null, lastLocode: 'NLRTM' });
});

test('one wild fix while manoeuvring ends nothing', () => {
  const her = ship().lie(0, QUAY, 5).report(4, QUAY, 1.2).report(5, OFFSHORE, 1.2).lie(6, QUAY, 5);
  expect(her.calls()).toEqual([['berth', 0, null]]);
});

test('imported areas beat the approximate ones, and a berth wins an overlap', async () => {
  const roads = imported('anchorage', 3.6, 51.9, 4.1, 52);
  const waters = await watersWith(roads, imported('berth', 4.04, 51.94, 4.06, 51.96));
  expect(ship(waters).lie(0, QUAY, 1).state.area).toBe('berth');
  expect(ship(waters).lie(0, { lat: 51.95, lon: 4.09 }, 5).state.area).toBe('anchorage');
  expect(ship(waters).lie(0, { lat: 51.89, lon: 4.27 }, 5).calls()).toEqual([]);
});

test('the passage between separate imported areas stays within the visit', async () => {
  const roads = imported('anchorage', 3.65, 51.9, 3.7, 51.95);
  const her = ship(await watersWith(roads, imported('berth', 4.04, 51.94, 4.06, 51.96)));
  her.lie(0, ROADS, 1).report(40, { lat: 52.02, lon: 3.9 }, 12).lie(90, QUAY, 5);
  expect(her.kinds()).toEqual(['visitBegan', 'callOpened', 'callClosed', 'callOpened']);
});

test('a change of areas announces nothing by itself', async () => {
  const her = ship().lie(0, OFFSHORE, 1);
  her.waters = await watersWith(imported('anchorage', 3.1, 52.5, 3.3, 52.7));
  expect(her.lie(6, OFFSHORE, 1).state).toMatchObject({ locode: 'NLRTM', area: 'anchorage' });
  her.waters = approximate;
  her.lie(12, OFFSHORE, 1).report(18, OFFSHORE, 1.1, 1);
  expect(her.kinds()).toEqual([]);
  expect(her.report(40, travel(OFFSHORE, 0, 4), 12).kinds()).toEqual(['callClosed', 'visitEnded']);
});

test('an area works across 180°', async () => {
  const waters = await watersWith({
    ...imported('anchorage', 179.9, -18.2, 180.1, -18),
    locode: 'FJSUV',
  });
  const her = ship(waters)
    .lie(0, { lat: -18.1, lon: 179.999 }, 1)
    .lie(9, { lat: -18.1, lon: -179.99 }, 1);
  expect(her.calls()).toEqual([['anchorage', 0, null]]);
  expect(ship(waters).lie(0, { lat: -18.1, lon: -179.95 }).state.locode).toBe('FJSUV');
});

test('whatever a ship reports, her calls never overlap and each visit ends before the next', () => {
  const report = fc.record({
    minutes: fc.constantFrom(1, 3, 50, 200, 4000),
    near: fc.constantFrom(QUAY, QUAY, ROADS, OFFSHORE, { lat: 52.465, lon: 4.59 }),
    offNm: fc.constantFrom(0, 0, 0.2, 0.6, 1.5),
    sogKn: fc.constantFrom(0, 0, 0.5, 1, 9, null),
    navStatus: fc.constantFrom(0, 1, 5),
    times: fc.integer({ min: 1, max: 3 }),
  });
  const holds = fc.property(fc.array(report, { minLength: 20, maxLength: 40 }), reports => {
    const her = ship();
    let minute = 0;
    for (const { minutes, near, offNm, sogKn, navStatus, times } of reports) {
      for (let time = 0; time < times; time++)
        her.report((minute += minutes), travel(near, 280, offNm), sogKn, navStatus);
    }
    const moments = her.calls().flatMap(([, arrived, departed]) => [arrived, departed ?? Infinity]);
    expect(moments).toEqual(moments.toSorted((a, b) => a - b));
    const visit = '(visitBegan (callOpened )+(callClosed (callOpened )+)*';
    expect(
      her
        .kinds()
        .map(kind => `${kind} `)
        .join(''),
    ).toMatch(new RegExp(`^${visit}callClosed visitEnded )*${visit}(callClosed )?)?$`));
  });
  fc.assert(holds, { seed: 5, numRuns: 300 });
});
