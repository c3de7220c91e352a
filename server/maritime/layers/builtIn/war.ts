import { type LayerData, type Zone, zoneId } from '../zone';
import { coastalWaters, TRACED_FROM_COAST } from './coastalWaters';
import { rhumbArea } from './outline';
import { LISTED_COUNTRIES } from './warCountries';

const CIRCULAR = 'JWLA-035';
const LISTED = `Listed in Joint War Committee circular ${CIRCULAR} of 16 Sep 2026.`;
const DUTY =
  'Tell the war-risk underwriters before entering; they may ask an extra premium. Entry is not banned.';

const ALSO_COVERED: Partial<Record<(typeof LISTED_COUNTRIES)[number], string>> = {
  Iraq: ', and its offshore oil terminals',
  Russia: '. The Don up to 41°E and the Donets up to the Ukrainian border are listed by name',
  Venezuela: ', and offshore installations anywhere in its economic zone',
};

type ListedArea = Omit<Zone, 'id' | 'shade'>;

const AREAS: ListedArea[] = [
  {
    title: 'Black Sea and Sea of Azov',
    text: 'Covers both seas, but for the territorial waters of Bulgaria, Georgia, Romania and Türkiye.',
    approximate: TRACED_FROM_COAST,
    geometry: coastalWaters('Black Sea'),
  },
  {
    title: 'Persian Gulf, Gulf of Oman, Indian Ocean, Gulf of Aden and southern Red Sea',
    text: "Covers the Red Sea south of 25°30′N, but for Egypt's territorial waters, and the ocean out to 65°E and 6°45′S.",
    approximate: "The edge of Egypt's waters is approximate.",
    geometry: coastalWaters('Arabian seas'),
  },
  {
    title: 'Gulf of Guinea',
    text: 'Covers the waters inside a line from the coast of Togo to 0°40′S 3°E, and on to Cape Lopez.',
    geometry: rhumbArea('6.1125,1.2 -0.66667,3 -0.66667,8.7 -1,9.1 -0.5,11 5,11 7.5,6 7,1.2'),
  },
  {
    title: 'Cabo Delgado',
    text: 'Covers the territorial seas of Mozambique and Tanzania from about 10°15′S to 13°30′S.',
    approximate: TRACED_FROM_COAST,
    geometry: coastalWaters('Cabo Delgado'),
  },
  {
    title: 'Guyana, offshore installations',
    status: `${LISTED} Only calls at offshore installations need be told to the war-risk underwriters.`,
    text: 'Covers installations in the economic zone beyond territorial waters.',
    approximate: TRACED_FROM_COAST,
    geometry: coastalWaters('Guyana offshore'),
  },
  {
    title: 'Ukraine, inland waters',
    text: 'Covers all inland waters, with those of Crimea and other parts held by Russia.',
    approximate: 'The border is approximate.',
    holdsLand: true,
    geometry: coastalWaters('Ukraine'),
  },
  {
    title: 'Belarus, inland waters',
    text: 'Covers inland waters south of 52°30′N.',
    approximate: 'The border is approximate.',
    holdsLand: true,
    geometry: coastalWaters('Southern Belarus'),
  },
  ...LISTED_COUNTRIES.map(country => ({
    title: country,
    text: `Covers the country's ports and its waters out to 12 nm${ALSO_COVERED[country] ?? ''}.`,
    approximate: TRACED_FROM_COAST,
    holdsLand: true,
    geometry: coastalWaters(country),
  })),
];

export const warLayer: LayerData = {
  source: 'Joint War Committee',
  edition: CIRCULAR,
  updatedAt: '2026-09-16T00:00:00.000Z',
  zones: AREAS.map(listed => ({
    id: zoneId('war', listed.title),
    shade: 'active',
    status: `${LISTED} ${DUTY}`,
    ...listed,
  })),
};
