import type { Feature, Geometry, Position } from 'geojson';
import { type LatLon, RADIANS, travel } from '../../../domain/geo';
import { DAY, isoTime } from '../../../domain/time';
import { points, rhumb } from '../../../server/maritime/layers/builtIn/outline';
import type { Random } from '../../random';

const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const polygon = (ring: Position[]): Geometry => ({
  type: 'Polygon',
  coordinates: [[...ring, ring[0]]],
});

const around = (centre: LatLon, corners: number, radiusNm: () => number) =>
  polygon(
    Array.from({ length: corners }, (_, i) =>
      travel(centre, 20 + (360 * i) / corners, radiusNm()),
    ).map(({ lat, lon }) => [lon, lat]),
  );

/** The ice edge from west to east, the latitude that the ice reaches, and each belt's width. */
const ICE_FIELDS: [string, number, number][] = [
  [
    `61,-180 58.8,-166 60,-158 64,-150 62,-120 50,-95 49,-80 51,-65 52.5,-55 66,-53.9 63,-48 60,-42
    64.3,-35 67.5,-25 71,-15 76,-5 80,8 76.3,18 76,35 74,50 67.5,55 66,100 62,135 64,160 61,180`,
    89,
    0.5,
  ],
  [
    '-69,-180 -68,-140 -69.5,-100 -68,-72 -63,-55 -64.5,-30 -68,0 -66.5,40 -64.5,90 -64.6,140 -69,180',
    -80,
    -0.5,
  ],
  ['63.9,20.5 64.2,22.5 63.9,23.5 64.2,26', 66.2, 0.3],
  ['53,135 52.3,143.5 54.5,145 57.5,149 58,155 59,160', 62, 0.35],
];
const BELT_CODES = ['20', '50', '80', '91'];

export const sampleIce = (): Feature[] =>
  ICE_FIELDS.flatMap(([edge, limit, width]) => {
    const lineOf = (belt: number) =>
      rhumb(points(edge)).map(([lon, lat]) => {
        const wobble = 0.4 * Math.sin(lon * (24 + 7 * belt) * RADIANS);
        return [lon, belt === BELT_CODES.length ? limit : lat + width * (belt + wobble)];
      });
    return BELT_CODES.map((CT, belt) =>
      feature(polygon([...lineOf(belt), ...lineOf(belt + 1).reverse()]), { CT }),
    );
  });

/** Latitude, longitude, spread in miles, and number of incidents. */
const HOT_SPOTS = [
  [1.17, 103.75, 5, 30],
  [3, 5.5, 70, 18],
  [12.6, 47.5, 55, 14],
  [4, 53, 220, 10],
  [21.7, 91.3, 20, 6],
  [6.5, 119.5, 35, 5],
];
const INCIDENTS = [
  ['Boarding', 'Four people boarded from a small boat, took engine spares and fled at the alarm.'],
  ['Attempted boarding', 'A skiff came alongside with a ladder, and gave up as the ship sped up.'],
  ['Suspicious approach', 'Two fast craft closed to three cables, followed, and then turned away.'],
];

export const samplePiracy = (random: Random, now: number): Feature[] =>
  HOT_SPOTS.flatMap(([lat, lon, spreadNm, length]) =>
    Array.from({ length }, (_, i) => {
      const at = travel({ lat, lon }, random.between(0, 360), random.between(0, spreadNm));
      const [hostility, description] = random.pick(INCIDENTS);
      const date = isoTime(now - random.between(1, 20 + (600 * i) / length) * DAY);
      const victim = random.pick(['Bulk carrier', 'Product tanker', 'Container ship']);
      const place: Geometry = { type: 'Point', coordinates: [at.lon, at.lat] };
      return feature(place, { hostility, description, date, victim });
    }),
  );

/** Islands so remote that their zones are near enough circles. */
const ISLANDS: Record<string, LatLon> = {
  Bermuda: { lat: 32.3, lon: -64.8 },
  Azores: { lat: 38.5, lon: -28.2 },
  'Cabo Verde': { lat: 16, lon: -24 },
  Ascension: { lat: -7.95, lon: -14.4 },
  'Saint Helena': { lat: -15.95, lon: -5.7 },
  Galápagos: { lat: -0.6, lon: -90.6 },
  Seychelles: { lat: -4.7, lon: 55.5 },
  'Cocos Islands': { lat: -12.2, lon: 96.85 },
  Fiji: { lat: -17.5, lon: 179.3 },
};

export const sampleEconomicZones = (): Feature[] =>
  Object.entries(ISLANDS).map(([island, centre]) =>
    feature(
      around(centre, 72, () => 215),
      { name: `${island} economic zone` },
    ),
  );

const WIND_SITES: Record<string, LatLon> = {
  Gannet: { lat: 54.7, lon: 2.1 },
  Fulmar: { lat: 54.4, lon: 6.4 },
  Kittiwake: { lat: 52.7, lon: 3.1 },
  Skua: { lat: 56.6, lon: -1.2 },
  Eider: { lat: 55.3, lon: 17.2 },
  Petrel: { lat: 40.6, lon: -70.7 },
  Egret: { lat: 24.1, lon: 119.6 },
};
const FARM_STATES = ['Production', 'Production', 'Construction', 'Planned'];

export const sampleWindFarms = (random: Random): Feature[] =>
  Object.entries(WIND_SITES).flatMap(([site, centre]) =>
    FARM_STATES.map((status, i) => {
      const middle = travel(centre, 90 * i + random.between(0, 40), random.between(12, 22));
      const turbines = 40 + random.below(70);
      const facts = { name: `${site} Bank ${i + 1}`, status, turbines, power_mw: turbines * 9 };
      return feature(
        around(middle, 5, () => random.between(3, 6)),
        facts,
      );
    }),
  );
