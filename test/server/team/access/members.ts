import { SECRET } from '../../../support/access';

let guests = 0;
const inTeam =
  (suffix, body) =>
  ({ admin }) => ({ path: `/teams/${admin.teamId}${suffix}`, body });

const onGuest = body => async world => {
  const guest = await world.roadstead.colleague(world.admin, `Guest ${++guests}`);
  return inTeam(`/members/${guest.user.id}`, body)(world);
};

async function onInvite(world) {
  const { path } = inTeam('/invites')(world);
  return { path: `${path}/${(await world.admin.post(path, { email: 'new@example.test' })).id}` };
}

async function afterAdminWroteToSupport({ admin }) {
  await admin.post('/support/messages', { text: SECRET });
  return { path: '/support/messages' };
}

export const cases = {
  'GET /teams/:teamId': { member: 'allowed', prepare: inTeam('') },
  'PATCH /teams/:teamId': { member: 'refused', prepare: inTeam('', { name: `${SECRET} Line` }) },
  'GET /teams/:teamId/members': { member: 'allowed', prepare: inTeam('/members') },
  'PATCH /teams/:teamId/members/:userId': {
    member: 'refused',
    prepare: onGuest({ role: 'admin' }),
  },
  'DELETE /teams/:teamId/members/:userId': { member: 'refused', prepare: onGuest() },
  'POST /teams/:teamId/invites': {
    member: 'refused',
    prepare: inTeam('/invites', { email: 'new@example.test' }),
  },
  'GET /teams/:teamId/invites': { member: 'refused', prepare: inTeam('/invites') },
  'DELETE /teams/:teamId/invites/:id': { member: 'refused', prepare: onInvite },
  'GET /support/messages': { member: 'allowed', prepare: afterAdminWroteToSupport },
  'POST /support/messages': {
    member: 'allowed',
    prepare: () => ({ path: '/support/messages', body: { text: 'Hello' } }),
  },
};
