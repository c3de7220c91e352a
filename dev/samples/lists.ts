import { LIST_COLOURS } from '../../domain/lists';
import type { SampleWorld } from './world';

export async function seed({ analyst, services: { fleet } }: SampleWorld): Promise<void> {
  const some = (subSegment: string, count: number) =>
    fleet
      .all()
      .filter(vessel => vessel.particulars.subSegment === subSegment)
      .slice(0, count)
      .map(vessel => vessel.id);

  for (const list of [
    {
      name: 'Aframax pool',
      type: 'vessel',
      colour: LIST_COLOURS.Orange,
      itemIds: some('Aframax/LR2', 18),
      showOnMap: true,
    },
    {
      name: 'Capesizes on charter',
      type: 'vessel',
      colour: LIST_COLOURS.Indigo,
      itemIds: some('Capesize', 9),
    },
    {
      name: 'Our agency ports',
      type: 'port',
      colour: LIST_COLOURS.Teal,
      itemIds: ['NLRTM', 'BEANR', 'DEHAM', 'SGSIN', 'AEFJR'],
    },
  ]) {
    await analyst.post('/lists', list);
  }
}
