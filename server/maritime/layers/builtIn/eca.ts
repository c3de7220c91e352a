import type { MultiPolygon } from 'geojson';
import { formatDay } from '../../../../domain/format';
import { type LayerData, type Period, type Zone, zoneId } from '../zone';
import * as treaty from './ecaPoints';
import { area, geodesic, points, reversed } from './outline';
import { BALTIC_SEA, BRITAIN, BRITTANY, IBERIA, JUTLAND, LABRADOR, NORWAY } from './overland';

interface Eca {
  name: string;
  resolution?: string;
  /** When the designation, and with it any NOx rule, enters into force. */
  inForce?: string;
  sulphurFrom: string;
  /** The ships that need Tier III engines; none where the area has no NOx rule. */
  tierThree?: string;
  note?: string;
  geometry: MultiPolygon;
}

const NORTH_SEA = `62,-4 ${NORWAY} ${reversed(JUTLAND)} ${reversed(BRITTANY)} 48.5,-5
  ${reversed(BRITAIN)} 58.56567,-4`;

const MEDITERRANEAN = `35.8,-5.91667 ${reversed(IBERIA)} 46.5,8 46.5,15 42,24 41,26.9 40.6,26.85
  40.4,26.5 40.2,26.33 40.05,26.18333 40.01667,26.2 39.8,26.5 39.5,29 37.5,37 31,36 30.8,33
  31.05,32.54367 31.23333,32.54367 31.48333,32.47467 31.48333,32.26667 31.23333,32.26667
  30.5,31.5 29.5,19 33,8 34.5,-4 35.6,-5.8`;

const ECAS: Eca[] = [
  {
    name: 'Baltic Sea',
    sulphurFrom: '2006-05-19',
    tierThree: 'built from 1 Jan 2021',
    geometry: area(points(BALTIC_SEA)),
  },
  {
    name: 'North Sea',
    sulphurFrom: '2007-11-22',
    tierThree: 'built from 1 Jan 2021',
    geometry: area(points(NORTH_SEA)),
  },
  {
    name: 'North American',
    resolution: 'MEPC.190(60)',
    sulphurFrom: '2012-08-01',
    tierThree: 'built from 1 Jan 2016',
    geometry: area(
      [
        ...geodesic(treaty.PACIFIC_COAST),
        ...points('59.2,-154.3 62.5,-153 62.5,-140 55,-122 45,-116 33,-116'),
      ],
      [
        ...geodesic(treaty.ATLANTIC_AND_GULF_COASTS),
        ...points(`25.85,-97.5 27,-101 49,-96 ${reversed(LABRADOR)}`),
      ],
      geodesic(treaty.HAWAII),
    ),
  },
  {
    name: 'US Caribbean',
    resolution: 'MEPC.202(62)',
    sulphurFrom: '2014-01-01',
    tierThree: 'built from 1 Jan 2016',
    geometry: area(geodesic(treaty.US_CARIBBEAN)),
  },
  {
    name: 'Mediterranean Sea',
    resolution: 'MEPC.361(79)',
    sulphurFrom: '2025-05-01',
    geometry: area(points(MEDITERRANEAN)),
  },
  {
    name: 'Canadian Arctic',
    resolution: 'MEPC.392(82)',
    inForce: '2026-03-01',
    sulphurFrom: '2027-03-01',
    tierThree: 'with a keel laid from 1 Jan 2025',
    geometry: area([...geodesic(treaty.CANADIAN_ARCTIC), ...points(`${LABRADOR} 58,-105 66,-137`)]),
  },
  {
    name: 'Norwegian Sea',
    resolution: 'MEPC.392(82)',
    inForce: '2026-03-01',
    sulphurFrom: '2027-03-01',
    tierThree: 'delivered from 1 Mar 2030',
    note: 'Ships ordered from 1 Mar 2026 or laid down from 1 Sep 2026 may need them too: check the resolution.',
    geometry: area([
      ...geodesic(treaty.NORWEGIAN_SEA.slice(0, -1)),
      ...treaty.NORWEGIAN_SEA.slice(-1),
      ...points(`${NORWAY} 66,16 68,20 69.4,30.8`),
    ]),
  },
  {
    name: 'North-East Atlantic',
    resolution: 'MEPC.407(84)',
    inForce: '2027-09-01',
    sulphurFrom: '2028-09-01',
    tierThree:
      'ordered from 1 Jan 2027, laid down without a contract from 1 Jul 2027, or delivered from 1 Jan 2031',
    note: 'These dates depend on the amendment being deemed accepted on 1 Mar 2027.',
    geometry: area([
      ...geodesic(treaty.NORTH_EAST_ATLANTIC.slice(0, 27)),
      ...treaty.NORTH_EAST_ATLANTIC.slice(27, 29),
      ...points(`${BRITAIN} 48.5,-5 ${BRITTANY} ${IBERIA}`),
      ...geodesic(treaty.NORTH_EAST_ATLANTIC.slice(30)),
      // West of Greenland it shares points 23 to 174 of the Canadian Arctic area.
      ...geodesic(treaty.CANADIAN_ARCTIC.slice(22, 174)).reverse(),
    ]),
  },
];

const SULPHUR_RULE =
  'Fuel may hold at most 0.10% sulphur, unless the ship uses an approved equivalent such as a scrubber.';

function toZone({ name, resolution, inForce, sulphurFrom, tierThree, note, geometry }: Eca): Zone {
  const coming = `The 0.10% sulphur limit starts on ${formatDay(sulphurFrom)}; until then the global 0.50% limit holds.`;
  const periods: Period[] = [{ from: sulphurFrom, shade: 'active', status: SULPHUR_RULE }];
  if (inForce) {
    periods.push({ from: inForce, shade: 'dormant', status: `In force for NOx only. ${coming}` });
  }
  const sentences = [
    tierThree ? `NOx: ships ${tierThree} need Tier III engines.` : 'This area has no NOx rule.',
    note,
    resolution && `Designated by IMO resolution ${resolution}.`,
  ];
  return {
    id: zoneId('eca', name),
    title: `${name} ECA`,
    shade: 'dormant',
    status: inForce ? `Adopted, but not in force until ${formatDay(inForce)}. ${coming}` : coming,
    periods,
    text: sentences.filter(Boolean).join(' '),
    geometry,
  };
}

export const ecaLayer: LayerData = {
  source: 'IMO, MARPOL Annex VI',
  edition: 'Amended up to MEPC.407(84)',
  updatedAt: '2026-05-01T00:00:00.000Z',
  zones: ECAS.map(toZone),
};
