import { imoFrom, staticSentence } from '../../../dev/nmea';
import { expect, test } from '../../support/server';

const tankers = { name: 'Tankers A', type: 'vessel', colour: '#E65100' };
const ships = Array.from({ length: 450 }, (_, index) => ({
  mmsi: 257000001 + index,
  imo: imoFrom(910000 + index),
  name: `SHIP ${index}`,
}));

test('items are stored under their ids, once each, and paged at 200 in the order added', async ({
  roadstead,
}) => {
  await roadstead.hear(...ships.map(staticSentence));
  const ada = await roadstead.admin();
  const list = await ada.post('/lists', {
    ...tankers,
    itemIds: [...ships.map(ship => ship.imo), String(ships[0].mmsi)],
  });
  expect(list.itemCount).toBe(450);
  expect(list.itemIds[0]).toBe((await ada.get(`/vessels/${ships[0].imo}`)).id);

  const pages = [await ada.get(`/lists/${list.id}/items`)];
  while (pages.at(-1).next)
    pages.push(await ada.get(`/lists/${list.id}/items?cursor=${pages.at(-1).next}`));
  expect(pages.map(page => page.items.length)).toEqual([200, 200, 50]);
  expect(pages.flatMap(page => page.items.map(item => item.vessel.name))).toEqual(
    ships.map(ship => ship.name),
  );
});

test('members who change a list at once do not overwrite each other', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const { id } = await ada.post('/lists', { ...tankers, type: 'port', itemIds: ['DEHAM'] });
  await Promise.all([
    ada.post(`/lists/${id}/items`, { itemIds: ['nl rtm'] }),
    ben.post(`/lists/${id}/items`, { itemIds: ['SGSIN', 'NLRTM'] }),
    ben.delete(`/lists/${id}/items/deham`),
    ben.patch(`/lists/${id}`, { showOnMap: true }),
  ]);
  const list = await ada.get(`/lists/${id}`);
  expect(list).toMatchObject({ itemCount: 2, showOnMap: true });
  expect(list.itemIds.sort()).toEqual(['NLRTM', 'SGSIN']);
});

test('bad input is refused with its cause, and saves nothing', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const refusal = async change =>
    (await ada.attempt('POST', '/lists', { ...tankers, ...change })).body.error.message;
  expect(await refusal({ name: '  ' })).toBe('Enter a name for the list');
  expect(await refusal({ name: 'x'.repeat(61) })).toBe('Use at most 60 characters');
  expect(await refusal({ name: 'a\0b' })).toBe('Text cannot hold a NUL character');
  expect(await refusal({ type: undefined })).toBe('type is missing');
  expect(await refusal({ itemIds: ['NLRTM'] })).toBe('No vessel is known as "NLRTM"');
  expect((await ada.attempt('GET', '/lists?cursor=nonsense')).status).toBe(400);
  expect((await ada.get('/lists')).items).toEqual([]);
});
