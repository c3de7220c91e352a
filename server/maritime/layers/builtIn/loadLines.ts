import { formatSeason } from '../../../../domain/layers/season';
import { type LayerData, type Zone, zoneId } from '../zone';
import { ALL_YEAR, LOAD_LINE_AREAS, type LoadLineArea } from './loadLineAreas';
import { rhumbArea } from './outline';

const markRule = (mark: string) => `The ${mark} load line applies, and may not be under water.`;
const SUMMER = { shade: 'summer', status: markRule('Summer') } as const;

const MARKS = [
  { shade: 'winter', name: 'Winter', status: markRule('Winter') },
  {
    shade: 'winterIfSmall',
    name: 'Winter for ships of 100 m or less',
    status:
      'The Winter load line applies to ships of 100 m or less, and the Summer line to others.',
  },
  { shade: 'tropical', name: 'Tropical', status: markRule('Tropical') },
] as const;

function describeYear(area: LoadLineArea): string {
  if (area.tropical?.includes(ALL_YEAR)) return 'Tropical all year.';
  const seasons = MARKS.flatMap(({ shade, name }) => {
    const dates = area[shade]?.map(formatSeason).join(' and ');
    return dates ? [`${name}: ${dates}.`] : [];
  });
  return `${seasons.join(' ')} Summer for the rest of the year.`;
}

const toZone = (area: LoadLineArea): Zone => ({
  id: zoneId('loadline', area.title),
  title: area.title,
  ...SUMMER,
  periods: MARKS.flatMap(({ shade, status }) =>
    (area[shade] ?? []).map(season => ({ season, shade, status })),
  ),
  text: [describeYear(area), area.note].filter(Boolean).join(' '),
  approximate: area.approximate,
  geometry: rhumbArea(area.ring),
});

export const loadLineLayer: LayerData = {
  source: 'IMO, Load Lines Convention, Annex II',
  edition: 'Convention of 1966, as amended',
  updatedAt: '2014-01-01T00:00:00.000Z',
  zones: LOAD_LINE_AREAS.map(toZone),
  elsewhere: { title: 'Summer Zone', ...SUMMER, text: 'Summer all year.' },
};
