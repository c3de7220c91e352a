import { expect, test } from '@playwright/test';
import { DAY, MINUTE } from '../../../../domain/time';
import { blankStaticReport } from '../../../../server/maritime/ais/reports';
import { FleetChanges } from '../../../../server/maritime/tracking/changes';
import { Pipeline } from '../../../../server/maritime/tracking/pipeline';
import { Roster } from '../../../../server/maritime/tracking/roster';

const START = Date.parse('2026-01-01');
const MONTH = (30 * DAY) / MINUTE;
const [NORWEGIAN, MARSHALLESE] = [257000001, 538000001];
const [ALPHA, BRAVO] = [9000003, 9000015];

/** Times are in minutes, and places in miles north of 40° N. */
function openPipeline() {
  const roster = new Roster();
  const [moves, kept, refused] = [[], [], []];
  const minuteOf = fix => (fix.at - START) / MINUTE;
  let key = 0;
  const pipeline = new Pipeline(
    new FleetChanges(roster, () => ++key),
    { add: (_, fix) => kept.push(minuteOf(fix)) },
    { onMove: (_vessel, _from, to) => moves.push(minuteOf(to)) },
    cause => refused.push(cause),
  );
  const at = (minute, miles, sogKn, more = {}) =>
    pipeline.take({
      kind: 'position',
      mmsi: NORWEGIAN,
      at: START + minute * MINUTE,
      lat: 40 + miles / 60,
      lon: -30,
      sogKn,
      cogDeg: 0,
      headingDeg: null,
      navStatus: 0,
      coarse: false,
      ...more,
    });
  const says = (minute, mmsi, imo, name, more = {}) =>
    pipeline.take({ ...blankStaticReport(mmsi, START + minute * MINUTE), imo, name, ...more });
  const saysTwice = (minute, mmsi, imo, name) =>
    [0, 1].forEach(() => says(minute, mmsi, imo, name));
  const fleet = () =>
    roster
      .all()
      .map(({ imo, mmsi, name }) => [imo, mmsi, name])
      .sort();
  return { roster, moves, kept, refused, at, says, saysTwice, fleet };
}

test.describe('cleaning', () => {
  test('a duplicate has the same time and position, and a late report only fills the track', () => {
    const { at, moves, kept, refused } = openPipeline();
    [
      [10, 0],
      [10, 0],
      [10, 0.01],
      [10, 0],
      [10.25, 0.01],
      [5, 0],
    ].forEach(([minute, miles]) => at(minute, miles, 0));
    expect(moves).toEqual([10, 10, 10.25]);
    expect(refused).toEqual(['duplicate', 'duplicate']);
    expect(kept).toContain(5);
  });

  test('a coarse position waits ten minutes after a precise one', () => {
    const { at, moves } = openPipeline();
    at(0, 0, 12);
    for (const minute of [9, 11, 12]) at(minute, minute / 5, 12, { coarse: true });
    expect(moves).toEqual([0, 11, 12]);
  });

  const CASES = {
    'one fix far away is dropped': [
      [
        [0, 12],
        [500, 12],
        [0.4, 12],
      ],
      [0, 2],
    ],
    'two bad fixes that disagree are dropped': [
      [
        [0, 12],
        [500, 12],
        [900, 12],
        [0.6, 12],
      ],
      [0, 3],
    ],
    'a bad first fix does not freeze her': [
      [
        [500, 12],
        [0, 12],
        [0.2, 12],
      ],
      [0, 1, 2],
    ],
    'a moored ship that hops and returns never moved': [
      [
        [0, 0],
        [0.5, 0],
        [0, 0],
      ],
      [0, 2],
    ],
    'a hop that is borne out counts': [
      [
        [0, 0],
        [3, 0],
        [3, 0],
      ],
      [0, 1, 2],
    ],
    'leaving a berth at a possible speed is no hop': [
      [
        [0, 0],
        [0.3, 9],
      ],
      [0, 1],
    ],
    'a ship under way may be up to 20 miles off': [
      [
        [0, 12],
        [19, 12],
      ],
      [0, 1],
    ],
    'a speed stuck at zero does not freeze her': [
      [
        [0, 0],
        [0.4, 0],
        [0.8, 0],
        [1.2, 0],
      ],
      [0, 1, 2],
    ],
  };
  for (const [title, [reports, believed]] of Object.entries(CASES)) {
    test(title, () => {
      const { at, moves } = openPipeline();
      reports.forEach(([miles, sogKn], minute) => at(minute, miles, sogKn));
      expect(moves).toEqual(believed);
    });
  }

  test('a jump heard by two receivers does not bear itself out', () => {
    const { at, moves } = openPipeline();
    at(0, 0, 12);
    at(1, 500, 12);
    at(1, 500, 12);
    expect(moves).toEqual([0]);
  });

  test('history is thinned, and keeps both sides of a turn, a stop, a start and a silence', () => {
    const { at, kept } = openPipeline();
    for (let minute = 0; minute <= 5; minute += 0.25) at(minute, minute / 5, 12);
    at(5.25, 1.05, 12, { cogDeg: 30 });
    for (let minute = 6; minute <= 20; minute++) at(minute, 1.1, 0);
    for (const minute of [21, 21.25, 21.5, 300]) at(minute, 1.1 + (minute - 21) / 5, 12);
    expect(kept).toEqual([0, 2, 4, 5, 5.25, 6, 16, 20, 21, 21.5, 300]);
  });
});

