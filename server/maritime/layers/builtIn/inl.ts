import { formatSeason, type Season } from '../../../../domain/layers/season';
import { type LayerData, type Zone, zoneId } from '../zone';
import { coastalWaters, TRACED_FROM_COAST } from './coastalWaters';
import { reversed, rhumbArea } from './outline';
import { KANIN, KORYAK, NOVA_SCOTIA } from './overland';

interface Limit extends Pick<Zone, 'text' | 'geometry' | 'approximate'> {
  /** Its number in the clauses, and its name. */
  name: string;
  /** All year, if none. */
  season?: Season;
  ships?: string;
}

const BY_NAME = 'The boundary is approximate: the clauses name these waters without coordinates.';
const WHITE_SEA_MOUTH = `67.8,39 68.15,39.77 68.65,43.28 ${KANIN}`;
const BERING_STRAIT = '65.2,-163 65.6,-166.5 65.6,-168.09 66.08,-169.65 66,-172 66.2,-176 67.3,179';
const EASTERN_GULF_OF_FINLAND = rhumbArea('59.4,28.75 61,28.75 60.3,30.5 59.4,30.7');
const NORTH_OF_OKHOTSK = `55,157.5 58,160 59.5,162.2 ${KORYAK} 63,155 60.5,140`;

const LIMITS: Limit[] = [
  {
    name: '1: Arctic',
    text: 'Covers all sea north of 70°N, and the Barents Sea. Calls at Kola Bay, Murmansk or in Norway are allowed if the ship keeps south of 72°30′N and west of 35°E.',
    approximate: 'The limits of the Barents Sea south of 70°N are approximate.',
    geometry: rhumbArea(
      `70,-180 70,-60 70,28 69.3,29 68.6,33 ${WHITE_SEA_MOUTH} 67,54 68,61 69.5,61 69.67,60.4 70,59.5`,
    ),
  },
  {
    name: '2: White Sea',
    text: 'Covers the whole sea.',
    approximate: BY_NAME,
    geometry: rhumbArea(WHITE_SEA_MOUTH, '63.3,41 63.3,34 67.6,31.5'),
  },
  {
    name: '2: Chukchi Sea',
    text: 'Covers the whole sea.',
    approximate: BY_NAME,
    geometry: rhumbArea(
      '68.5,176.5 69.58,177.5 70.8,178.75 71.57,-179.5 71.39,-156.48 70,-156 66,-158',
      BERING_STRAIT,
    ),
  },
  {
    name: '3a: Northern Gulf of Bothnia',
    season: ['12-10', '05-25'],
    text: 'Covers the gulf north of a line from Umeå to Vaasa.',
    geometry: rhumbArea('63.83333,20.26 63.1,21.6 63,24 65,27 66.5,25 66.3,21 64.5,19.5'),
  },
  {
    name: '3b: Eastern Gulf of Finland',
    season: ['12-15', '05-15'],
    ships: 'ships up to 90,000 dwt',
    text: 'Covers the gulf east of 28°45′E.',
    geometry: EASTERN_GULF_OF_FINLAND,
  },
  {
    name: '3c: Eastern Gulf of Finland, large ships',
    ships: 'ships over 90,000 dwt',
    text: 'Covers the gulf east of 28°45′E.',
    geometry: EASTERN_GULF_OF_FINLAND,
  },
  {
    name: '3d: Gulfs of Bothnia and Finland',
    season: ['01-08', '05-05'],
    text: 'Covers the Baltic north of 59°24′N. Calls at Stockholm, Tallinn and Helsinki are allowed.',
    geometry: rhumbArea('59.4,16.5 59.4,30.7 60.3,30.5 61,28.75 65,27 66.5,25 66.3,21 63,16.5'),
  },
  {
    name: '3e: Gulf of Riga',
    season: ['12-28', '05-05'],
    text: 'Covers the gulf and nearby waters east of 22°E and south of 59°N.',
    geometry: rhumbArea('59,22 59,25.2 56.6,25.2 56.6,22'),
  },
  {
    name: '4: Greenland',
    text: 'Covers its territorial waters.',
    approximate: TRACED_FROM_COAST,
    geometry: coastalWaters('Greenland'),
  },
  {
    name: '5a: North America, east',
    text: 'Covers all waters north of 52°10′N between 50°W and 100°W.',
    geometry: rhumbArea('52.16667,-100 52.16667,-50 90,-50 90,-100'),
  },
  {
    name: '5b: Gulf of St Lawrence',
    season: ['12-21', '04-30'],
    text: 'Covers the gulf inside Belle Isle, Cabot Strait and the Canso causeway, and the river up to Les Escoumins.',
    approximate: BY_NAME,
    geometry: rhumbArea(
      `48.35,-69.4 49.5,-69.5 51,-66 52,-58 52.1,-56 51.95,-55.35 51.58,-55.5 51.2,-56.3 50,-57.2
      48.8,-57.4 47.9,-58.8 47.62,-59.3 47.03,-60.4 46.6,-60.7 46.05,-61.2 45.65,-61.41`,
      NOVA_SCOTIA,
      '47.5,-67.5 48.13,-69.17',
    ),
  },
  {
    name: '5c: St Lawrence River',
    season: ['12-01', '04-30'],
    text: 'Covers the river and its tributaries west of Les Escoumins.',
    approximate: BY_NAME,
    geometry: rhumbArea(
      '48.35,-69.4 48.13,-69.17 47,-69.8 46.3,-71.5 45.4,-73.3 45.5,-73.7 46.5,-73 48.6,-71.4 48.7,-70',
    ),
  },
  {
    name: '5d: St Lawrence Seaway',
    text: 'Covers the seaway above Montreal.',
    approximate: BY_NAME,
    geometry: rhumbArea('45.4,-73.3 44.8,-74.6 44,-76.1 44.3,-76.6 45.2,-75 45.6,-74.2 45.5,-73.7'),
  },
  {
    name: '5e: Great Lakes',
    text: 'Covers all five lakes.',
    approximate: BY_NAME,
    geometry: rhumbArea(
      '44,-76.1 43,-76 41.2,-81 41.3,-88 46.4,-92.6 47,-92.6 49.3,-88.5 48.8,-84.5 46.2,-80 44.3,-76.6',
    ),
  },
  {
    name: '6: North America, west',
    text: 'Covers all waters north of 54°30′N between 100°W and 170°W.',
    geometry: rhumbArea('54.5,-170 54.5,-100 90,-100 90,-170'),
  },
  ...(['Haida Gwaii', 'Aleutian Islands'] as const).map(islands => ({
    name: `6: ${islands}`,
    ships: 'ships that call there',
    text: 'Covers any port or place in the islands.',
    approximate: 'The boundary is approximate: it is drawn 3 nm from the shore.',
    geometry: coastalWaters(islands),
  })),
  {
    name: '7: Southern Ocean',
    text: 'Covers all sea south of 50°S, but for the triangle round Cape Horn with corners at 50°S 50°W, 57°S 67°30′W and 50°S 160°W.',
    approximate: 'The sides of the triangle are approximate: they are drawn as rhumb lines.',
    geometry: rhumbArea('-50,-180 -50,-160 -57,-67.5 -50,-50 -50,60'),
  },
  {
    name: '8: Kerguelen and Crozet',
    text: 'Covers the territorial waters of both groups of islands.',
    approximate: TRACED_FROM_COAST,
    geometry: coastalWaters('Kerguelen and Crozet'),
  },
  {
    name: '9a: Northern Sea of Okhotsk',
    season: ['11-01', '06-01'],
    text: 'Covers the sea north of 55°N and east of 140°E.',
    geometry: rhumbArea('55,140', NORTH_OF_OKHOTSK),
  },
  {
    name: '9b: Western Sea of Okhotsk',
    season: ['11-01', '06-01'],
    text: 'Covers the sea north of 53°N and west of 140°E.',
    geometry: rhumbArea('53,140 60.5,140 55,134 53,134'),
  },
  {
    name: '9c: East Asia north of 46°N',
    season: ['12-01', '05-01'],
    text: 'Covers the waters north of 46°N and west of the Kuril Islands and Kamchatka.',
    approximate: 'The line through the Kuril Islands is approximate.',
    geometry: rhumbArea(
      '46,134 46,150 47,152 48.1,153.2 49.4,154.75 50.4,155.8 50.87,156.66 51.6,157.1',
      NORTH_OF_OKHOTSK,
      '55,134',
    ),
  },
  {
    name: '10: Bering Sea',
    text: 'A through voyage is allowed if it keeps south of 54°30′N, passes west of Buldir Island or by the Amchitka, Amukta or Unimak Pass, and the ship has two radars, GPS, GMDSS radio, a weather receiver, a gyrocompass and current charts.',
    approximate: BY_NAME,
    geometry: rhumbArea(
      reversed(BERING_STRAIT),
      `65.3,-160 62,-158 59.3,-155.7 58.2,-156.2 57.2,-157.4 56.5,-158.9 55.9,-160 55.6,-161.2
      55.2,-162.6 54.8,-163.8 54.55,-164.7 54.13,-165.9 53.7,-166.9 53.2,-168.4 52.8,-169.9
      52.3,-172.45 52.15,-174.5 51.8,-176.65 51.75,-178 51.5,179 51.97,177.5 52.36,175.92
      52.9,172.9 54.7,167.7 55,166.2 56.2,163.2 56.6,161.5 58,161 59.5,162.2`,
      KORYAK,
      '66,174',
    ),
  },
];

function toZone({ name, season, ships, text, ...shape }: Limit): Zone {
  const when = season ? `from ${formatSeason(season)}` : 'all year';
  const excluded = `Excluded ${when}${ships ? ` for ${ships}` : ''}`;
  const inForce = {
    shade: 'active' as const,
    status: `${excluded}: hull underwriters must agree before the ship enters.`,
  };
  return {
    id: zoneId('inl', name),
    title: `INL area ${name}`,
    text: `${text} This is a term of insurance, not a law.`,
    ...shape,
    ...(season
      ? {
          shade: 'dormant',
          status: `Out of season. ${excluded}.`,
          periods: [{ season, ...inForce }],
        }
      : inForce),
  };
}

export const inlLayer: LayerData = {
  source: 'International Navigating Conditions',
  edition: 'Clauses of 01/11/03',
  updatedAt: '2003-11-01T00:00:00.000Z',
  zones: LIMITS.map(toZone),
};
