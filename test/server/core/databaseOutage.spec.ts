import { setConnectionsAllowed } from '../../../dev/databases';
import { queueJob, runJobs } from '../../../server/core/jobs';
import { expect, test } from '../../support/server';

test.use({ settings: { LOG_LEVEL: 'silent' } });

const getReadinessStatus = async ({ visitor }) =>
  (await visitor.attempt('GET', '/health/ready')).status;

test('after a database outage the server releases every connection when it stops', async ({
  roadstead,
}) => {
  const { db } = roadstead.server.services;
  await setConnectionsAllowed(roadstead.database, false);
  await expect.poll(() => getReadinessStatus(roadstead)).toBe(503);
  await setConnectionsAllowed(roadstead.database, true);
  await expect.poll(() => getReadinessStatus(roadstead)).toBe(200);

  await roadstead.stop();
  expect(db.totalCount).toBe(0);
});

test('jobs run again after the database goes down during one', async ({ roadstead }) => {
  const { db } = roadstead.server.services;
  const errorMessages = [];
  const log = { debug() {}, warn() {}, error: message => errorMessages.push(message) };
  let runCount = 0;
  const stopJobs = await runJobs(db, log, [
    { name: 'start_outage', run: () => setConnectionsAllowed(roadstead.database, false) },
    { name: 'count_run', run: async () => void runCount++ },
  ]);
  try {
    await queueJob(db, 'start_outage');
    await expect.poll(() => errorMessages.join()).toContain('Failed to complete jobs');
    await setConnectionsAllowed(roadstead.database, true);

    await queueJob(db, 'count_run');
    await expect.poll(() => runCount).toBe(1);
  } finally {
    await stopJobs();
  }
});
