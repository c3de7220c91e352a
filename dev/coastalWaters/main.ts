// Traces the war-risk and INL areas that are defined by distance from a coast, and writes them
// where the server reads them. Run `npx tsx dev/coastalWaters/main.ts` after changing this list.
import type { Position } from 'geojson';
import { writeFileSync } from 'node:fs';
import { difference, type Geom, intersection } from 'polyclip-ts';
import { rhumbArea } from '../../server/maritime/layers/builtIn/outline';
import { LISTED_COUNTRIES } from '../../server/maritime/layers/builtIn/warCountries';
import { type Land, traceWaters } from './trace';

const OUTPUT = 'server/maritime/layers/builtIn/coastalWaters.json';
const TERRITORIAL_SEA_NM = 12;

/** Natural Earth draws who holds the ground; the circular goes by recognised borders. */
function stateOf({ country, west, east, north }: Land): string {
  if (country === 'Somaliland') return 'Somalia';
  const crimea = country === 'Russia' && west > 32 && east < 36.7 && north < 46.5;
  return crimea ? 'Ukraine' : country;
}

const trace = (chosen: (land: Land) => boolean, nm = TERRITORIAL_SEA_NM) =>
  traceWaters(chosen, nm) as Geom;
const watersOf = (states: string[], nm?: number) =>
  trace(land => states.includes(stateOf(land)), nm);
const within = (ring: string) => rhumbArea(ring).coordinates as Geom;

const isAleutian = ({ country, south, north, west, east }: Land) =>
  country === 'United States of America' && south > 50 && north < 55.2 && (west > 0 || east < -163);
const isHaidaGwaii = ({ country, south, north, east }: Land) =>
  country === 'Canada' && south > 51.5 && north < 54.4 && east < -130.9;

const shapes: Record<string, Geom> = {
  ...Object.fromEntries(LISTED_COUNTRIES.map(country => [country, watersOf([country])])),
  'Black Sea': difference(
    within('41.2,28.3 41.2,30 40.5,31 40.5,42.5 44,42.5 47.8,40 47.8,30 43,26.8'),
    watersOf(['Turkey', 'Bulgaria', 'Romania', 'Georgia']),
  ),
  'Arabian seas': difference(
    within(`25.5,34 25.5,40 31.5,47 31,51 27,65 25.32083,65 10.8,65 10.8,60.25 -6.75,48.75
      -1.66667,41.56667 0,40 10,39 18,35`),
    watersOf(['Egypt']),
  ),
  'Cabo Delgado': intersection(
    within(`-10.32667,40.315 -10.17167,40.574 -10.17167,41.5 -13.4995,41.5 -13.4995,40.82833
      -13.5,40.52667 -13.5,40 -10.6,40`),
    watersOf(['Mozambique', 'Tanzania']),
  ),
  'Guyana offshore': difference(
    watersOf(['Guyana'], 200),
    watersOf(['Guyana', 'Venezuela', 'Suriname', 'Brazil']),
  ),
  Ukraine: watersOf(['Ukraine'], 1),
  'Southern Belarus': intersection(within('51,23 52.5,23 52.5,33 51,33'), watersOf(['Belarus'])),
  Greenland: watersOf(['Greenland']),
  'Kerguelen and Crozet': trace(
    ({ country, north }) => country === 'Fr. S. Antarctic Lands' && north < -45,
  ),
  'Haida Gwaii': trace(isHaidaGwaii, 3),
  'Aleutian Islands': trace(isAleutian, 3),
};

const spell = (ring: Position[]) =>
  ring.map(([lon, lat]) => `${Number(lat.toFixed(3))},${Number(lon.toFixed(3))}`).join(' ');

const spelt = Object.entries(shapes).map(([name, polygons]) => [
  name,
  (polygons as Position[][][]).map(rings => rings.map(spell)),
]);
writeFileSync(OUTPUT, `${JSON.stringify(Object.fromEntries(spelt), null, 2)}\n`);
