import { expect, test } from '@playwright/test';
import { kinks } from '@turf/kinks';
import { seededRandom } from '../../../../dev/random';
import { areasCrossed, legsOf, milesInside } from '../../../../server/maritime/layers/alongRoute';
import { BUILT_IN } from '../../../../server/maritime/layers/builtIn';
import { Layer } from '../../../../server/maritime/layers/layer';

const layers = Object.fromEntries(BUILT_IN.map(([kind, data]) => [kind, new Layer(kind, data)]));
const at = (kind, [lat, lon], date = '2027-01-07') =>
  layers[kind].constraintsAt({ lat, lon, date }, 0, false);
const titles = (...args) => at(...args).map(({ title }) => title);
const shades = (kind, place, ...days) => days.map(day => at(kind, place, day)[0].shade);
const line = (...places) => places.map(([lat, lon]) => ({ lat, lon }));

const ECA_PORTS = {
  'Baltic Sea': { Gothenburg: [57.7, 11.97], Kiel: [54.32, 10.13] },
  'North Sea': { Hamburg: [53.55, 9.93], Oslo: [59.9, 10.75], Mongstad: [60.82, 5.03] },
  'Norwegian Sea': { Narvik: [68.43, 17.42], Kirkenes: [69.73, 30.05] },
  'Mediterranean Sea': { Algeciras: [36.13, -5.43], Damietta: [31.48, 31.75] },
  'North-East Atlantic': {
    Liverpool: [53.42, -3],
    Falmouth: [50.15, -5.07],
    Cadiz: [36.53, -6.3],
    Sines: [37.95, -8.87],
    Reykjavik: [64.15, -21.93],
    Nuuk: [64.18, -51.75],
  },
  'North American': {
    Anchorage: [61.23, -149.88],
    Honolulu: [21.3, -157.87],
    Brownsville: [25.95, -97.4],
  },
  'US Caribbean': { 'San Juan': [18.47, -66.12] },
  'Canadian Arctic': { Churchill: [58.78, -94.2] },
  none: {
    'Port Said': [31.27, 32.3],
    Istanbul: [41.02, 28.97],
    Murmansk: [68.98, 33.05],
    'Las Palmas': [28.15, -15.42],
    'Dutch Harbor': [53.9, -166.53],
    Ensenada: [31.87, -116.63],
  },
};

test('each port lies in its own ECA, or in none', () => {
  for (const [eca, ports] of Object.entries(ECA_PORTS)) {
    for (const [port, place] of Object.entries(ports)) {
      expect(titles('eca', place), port).toEqual(eca === 'none' ? [] : [`${eca} ECA`]);
    }
  }
});

test('an ECA says what applies on the day, and what is coming', () => {
  const textOn = (place, day) => at('eca', place, day)[0].constraintText;
  const [narvik, biscay] = [ECA_PORTS['Norwegian Sea'].Narvik, [45, -5]];
  expect(textOn(narvik, '2027-02-28')).toMatch(/^In force for NOx only.*starts on 1 Mar 2027/);
  expect(textOn(narvik, '2027-03-01')).toMatch(/^Fuel may hold at most 0.10% sulphur/);
  expect(textOn(biscay, '2027-08-31')).toMatch(/not in force until 1 Sep 2027.*1 Sep 2028/);
  expect(shades('eca', biscay, '2028-08-31', '2028-09-01')).toEqual(['dormant', 'active']);
});

test('seasons include both end days, and run across New Year', () => {
  const riga = shades('inl', [57.5, 23.5], '2026-12-27', '2026-12-28', '2027-05-05', '2027-05-06');
  expect(riga).toEqual(['dormant', 'active', 'active', 'dormant']);
  const fundy = shades(
    'loadline',
    [43, -67],
    '2026-10-31',
    '2026-11-01',
    '2027-01-01',
    '2027-02-16',
  );
  expect(fundy).toEqual(['summer', 'winterIfSmall', 'winter', 'winterIfSmall']);
  expect(shades('loadline', [45, 31], '2028-02-29', '2028-03-01')).toEqual([
    'winterIfSmall',
    'summer',
  ]);
  const mexico = shades('loadline', [17, -103], '2027-06-30', '2027-07-01', '2027-11-15');
  expect(mexico).toEqual(['tropical', 'summer', 'tropical']);
});

