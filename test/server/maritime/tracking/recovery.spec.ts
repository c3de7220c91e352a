import { spawn } from 'node:child_process';
import { on } from 'node:events';
import { ApiClient } from '../../../../dev/apiClient';
import { positionSentence } from '../../../../dev/nmea';
import { HOUR, MINUTE } from '../../../../domain/time';
import { rows } from '../../../../server/core/database';
import { createLog } from '../../../../server/core/log';
import { readSettings } from '../../../../server/core/settings';
import { Watchers } from '../../../../server/maritime/tracking/watchers';
import { realParts } from '../../../../server/parts';
import { start } from '../../../../server/start';
import { expect, test } from '../../../support/server';

const mmsi = 257000001;
const START = Date.now() - 10 * HOUR;
/** She crosses 40° N with every report. */
const crossing = turn =>
  positionSentence({
    mmsi,
    at: START + turn * 30 * MINUTE,
    lat: turn % 2 ? 40.05 : 39.95,
    lon: -30,
    sogKn: 12,
  });

async function watchCrossings(roadstead) {
  await roadstead.hear(crossing(0));
  const ada = await roadstead.admin();
  const target = {
    type: 'LineString',
    coordinates: [
      [-30.5, 40],
      [-29.5, 40],
    ],
  };
  await ada.post('/alerts', {
    subjectType: 'vessel',
    subjectId: mmsi,
    trigger: 'lineCross',
    target,
  });
  const count = async path => (await ada.get(path)).items.length;
  return {
    ada,
    events: () => count('/alerts/events'),
    points: () => count(`/vessels/${mmsi}/track`),
  };
}

/** Breaks the next transaction that stores a position, just before or just after its commit. */
function breakNextCommit(pool, when) {
  const fault = { happened: false };
  pool.on('acquire', client => {
    const { query } = Object.getPrototypeOf(client);
    let isBatch = false;
    client.query = (sql, ...rest) => {
      isBatch ||= String(sql).startsWith('INSERT INTO fleet_moves');
      if (sql !== 'COMMIT' || !isBatch || fault.happened) return query.call(client, sql, ...rest);
      fault.happened = true;
      const lost = () => Promise.reject(new Error('Connection lost'));
      return when === 'after' ? query.call(client, sql).then(lost) : lost();
    };
  });
  return fault;
}

async function spawnFromSource(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const [output] of on(child.stdout, 'data')) if (output.includes('listening')) break;
  return child;
}

test.use({ settings: { LOG_LEVEL: 'silent' } });

test('a commit whose answer is lost counts once, whether or not it went through', async ({
  roadstead,
}) => {
  const { ada, events, points } = await watchCrossings(roadstead);
  const { db, fleet } = roadstead.server.services;
  const socket = await roadstead.listen(ada);
  for (const [index, when] of ['before', 'after'].entries()) {
    const fault = breakNextCommit(db, when);
    await roadstead.hear(
      crossing(index + 1),
      positionSentence({ mmsi: mmsi + index + 1, lat: 1, lon: 1 }),
    );
    expect(fault.happened).toBe(true);
  }
  expect([await events(), await points(), fleet.all().length]).toEqual([2, 3, 3]);
  expect(await rows(db, 'SELECT key FROM vessels ORDER BY key')).toEqual(
    fleet.all().map(({ key }) => ({ key })),
  );
  await expect.poll(() => socket.named('alert:event')).toHaveLength(2);
});

test('a watcher that throws, or whose rows cannot be written, does not stop the feed', async ({
  roadstead,
}) => {
  const seen = [];
  const steps = [{ onTick: () => JSON.parse('{') }, { onTick: now => seen.push(now) }];
  new Watchers(steps, createLog({ LOG_LEVEL: 'silent' })).onTick(1, undefined);
  expect(seen).toEqual([1]);

  const { events, points } = await watchCrossings(roadstead);
  await roadstead.server.services.db.query('ALTER TABLE alert_events ADD CHECK (false)');
  await roadstead.hear(crossing(1));
  expect([await events(), await points()]).toEqual([0, 2]);
});

test('a process with no feed follows the fleet and its silence, and a report pushed to both fires once', async ({
  roadstead,
}) => {
  const { events } = await watchCrossings(roadstead);
  const settings = readSettings({ ...roadstead.environment, AIS_FEEDS: '' });
  const second = await start({ ...realParts(settings), now: roadstead.clock.now });
  try {
    const { fleet } = second.services;
    const push = text =>
      new ApiClient(second.address, settings.OPERATOR_TOKEN).post('/operator/ais', text);
    await push(crossing(1));
    expect(fleet.find(mmsi).fix.lat).toBe(40.05);
    await Promise.all([push(crossing(2)), roadstead.hear(crossing(2))]);
    await roadstead.hear(crossing(3));
    await expect.poll(() => fleet.find(mmsi).fix.lat).toBe(40.05);
    expect([await events(), fleet.isTracking(), fleet.silentSince()]).toEqual([3, false, null]);
    roadstead.clock.advance(HOUR);
    expect(fleet.silentSince()).toEqual(expect.any(Number));
  } finally {
    await second.stop();
  }
});

test("killing the feed's owner hands the feed over and fires no alert twice", async ({
  roadstead,
}) => {
  const { events, points } = await watchCrossings(roadstead);
  await roadstead.stop();
  const owner = await spawnFromSource(roadstead.environment);
  try {
    await roadstead.restart();
    await roadstead.feed.send([crossing(1)]);
    await expect.poll(events).toBe(1);
    expect(roadstead.server.services.fleet.isTracking()).toBe(false);
    // A provider that repeats its last reports to each new connection.
    roadstead.feed.server.once('connection', socket =>
      socket.write(`${[0, 1, 2].map(crossing).join('\n')}\n`),
    );
  } finally {
    owner.kill('SIGKILL');
  }
  await expect.poll(events, { timeout: 20_000 }).toBe(2);
  expect(await points()).toBe(3);
});
