import { SECRET } from '../../../support/access';
import { uploadPhoto } from '../../../support/media';

const port = { subjectType: 'port', subjectId: 'NLRTM' };
const BODIES = {
  contacts: async () => ({ ...port, name: SECRET }),
  documents: async admin => ({ ...port, fileName: SECRET, storageKey: await uploadPhoto(admin) }),
};
const create = async (kind, admin) => admin.post(`/${kind}`, await BODIES[kind](admin));

const listing = kind => ({
  member: 'allowed',
  async prepare({ admin }) {
    await create(kind, admin);
    return { path: `/${kind}?${new URLSearchParams(port)}` };
  },
});
const adding = kind => ({
  member: 'refused',
  prepare: async ({ admin }) => ({
    path: `/${kind}`,
    body: { ...(await BODIES[kind](admin)), name: 'Mine', fileName: 'Mine' },
  }),
});
const changing = (kind, body) => ({
  member: 'refused',
  prepare: async ({ admin }) => ({ path: `/${kind}/${(await create(kind, admin)).id}`, body }),
});

export const cases = {
  'GET /contacts': listing('contacts'),
  'POST /contacts': adding('contacts'),
  'PUT /contacts/:id': changing('contacts', { name: 'Changed' }),
  'DELETE /contacts/:id': changing('contacts'),
  'GET /documents': listing('documents'),
  'POST /documents': adding('documents'),
  'PATCH /documents/:id': changing('documents', { fileName: 'Changed' }),
  'DELETE /documents/:id': changing('documents'),
};
