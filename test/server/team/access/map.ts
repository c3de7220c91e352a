import { SECRET } from '../../../support/access';

export const cases = {
  'GET /map/lists': {
    member: 'allowed',
    async prepare({ admin }) {
      const list = { name: SECRET, type: 'port', colour: '#112233', itemIds: ['NLRTM'] };
      await admin.post('/lists', { ...list, showOnMap: true });
      return { path: '/map/lists' };
    },
  },
};
