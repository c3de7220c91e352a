import { SECRET } from '../../../support/access';
import { formWith, uploadPhoto } from '../../../support/media';

const port = { subjectType: 'port', subjectId: 'NLRTM' };
const onNote =
  body =>
  async ({ admin }) => ({
    path: `/notes/${(await admin.post('/notes', { ...port, text: SECRET })).id}`,
    body,
  });
const afterNote =
  (path, body) =>
  async ({ admin }) => {
    await admin.post('/notes', { ...port, text: SECRET });
    return { path, body };
  };

export const cases = {
  'POST /media': {
    member: 'allowed',
    prepare: () => ({ path: '/media', body: formWith('Mine', 'mine.txt', 'text/plain') }),
  },
  'GET /media/:key': {
    member: 'allowed',
    async prepare({ admin }) {
      const upload = await admin.post('/media', formWith(SECRET, 'plan.txt', 'text/plain'));
      return { path: `/media/${upload.storageKey}` };
    },
  },
  'POST /notes': {
    member: 'allowed',
    prepare: async ({ admin }) => ({
      path: '/notes',
      body: { ...port, text: 'Mine', photoKeys: [await uploadPhoto(admin)] },
    }),
  },
  'GET /notes': { member: 'allowed', prepare: afterNote('/notes') },
  'GET /notes/:id': { member: 'allowed', prepare: onNote() },
  'PATCH /notes/:id': { member: 'refused', prepare: onNote({ text: 'Changed' }) },
  'DELETE /notes/:id': { member: 'refused', prepare: onNote() },
  'POST /offline/subjects': {
    member: 'allowed',
    prepare: afterNote('/offline/subjects', { recent: [port] }),
  },
  'POST /offline/dossiers': {
    member: 'allowed',
    prepare: afterNote('/offline/dossiers', { subjects: [port] }),
  },
};
