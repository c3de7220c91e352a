import { DAY } from '../../../domain/time';
import { expect, test } from '../../support/server';

const accept = (person, invite) => person.attempt('POST', `/invites/${invite.id}/accept`);

test('an invitation is mailed, tied to its address in any case, and carries a role', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin('Ada', 'North\r\nBcc: spy@example.test');
  const invite = await ada.post(`/teams/${ada.teamId}/invites`, {
    email: ' KIM@Example.test',
    role: 'admin',
  });
  expect(roadstead.mail.inbox.at(-1)).toMatchObject({
    to: 'kim@example.test',
    text: expect.stringContaining('/app/'),
  });
  expect(roadstead.mail.mailsTo('spy@example.test')).toEqual([]);

  const [kim, stranger] = [await roadstead.person('Kim'), await roadstead.person('Stranger')];
  expect((await stranger.get('/invites')).items).toEqual([]);
  expect((await accept(stranger, invite)).status).toBe(404);
  expect((await kim.get('/invites')).items).toEqual([invite]);
  expect((await accept(kim, invite)).body.memberRoles[kim.user.id]).toBe('admin');
  expect((await accept(kim, invite)).status).toBe(404);
});

test('an invitation ends when it expires, is revoked or its sender stops being an admin', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const rex = await roadstead.colleague(ada, 'Rex', 'admin');
  const kim = await roadstead.person('Kim');
  const inviteBy = admin => admin.post(`/teams/${ada.teamId}/invites`, { email: kim.user.email });
  const endings = [
    () => roadstead.clock.advance(15 * DAY),
    invite => ada.delete(`/teams/${ada.teamId}/invites/${invite.id}`),
    () => ada.patch(`/teams/${ada.teamId}/members/${rex.user.id}`, { role: 'member' }),
  ];
  for (const end of endings) {
    const invite = await inviteBy(rex);
    await end(invite);
    expect((await accept(kim, invite)).status).toBe(404);
  }
});

test('a removed member gets 403 in that team and keeps their others', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const own = await ben.post('/teams', { name: 'Own' });
  await ada.delete(`/teams/${ada.teamId}/members/${ben.user.id}`);
  expect((await ben.attempt('GET', '/lists')).status).toBe(403);
  expect((await ben.get('/me')).teamIds).toEqual([own.id]);
});

test('two admins who leave at once cannot both go', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const rex = await roadstead.colleague(ada, 'Rex', 'admin');
  const leave = person =>
    person.attempt('DELETE', `/teams/${ada.teamId}/members/${person.user.id}`);
  const answers = await Promise.all([ada, rex].map(leave));
  expect(answers.map(answer => answer.status).sort()).toEqual([204, 409]);
});

test('a socket that was open before its user joined a team hears that team', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const kim = await roadstead.person('Kim');
  const { named } = await roadstead.listen(kim);
  await accept(kim, await ada.post(`/teams/${ada.teamId}/invites`, { email: kim.user.email }));
  await ada.post('/lists', { name: 'Ports', type: 'port', colour: '#112233' });
  await expect.poll(() => named('list:changed')).toHaveLength(1);
});
