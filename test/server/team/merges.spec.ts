import { randomUUID } from 'node:crypto';
import { positionSentence, staticSentence } from '../../../dev/nmea';
import { DAY } from '../../../domain/time';
import { VESSEL_COLUMNS } from '../../../server/team/merges/queries';
import { expect, test } from '../../support/server';

test('work on a ship first heard under a new MMSI moves to her known hull', async ({
  roadstead,
}) => {
  const before = {
    mmsi: 257000001,
    imo: 9000003,
    name: 'ALPHA',
    lat: 53,
    lon: 3,
    sogKn: 10,
    at: Date.now() - 9 * DAY,
  };
  const after = { ...before, mmsi: 538000001, lat: 54, at: undefined };
  await roadstead.hear(staticSentence(before), positionSentence(before), positionSentence(after));
  const ada = await roadstead.admin();
  const list = itemIds =>
    ada.post('/lists', { name: 'A', type: 'vessel', colour: '#112233', itemIds });
  const lists = [await list([after.mmsi]), await list([after.mmsi, before.imo])];
  await ada.post('/notes', {
    id: randomUUID(),
    subjectType: 'vessel',
    subjectId: after.mmsi,
    text: 'Who is she?',
    photoKeys: [],
  });
  expect(lists[1].itemCount).toBe(2);

  await roadstead.hear(staticSentence(after));
  await roadstead.hear(staticSentence(after));
  const { id } = await ada.get(`/vessels/${before.imo}`);
  for (const made of lists)
    expect(await ada.get(`/lists/${made.id}`)).toMatchObject({ itemIds: [id], itemCount: 1 });
  expect((await ada.get(`/notes?subjectType=vessel&subjectId=${id}`)).items).toHaveLength(1);
});

test('no table that holds vessel ids is left out of a merge', async ({ roadstead }) => {
  const { rows } = await roadstead.server.services.db.query(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name IN ('subject_id', 'vessel_id', 'item_id')`,
  );
  expect(VESSEL_COLUMNS.map(({ table }) => table).sort()).toEqual(
    rows.map(row => row.table_name).sort(),
  );
});