test.describe('identity', () => {
  test('the first static report is believed, and a change takes two that match', () => {
    const { says, saysTwice, fleet, roster } = openPipeline();
    says(0, NORWEGIAN, ALPHA, 'ALPHA');
    says(6, NORWEGIAN, ALPHA, 'ALPHQ');
    says(12, NORWEGIAN, BRAVO, 'BRAVO', { loaM: 99 });
    says(18, NORWEGIAN, ALPHA, 'ALPHA');
    says(24, NORWEGIAN, BRAVO, 'BRAVO');
    expect(fleet()).toEqual([[ALPHA, NORWEGIAN, 'ALPHA']]);
    saysTwice(30, NORWEGIAN, ALPHA, 'OMEGA');
    saysTwice(3, NORWEGIAN, ALPHA, 'ALPHA');
    expect(roster.byImo(ALPHA)).toMatchObject({
      name: 'OMEGA',
      formerNames: ['ALPHA'],
      loaM: null,
    });
  });

  test('placeholders and wrong check digits are no IMO', () => {
    const { saysTwice, roster } = openPipeline();
    [1234567, 1234567, 9000004].forEach((imo, index) => saysTwice(0, NORWEGIAN + index, imo, 'X'));
    expect(roster.all().map(vessel => vessel.imo)).toEqual([null, null, null]);
  });

  test('a hull keeps her id under a new MMSI, and her old one passes on with nothing (B22)', () => {
    const { at, saysTwice, fleet, roster } = openPipeline();
    saysTwice(0, NORWEGIAN, ALPHA, 'ALPHA');
    at(0, 0, 0);
    const { id } = roster.byImo(ALPHA);
    at(5 * MONTH, 300, 12, { mmsi: MARSHALLESE });
    const interimId = roster.byMmsi(MARSHALLESE).id;
    saysTwice(5 * MONTH, MARSHALLESE, ALPHA, 'ALPHA II');
    saysTwice(8 * MONTH, NORWEGIAN, BRAVO, 'BRAVO');
    expect(fleet()).toEqual([
      [ALPHA, MARSHALLESE, 'ALPHA II'],
      [BRAVO, NORWEGIAN, 'BRAVO'],
    ]);
    expect(roster.find(interimId)).toMatchObject({ id, formerNames: ['ALPHA'], fix: { lat: 45 } });
    expect(roster.byImo(BRAVO)).toMatchObject({ fix: null, formerNames: [] });
  });

  const ORDERS = {
    'her position comes first': ['position', 'static'],
    'her particulars come first': ['static', 'position', 'static'],
  };
  for (const [title, order] of Object.entries(ORDERS)) {
    test(`a ship elsewhere with the same IMO is another ship, when ${title}`, () => {
      const { at, says, saysTwice, fleet, roster } = openPipeline();
      says(0, NORWEGIAN, ALPHA, 'ALPHA');
      at(0, 0, 12);
      for (const kind of order) {
        if (kind === 'static') saysTwice(1, MARSHALLESE, ALPHA, 'COPY');
        else at(1, 900, 12, { mmsi: MARSHALLESE });
      }
      at(MONTH, 900, 12, { mmsi: MARSHALLESE });
      saysTwice(MONTH, MARSHALLESE, ALPHA, 'COPY');
      expect(fleet()).toEqual([
        [null, MARSHALLESE, 'COPY'],
        [ALPHA, NORWEGIAN, 'ALPHA'],
      ]);
      expect(roster.byImo(ALPHA)).toMatchObject({ formerNames: [], fix: { lat: 40 } });
    });
  }

  test('a hull that was claimed during her silence goes back to her when she is heard again', () => {
    const { at, says, saysTwice, fleet, roster } = openPipeline();
    says(0, NORWEGIAN, ALPHA, 'ALPHA');
    at(0, 0, 12);
    at(MONTH, 900, 12, { mmsi: MARSHALLESE });
    saysTwice(MONTH, MARSHALLESE, ALPHA, 'COPY');
    at(MONTH + 1, 60, 12);
    says(MONTH + 2, NORWEGIAN, ALPHA, 'ALPHA');
    expect(fleet()).toEqual([
      [null, MARSHALLESE, 'COPY'],
      [ALPHA, NORWEGIAN, 'ALPHA'],
    ]);
    expect([NORWEGIAN, MARSHALLESE].map(mmsi => roster.byMmsi(mmsi).fix.lat)).toEqual([41, 55]);
  });
});
