import type { Region } from '../../domain/alerts/regions';
import type { RuleInput } from '../../domain/alerts/rules';
import { travel } from '../../domain/geo';
import { type List, LIST_COLOURS } from '../../domain/lists';
import type { Fix } from '../../server/maritime/tracking/liveVessel';
import type { SampleWorld } from './world';

const WATCHED_SHIPS = 400;
const MINUTES_TO_CROSSINGS = [0.5, 2, 5];
const DOVER_STRAIT = [
  [1.0, 50.9],
  [1.55, 50.7],
  [1.95, 51.05],
  [1.45, 51.25],
];

/** A line across her course, which she will reach in that time. */
function lineAhead(fix: Fix, minutes: number) {
  const course = fix.cogDeg ?? 0;
  const middle = travel(fix, course, ((fix.sogKn ?? 0) * minutes) / 60);
  const ends = [-90, 90].map(side => travel(middle, course + side, 15));
  return { type: 'LineString', coordinates: ends.map(({ lat, lon }) => [lon, lat]) };
}

export async function seed({ analyst, services: { fleet } }: SampleWorld): Promise<void> {
  const watched = fleet.all().slice(0, WATCHED_SHIPS);
  const list = await analyst.post<List>('/lists', {
    name: 'Market watch',
    type: 'vessel',
    colour: LIST_COLOURS.Purple,
    itemIds: watched.map(({ id }) => id),
  });
  const region = await analyst.post<Region>('/regions', {
    name: 'Dover Strait',
    geometry: { type: 'Polygon', coordinates: [DOVER_STRAIT] },
  });

  const onList = { subjectType: 'list', subjectId: list.id } as const;
  const steaming = watched.flatMap(({ id, fix }) =>
    fix && (fix.sogKn ?? 0) > 10 ? { id, fix } : [],
  );
  const rules: RuleInput[] = [
    ...MINUTES_TO_CROSSINGS.map((minutes, index): RuleInput => ({
      subjectType: 'vessel',
      subjectId: steaming[index].id,
      trigger: 'lineCross',
      target: lineAhead(steaming[index].fix, minutes),
      email: index === 0,
    })),
    { ...onList, trigger: 'arrive', targetType: 'region', target: region.id },
    { ...onList, trigger: 'depart', targetType: 'region', target: 'sea:singapore-strait' },
    { ...onList, trigger: 'destSet' },
    { ...onList, trigger: 'anchorWait', hours: 24 },
    { ...onList, trigger: 'arrive' },
  ];
  for (const rule of rules) await analyst.post('/alerts', rule);
}
