import { expect, test } from '@playwright/test';
import { certainShare, etsOf } from '../../../domain/routes/ets';

const PLACES = {
  Rotterdam: ['NLRTM', 52, 4],
  Oslo: ['NOOSL', 60, 11],
  Felixstowe: ['GBFXT', 52, 1],
  Aalborg: ['DKAAL', 57, 10],
  Nuuk: ['GLGOH', 64, -52],
  Tromsø: ['NOTOS', 70, 19],
  Longyearbyen: ['SJLYR', 78, 16],
  'Las Palmas': ['ESLPA', 28, -15],
  Valencia: ['ESVLC', 39, 0],
  'Le Havre': ['FRLEH', 49, 0],
  Réunion: ['REPDG', -21, 55],
  Guadeloupe: ['GPPTP', 16, -62],
  Martinique: ['MQFDF', 15, -61],
  Durban: ['ZADUR', -30, 31],
  Singapore: ['SGSIN', 1, 104],
  'Tanger Med': ['MAPTM', 36, -6],
  Algeciras: ['ESALG', 36, -5],
  Famagusta: ['CYFMG', 35, 34],
};
const port = name =>
  name && { name, locode: PLACES[name][0], lat: PLACES[name][1], lon: PLACES[name][2] };
const BOXSHIP = { segment: 'Container', subSegment: 'ULCV', gt: 200_000 };

const ets = (from, to, more = {}) =>
  etsOf({
    lastPort: port(from),
    destination: port(to),
    ship: BOXSHIP,
    departAt: Date.UTC(2027, 0, 7),
    ...more,
  });
const shares = result => [certainShare(result, 'share'), certainShare(result, 'owedShare')];

test('the share follows the two ports, and what is owed follows the exemptions', () => {
  for (const [from, to, share, owed] of [
    ['Rotterdam', 'Oslo', 1, 1],
    ['Rotterdam', 'Felixstowe', 0.5, 0.5],
    ['Aalborg', 'Nuuk', 0.5, 0.5],
    ['Tromsø', 'Longyearbyen', 0.5, 0.5],
    ['Rotterdam', 'Las Palmas', 1, 1],
    ['Valencia', 'Las Palmas', 1, 0],
    ['Le Havre', 'Réunion', 1, 0],
    ['Guadeloupe', 'Martinique', 1, 0],
    ['Durban', 'Réunion', 0.5, 0.5],
    ['Durban', 'Singapore', 0, 0],
    ['Famagusta', 'Felixstowe', 0, 0],
  ]) {
    expect(shares(ets(from, to)), `${from} to ${to}`).toEqual([share, owed]);
  }
  expect(ets('Valencia', 'Las Palmas').reasons.join()).toContain('outermost region');
  expect(shares(ets('Valencia', 'Las Palmas', { departAt: Date.UTC(2031, 0, 1) }))).toEqual([1, 1]);
});

test("a container ship's stop at Tanger Med does not break her voyage", () => {
  const onward = more => ets('Tanger Med', 'Rotterdam', more);
  expect(shares(onward({ portBefore: port('Singapore') }))).toEqual([0.5, 0.5]);
  expect(shares(onward({ portBefore: port('Algeciras') }))).toEqual([0.5, 1]);
  expect(shares(onward())).toEqual([0.5, null]);
  expect(onward().reasons.join()).toContain('Tanger Med');
  expect(shares(onward({ ship: { ...BOXSHIP, segment: 'Tanker' } }))).toEqual([0.5, 0.5]);
  expect(ets('Singapore', 'Tanger Med').outcomes.map(each => each.owedShare)).toEqual([0.5, 0]);
});

test('an unknown last port gives both outcomes', () => {
  expect(ets(undefined, 'Rotterdam').outcomes).toEqual([
    { when: 'If the last port is in the EU/EEA', share: 1, owedShare: 1 },
    { when: 'If the last port is outside the EU/EEA', share: 0.5, owedShare: 0.5 },
  ]);
});

test('small and fishing ships owe nothing, and an unknown tonnage is said to be assumed', () => {
  const withShip = ship => ets('Rotterdam', 'Oslo', { ship: { ...BOXSHIP, ...ship } });
  expect(shares(withShip({ gt: 4999 }))).toEqual([1, 0]);
  expect(shares(withShip({ gt: 5000 }))).toEqual([1, 1]);
  expect(shares(withShip({ segment: 'Fishing' }))).toEqual([1, 0]);
  expect(withShip({ gt: null }).reasons.join()).toContain('5,000 GT or more is assumed');
});