const PLACES = [
  ['polar', [90, 0], /Arctic waters/],
  ['polar', [60.1, 180], /Arctic waters/],
  ['polar', [60.1, -180], /Arctic waters/],
  ['polar', [59.9, 180], /^$/],
  ['polar', [69.3, 33.5], /^$/],
  ['polar', [65.5, 38], /^$/],
  ['polar', [60.6, 158], /^$/],
  ['polar', [-90, 0], /Antarctic/],
  ['inl', [58, 180], /^INL area 10: Bering Sea$/],
  ['inl', [-56.3, -67.3], /^$/],
  ['inl', [-51, -180], /Southern Ocean/],
  ['loadline', [0, 180], /^Tropical Zone$/],
  ['loadline', [20, 38.5], /^Tropical Zone$/],
  ['loadline', [12, 101], /^Tropical Zone$/],
  ['loadline', [45, -179.9], /North Pacific Winter/],
  ['loadline', [56, 3], /Zone II$/],
  ['loadline', [35, 18], /^Summer Zone$/],
  ['loadline', [-35.5, 20], /^Summer Zone$/],
  ['loadline', [-60, -66], /Southern Winter/],
  ['war', [43.5, 34], /^Black Sea and Sea of Azov$/],
  ['war', [44.15, 28.75], /^$/],
  ['war', [25.4, 36], /Red Sea$/],
  ['war', [25.6, 35.8], /^$/],
  ['war', [25, 35.05], /^$/],
  ['war', [33, 13.2], /^Libya$/],
  ['war', [33.3, 13.2], /^$/],
  ['war', [64.95, 180], /^Russia$/],
  ['war', [60.4, 26.95], /^$/],
  ['war', [10.65, -61.55], /^$/],
];

test('the limits lie where the rules put them, at 180° and the poles too', () => {
  for (const [kind, place, expected] of PLACES) {
    expect.soft(titles(kind, place).join(), `${kind} at ${place}`).toMatch(expected);
  }
  expect(at('war', [12.5, 47])[0]).toMatchObject({
    edition: 'JWLA-035',
    updatedAt: '2026-09-16T00:00:00.000Z',
    approximate: true,
  });
});

test('no ring crosses itself, and no place has two load lines or two ECAs', () => {
  for (const { title, geometry } of [layers.eca, layers.loadline].flatMap(layer => layer.areas)) {
    for (const coordinates of geometry.coordinates) {
      const distinct = coordinates[0].filter((at, i, ring) => String(at) !== String(ring[i - 1]));
      const crossings = kinks({ type: 'Polygon', coordinates: [distinct] }).features;
      expect
        .soft(
          crossings.map(kink => kink.geometry.coordinates),
          title,
        )
        .toEqual([]);
    }
  }
  const random = seededRandom(3);
  const places = Array.from({ length: 20_000 }, () => [
    random.between(-80, 85),
    random.between(-180, 180),
  ]);
  expect(places.filter(place => at('loadline', place).length !== 1)).toEqual([]);
  expect(places.filter(place => at('eca', place).length > 1)).toEqual([]);
});

test('a route counts the rules of the day on which the ship gets there', () => {
  const northwards = line([60, 3], [62, 3], [64, 3]);
  const ecaNm = departure => milesInside(layers.eca, legsOf(northwards, Date.parse(departure), 10));
  expect(ecaNm('2027-02-20')).toBeCloseTo(120, 0);
  expect(ecaNm('2027-02-28T18:00Z')).toBeCloseTo(240, 0);

  const toRiga = line([57.8, 21], [57.8, 23]);
  const warnings = day => areasCrossed(layers.inl, legsOf(toRiga, Date.parse(day), 12));
  expect(warnings('2027-07-01')).toEqual([]);
  expect(warnings('2027-01-07')).toMatchObject([
    { kind: 'inl', title: 'INL area 3e: Gulf of Riga', distanceNm: expect.closeTo(32, 0) },
  ]);
});
