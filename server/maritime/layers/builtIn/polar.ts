import type { LayerData } from '../zone';
import { area, geodesic, points, reversed, rhumb, rhumbArea } from './outline';
import { KANIN, KORYAK } from './overland';

const CODE_APPLIES = 'The Polar Code applies.';
const DUTIES =
  'Discharges of oil, chemicals and garbage are more tightly limited than elsewhere. Check the ' +
  "ship's polar certificate, operating manual and officers' training before the voyage.";
const ARCTIC_FUEL = `${CODE_APPLIES} Heavy fuel oil may not be used or carried as fuel`;

const ARCTIC_LIMIT = [
  ...rhumb(
    points(`58,-42 64.61667,-35.45 67.065,-26.55667 70.826,-8.9935 70.93,-8.6 71.03,-8
      73.52667,19.01667`),
  ),
  ...geodesic(points('73.52667,19.01667 68.63817,43.38467')),
  ...rhumb(
    points(`${KANIN} 64,60 64,100 65,150 ${reversed(KORYAK)} 60,164.2 60,-166.5 59.9,-165.7
      59.87,-164.1 60.3,-163.5 62,-158 64,-145 62,-120 60,-100 60,-56.61833 58,-42`),
  ),
];

export const polarLayer: LayerData = {
  source: 'IMO, SOLAS chapter XIV and MARPOL',
  edition: 'Polar Code of 2017, with the heavy fuel ban',
  updatedAt: '2024-07-01T00:00:00.000Z',
  zones: [
    {
      id: 'polar:arctic',
      title: 'Polar Code: Arctic waters',
      shade: 'active',
      status: `${ARCTIC_FUEL}; ships with protected fuel tanks or a coastal state's waiver have until 1 Jul 2029.`,
      periods: [{ from: '2029-07-01', shade: 'active', status: `${ARCTIC_FUEL}.` }],
      text: DUTIES,
      approximate: "The boundary is approximate at Jan Mayen, Il'pyrskiy and Etolin Strait.",
      geometry: area(ARCTIC_LIMIT),
    },
    {
      id: 'polar:antarctic',
      title: 'Polar Code: Antarctic area',
      shade: 'active',
      status: `${CODE_APPLIES} Heavy oil is banned south of 60°S.`,
      text: DUTIES,
      geometry: rhumbArea('-60,-180 -60,-60 -60,60'),
    },
  ],
};
