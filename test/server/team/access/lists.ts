import { SECRET } from '../../../support/access';

const newList = { name: SECRET, type: 'port', colour: '#112233', itemIds: ['NLRTM'] };
const onList =
  (suffix, body) =>
  async ({ admin }) => ({
    path: `/lists/${(await admin.post('/lists', newList)).id}${suffix}`,
    body,
  });

export const cases = {
  'POST /lists': {
    member: 'allowed',
    prepare: () => ({ path: '/lists', body: { ...newList, name: 'Mine' } }),
  },
  'GET /lists/:id': { member: 'allowed', prepare: onList('') },
  'GET /lists': { member: 'allowed', prepare: () => ({ path: '/lists' }) },
  'PATCH /lists/:id': { member: 'refused', prepare: onList('', { name: 'Renamed' }) },
  'DELETE /lists/:id': { member: 'refused', prepare: onList('') },
  'GET /lists/:id/items': { member: 'allowed', prepare: onList('/items') },
  'POST /lists/:id/items': { member: 'allowed', prepare: onList('/items', { itemIds: ['SGSIN'] }) },
  'DELETE /lists/:id/items/:itemId': { member: 'allowed', prepare: onList('/items/NLRTM') },
};
