import type { NewField } from '../../domain/fields';
import type { List } from '../../domain/lists';
import type { Page } from '../../domain/paging';
import { DAY, isoTime } from '../../domain/time';
import { type Random, seededRandom } from '../random';
import type { SampleWorld } from './world';

const OWNERS = ['Aldermoor Maritime', 'Brekke & Sønner', 'Kestrel Tankers', 'Tai Ping Navigation'];
const CHARTERERS = ['Meridian Energy', 'Corvo Trading', 'Halden Commodities'];
const AGENTS = ['Quayside Agencies', 'Harbour & Sound'];
const EMPLOYMENTS = ['Spot', 'Time charter', 'Pool'];

type Sample = Pick<NewField, 'name' | 'type'> & {
  choices?: string[];
  value(random: Random): string | number;
};

const SAMPLES: Record<List['type'], Sample[]> = {
  vessel: [
    { name: 'Owner', type: 'text', value: ({ pick }) => pick(OWNERS) },
    { name: 'Charterer', type: 'text', value: ({ pick }) => pick(CHARTERERS) },
    {
      name: 'Open date',
      type: 'date',
      value: ({ below }) => isoTime(Date.now() + below(45) * DAY).slice(0, 10),
    },
    {
      name: 'Employment',
      type: 'choice',
      choices: EMPLOYMENTS,
      value: ({ pick }) => pick(EMPLOYMENTS),
    },
  ],
  port: [
    { name: 'Our agent', type: 'text', value: ({ pick }) => pick(AGENTS) },
    { name: 'Agency fee (USD)', type: 'number', value: ({ below }) => 2000 + 50 * below(40) },
  ],
};

/** Defines the fields, and fills them for everything on the team's lists. */
export async function seed({ analyst }: SampleWorld): Promise<void> {
  const random = seededRandom(8);
  for (const [subjectType, samples] of Object.entries(SAMPLES)) {
    const fields = [];
    for (const sample of samples)
      fields.push(await analyst.post('/fields', { ...sample, subjectType }));
    const { items } = await analyst.get<Page<Required<List>>>(`/lists?type=${subjectType}`);
    for (const { id, itemIds } of items) {
      const rows = itemIds.map(subjectId => ({
        subjectId,
        values: samples.map(({ value }) => value(random)),
      }));
      await analyst.post('/sheets/import', { list: { id }, fields, rows });
    }
  }
}
