import { positionSentence, staticSentence } from '../../../dev/nmea';
import { PAGE_SIZE } from '../../../domain/paging';
import { expect, test } from '../../support/server';

const VESSEL_COUNT = 2 * PAGE_SIZE + 20;

/** Names are in reverse list order. Lengths repeat, and every fifth is unknown. */
const REPORTS = Array.from({ length: VESSEL_COUNT }, (_, index) => ({
  mmsi: 538000000 + index,
  name: `HULL ${VESSEL_COUNT - index}`,
  ...(index % 5 > 0 && { loaM: 100 + 10 * (index % 3), beamM: 20 }),
  lat: 10,
  lon: -40 + index / 100,
}));

async function getSortedMmsis(roadstead, query) {
  const admin = await roadstead.admin();
  await roadstead.hear(...REPORTS.flatMap(each => [staticSentence(each), positionSentence(each)]));
  const { id } = await admin.post('/lists', {
    name: 'Hulls',
    type: 'vessel',
    colour: '#112233',
    itemIds: REPORTS.map(({ mmsi }) => mmsi),
  });
  const mmsis = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, next } = await admin.get(`/lists/${id}/items?${query}${cursor}`);
    mmsis.push(...items.map(({ vessel }) => vessel.mmsi));
    cursor = next && `&cursor=${next}`;
  }
  return mmsis;
}

const getMmsis = reports => reports.map(({ mmsi }) => mmsi);

test('names sort with their numbers in numeric order, across pages', async ({ roadstead }) => {
  expect(await getSortedMmsis(roadstead, 'sort=name')).toEqual(getMmsis(REPORTS).toReversed());
});

test('a descending sort keeps ties in list order and unknown values last', async ({
  roadstead,
}) => {
  const expected = REPORTS.toSorted((a, b) => (b.loaM ?? 0) - (a.loaM ?? 0));
  expect(await getSortedMmsis(roadstead, 'sort=loaM&order=desc')).toEqual(getMmsis(expected));
});

test('a sort by a field id that is no UUID keeps the list order', async ({ roadstead }) => {
  expect(await getSortedMmsis(roadstead, `sort=field.${'-'.repeat(36)}`)).toEqual(
    getMmsis(REPORTS),
  );
});
