import { ApiClient } from '../../../dev/apiClient';
import { DAY, MINUTE } from '../../../domain/time';
import { expect, test } from '../../support/server';

const email = 'kim@example.test';

async function newCode({ visitor, mail }, address = email) {
  await visitor.post('/auth/start', { email: address });
  return mail.lastCode(address);
}
const verify = ({ visitor }, proof) => visitor.attempt('POST', '/auth/verify', { email, ...proof });
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a mailed code makes the account, works once and is stored hashed', async ({ roadstead }) => {
  const code = await newCode(roadstead, 'Kim@Example.TEST');
  const { db } = roadstead.server.services;
  expect((await db.query('SELECT code_hash FROM sign_in_codes')).rows[0].code_hash).not.toContain(
    code,
  );

  const answers = await Promise.all([verify(roadstead, { code }), verify(roadstead, { code })]);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 401]);
  const { token, user } = answers.find(answer => answer.status === 200).body;
  expect(user).toMatchObject({ email, displayName: '', teamIds: [] });
  expect(await new ApiClient(roadstead.address, token).get('/me')).toEqual(user);
  expect(
    (await db.query('SELECT token_hash FROM sessions')).rows[0].token_hash.includes(token),
  ).toBe(false);
});

test('a code expires after ten minutes', async ({ roadstead }) => {
  const code = await newCode(roadstead);
  roadstead.clock.advance(10 * MINUTE + 1000);
  expect((await verify(roadstead, { code })).status).toBe(401);
});

test('a new code buys no further guesses, even when guesses come at once', async ({
  roadstead,
}) => {
  const wrong = otherThan(await newCode(roadstead));
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () => verify(roadstead, { code: wrong })),
  );
  expect(guesses.filter(guess => guess.status === 401)).toHaveLength(5);
  expect((await verify(roadstead, { code: await newCode(roadstead) })).status).toBe(429);

  roadstead.clock.advance(11 * MINUTE);
  expect((await verify(roadstead, { code: await newCode(roadstead) })).status).toBe(200);
});

test('a password signs in, and replacing it takes a code and ends other sessions', async ({
  roadstead,
}) => {
  const kim = await roadstead.person('Kim');
  await kim.put('/me/password', { password: 'first password' });
  const other = new ApiClient(
    roadstead.address,
    (await verify(roadstead, { password: 'first password' })).body.token,
  );
  expect((await other.get('/me')).hasPassword).toBe(true);

  const change = { password: 'second password' };
  const code = await newCode(roadstead);
  expect((await kim.attempt('PUT', '/me/password', change)).status).toBe(400);
  expect(
    (await kim.attempt('PUT', '/me/password', { ...change, code: otherThan(code) })).status,
  ).toBe(403);
  await kim.put('/me/password', { ...change, code });
  expect((await other.attempt('GET', '/me')).status).toBe(401);
  expect((await verify(roadstead, { password: 'first password' })).status).toBe(401);
  expect((await verify(roadstead, change)).status).toBe(200);
});

test('a mail failure says so', async ({ roadstead }) => {
  roadstead.server.services.log.level = 'silent';
  roadstead.mail.setRefusing(true);
  expect(await roadstead.visitor.attempt('POST', '/auth/start', { email })).toMatchObject({
    status: 503,
    body: { error: { code: 'mail_failed' } },
  });
});

test('signing out everywhere ends every session and socket', async ({ roadstead }) => {
  const [phone, desk] = [await roadstead.person('Kim'), await roadstead.person('Kim')];
  const { socket } = await roadstead.listen(phone);
  await desk.post('/auth/sign-out', { everywhere: true });
  expect((await phone.attempt('GET', '/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(roadstead.listen(phone)).rejects.toThrow('signed_out');
});

test('a session lasts while it is used, and ends when it is not', async ({ roadstead }) => {
  const kim = await roadstead.person('Kim');
  for (const [days, status] of [
    [80, 200],
    [80, 200],
    [91, 401],
  ]) {
    roadstead.clock.advance(days * DAY);
    expect((await kim.attempt('GET', '/me')).status).toBe(status);
  }
});

test('deleting an account forgets the person, but never leaves a team without an admin', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  await ben.post('/lists', { name: 'By Ben', type: 'port', colour: '#112233' });
  expect((await ada.attempt('DELETE', '/me')).body.error.code).toBe('last_admin');

  await ben.delete('/me');
  expect((await ben.attempt('GET', '/me')).status).toBe(401);
  expect((await ada.get('/lists')).items).toHaveLength(1);
  expect((await roadstead.person('Ben Member')).user.id).not.toBe(ben.user.id);

  await ada.delete('/me');
  expect((await roadstead.server.services.db.query('SELECT FROM teams')).rowCount).toBe(0);
});

test.describe('with SIGN_UP set to a list', () => {
  test.use({ settings: { SIGN_UP: 'Ada.Admin@example.test, harbour.test' } });

  test('only the listed and the invited get a code, and no answer tells them apart', async ({
    roadstead,
  }) => {
    const ada = await roadstead.admin();
    const answersFor = async address => [
      await roadstead.visitor.attempt('POST', '/auth/start', { email: address }),
      await verify(roadstead, { email: address, code: '0000000' }),
      await verify(roadstead, { email: address, password: 'guess' }),
    ];
    expect(await answersFor(email)).toEqual(await answersFor(ada.user.email));
    expect(roadstead.mail.lastCode(email)).toBeUndefined();
    expect(await newCode(roadstead, 'x@notharbour.test')).toBeUndefined();
    expect(await newCode(roadstead, 'x@harbour.test')).toHaveLength(6);

    await ada.post(`/teams/${ada.teamId}/invites`, { email });
    expect((await verify(roadstead, { code: await newCode(roadstead) })).status).toBe(200);
  });
});
