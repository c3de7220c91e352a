import { SECRET } from '../../../support/access';
import { callAtRotterdam, hearShip } from '../../../support/portVisit';

const plan = {
  subjectType: 'port',
  subjectId: 'NLRTM',
  title: 'Mine',
  dueAt: '2027-01-07T12:00:00Z',
};
const createTask = admin => admin.post('/tasks', { ...plan, title: SECRET });

const onTask = (suffix, body) => ({
  member: 'refused',
  prepare: async ({ admin }) => ({ path: `/tasks/${(await createTask(admin)).id}${suffix}`, body }),
});

const report = ending => ({
  member: 'allowed',
  async prepare({ roadstead, admin }) {
    const ship = await hearShip(roadstead, admin);
    const visitAt = await callAtRotterdam(roadstead, admin);
    await admin.post('/notes', { ...ship, text: SECRET });
    return { path: `/vessels/${ship.subjectId}/visits/${visitAt}/report${ending}` };
  },
});

export const cases = {
  'GET /tasks': {
    member: 'allowed',
    prepare: ({ admin }) => createTask(admin).then(() => ({ path: '/tasks' })),
  },
  'POST /tasks': {
    member: 'allowed',
    prepare: ({ admin }) => ({ path: '/tasks', body: { ...plan, assigneeId: admin.user.id } }),
  },
  'PUT /tasks/:id': onTask('', plan),
  'POST /tasks/:id/reopen': onTask('/reopen'),
  'DELETE /tasks/:id': onTask(''),
  'GET /vessels/:imo/visits/:visitAt/report': report(''),
  'GET /vessels/:imo/visits/:visitAt/report.html': report('.html'),
};
