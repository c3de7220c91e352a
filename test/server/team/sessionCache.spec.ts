import { ApiClient } from '../../../dev/apiClient';
import { SESSION_CACHE_TTL_MS } from '../../../server/team/accounts/sessionCache';
import { expect, startRoadstead, test } from '../../support/server';

const getMapStatus = async client => (await client.attempt('GET', '/map/vessels')).status;

async function createCachedSession(roadstead) {
  const user = await roadstead.admin();
  expect(await getMapStatus(user)).toBe(200);
  return user;
}

test('signing out revokes a cached session at once', async ({ roadstead }) => {
  const user = await createCachedSession(roadstead);
  await user.post('/auth/sign-out', {});
  expect(await getMapStatus(user)).toBe(401);
});

test('deleting the account revokes a cached session at once', async ({ roadstead }) => {
  const user = await createCachedSession(roadstead);
  await user.delete('/me');
  expect(await getMapStatus(user)).toBe(401);
});

test('signing out revokes a session that another process has cached', async ({ roadstead }) => {
  const second = await startRoadstead({ DATABASE_URL: roadstead.environment.DATABASE_URL });
  try {
    const user = await roadstead.admin();
    const userOnSecond = new ApiClient(second.address, user.token);
    expect(await getMapStatus(userOnSecond)).toBe(200);
    await user.post('/auth/sign-out', {});
    await expect.poll(() => getMapStatus(userOnSecond)).toBe(401);
  } finally {
    await second.close();
  }
});

test('a session deleted without a signal is refused once its cache entry expires', async ({
  roadstead,
}) => {
  const user = await createCachedSession(roadstead);
  await roadstead.server.services.db.query('DELETE FROM sessions');
  roadstead.clock.advance(SESSION_CACHE_TTL_MS);
  expect(await getMapStatus(user)).toBe(401);
});

test('team data is never served from a cached session', async ({ roadstead }) => {
  const user = await createCachedSession(roadstead);
  await roadstead.server.services.db.query('DELETE FROM sessions');
  expect((await user.attempt('GET', '/map/lists')).status).toBe(401);
});
