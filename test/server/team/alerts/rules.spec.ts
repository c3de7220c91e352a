import { ApiClient } from '../../../../dev/apiClient';
import { positionSentence, staticSentence } from '../../../../dev/nmea';
import { readSettings } from '../../../../server/core/settings';
import { realParts } from '../../../../server/parts';
import { start } from '../../../../server/start';
import { feedOf, launchShip, line, minutes } from '../../../support/alerts';
import { expect, test } from '../../../support/server';

const MERIDIAN = line([-30, 39], [-30, 41]);
/** Steps that take a ship across that line, starting from the west. */
const crossing = (minute, times = 1) =>
  Array.from({ length: times + 1 }, (_, leg) => [minute + 30 * leg, 40, leg % 2 ? -29.95 : -30.05]);

test('a rule that cannot work is refused with the reason', async ({ roadstead }) => {
  const [ada, eve] = [await roadstead.admin(), await roadstead.admin('Eve', 'Rivals')];
  const ship = await launchShip(roadstead, ada);
  const list = (user, type) => user.post('/lists', { name: 'L', type, colour: '#112233' });
  const bowTie = {
    type: 'Polygon',
    coordinates: [
      [
        [179, 0],
        [-179, 1],
        [-179, 0],
        [179, 1],
      ],
    ],
  };
  const refusals = [
    [
      { trigger: 'lineCross', targetType: 'line', target: line([1, 1], [1, 1]) },
      400,
      /two different/,
    ],
    [{ trigger: 'lineCross', targetType: 'line', target: line([1, 1], [1, 95]) }, 400, /latitude/],
    [{ trigger: 'lineCross', targetType: 'line', target: { type: 'Point' } }, 400, /two different/],
    [{ trigger: 'lineCross' }, 400, /needs the target type line/],
    [{ targetType: 'line', target: MERIDIAN }, 400, /port or anchorage or region/],
    [{ targetType: 'region', target: bowTie }, 400, /crosses itself/],
    [
      { targetType: 'region', target: { type: 'Polygon', coordinates: [[]] } },
      400,
      /three corners/,
    ],
    [{ targetType: 'region', target: 'sea:atlantis' }, 404, /Region not found/],
    [{ target: 'XXNOP' }, 400, /No port is known/],
    [{ trigger: 'silent', target: null, hours: 0 }, 400, /hours/],
    [{ subjectId: 'v999' }, 404, /Vessel not found/],
    [{ subjectType: 'list', subjectId: (await list(eve, 'vessel')).id }, 404, /List not found/],
    [{ subjectType: 'list', subjectId: (await list(ada, 'port')).id }, 400, /list of vessels/],
  ];
  const good = {
    subjectType: 'vessel',
    subjectId: ship.id,
    trigger: 'arrive',
    targetType: 'port',
    target: 'NLRTM',
  };
  for (const [change, status, message] of refusals) {
    expect(await ada.attempt('POST', '/alerts', { ...good, ...change })).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(message) } },
    });
  }
  const saved = await ada.post('/alerts', good);
  expect(saved).toMatchObject({
    ...good,
    enabled: true,
    includePredicted: false,
    ownerId: ada.user.id,
  });
  expect((await ada.get('/alerts')).items).toEqual([saved]);
});

test('a list rule follows the members, and is disabled with its list', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const leaver = await launchShip(roadstead, ada);
  const joiner = await launchShip(roadstead, ada, { mmsi: 257000002, name: 'BRAVO' });
  const list = await ada.post('/lists', {
    name: 'Fleet',
    type: 'vessel',
    colour: '#112233',
    itemIds: [leaver.id],
  });
  const rule = await leaver.rule('lineCross', 'line', MERIDIAN, {
    subjectType: 'list',
    subjectId: list.id,
  });
  await ada.post(`/lists/${list.id}/items`, { itemIds: [joiner.id] });
  await ada.delete(`/lists/${list.id}/items/${leaver.id}`);
  await Promise.all([leaver.sail(...crossing(0)), joiner.sail(...crossing(0))]);

  await ada.patch(`/alerts/${rule.id}`, { enabled: false });
  await joiner.sail(...crossing(60));
  await ada.patch(`/alerts/${rule.id}`, { enabled: true });
  await ada.delete(`/lists/${list.id}`);
  await joiner.sail(...crossing(120));
  expect(await ada.get(`/alerts/${rule.id}`)).toMatchObject({
    subjectName: 'Fleet',
    enabled: false,
    disabledReason: 'Its list was deleted',
  });
  expect((await ada.attempt('PATCH', `/alerts/${rule.id}`, { enabled: true })).status).toBe(409);
  await ada.delete(`/alerts/${rule.id}`);
  expect((await ada.get('/alerts/events')).items).toMatchObject([
    { vesselName: 'BRAVO', ruleId: rule.id },
  ]);
});

test('a rule stays with the hull when her MMSI passes on (B22)', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const alpha = await launchShip(roadstead, ada, { imo: 9000003 });
  await alpha.rule('lineCross', 'line', MERIDIAN);
  const renamed = { mmsi: 538000001, imo: 9000003, name: 'ALPHA II' };
  const bravo = { mmsi: 257000001, imo: 9000015, name: 'BRAVO' };
  for (const [ship, from] of [
    [renamed, 100_000],
    [bravo, 200_000],
  ]) {
    await roadstead.hear(
      ...[0, 6].map(later => staticSentence({ ...ship, at: minutes(from + later) })),
      ...crossing(from + 10).map(([minute, lat, lon]) =>
        positionSentence({ ...ship, at: minutes(minute), lat, lon, sogKn: 12 }),
      ),
    );
  }
  expect((await ada.get('/alerts/events')).items).toMatchObject([
    { imo: 9000003, vesselId: alpha.id, vesselName: 'ALPHA II' },
  ]);
});

test('events reach only their owner, a burst in one mail, and end with membership (B33, B55)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const [ben, cal] = [await roadstead.colleague(ada), await roadstead.colleague(ada, 'Cal')];
  const ship = await launchShip(roadstead, ada);
  for (const owner of [ben, cal])
    await ship.rule('lineCross', 'line', MERIDIAN, { email: true }, owner);
  const sockets = await Promise.all([ada, ben].map(roadstead.listen));
  const alertMails = user =>
    roadstead.mail.mailsTo(user.user.email).filter(({ subject }) => subject.includes('ALPHA'));

  await ada.delete(`/teams/${ada.teamId}/members/${ben.user.id}`);
  for (const step of crossing(0, 3)) await ship.sail(step);
  await expect.poll(() => alertMails(cal)).toHaveLength(1);
  expect(alertMails(cal)[0].subject).toMatch(
    /^ALPHA: Crossed the line eastbound.*, and 2 more alerts$/,
  );
  expect(alertMails(cal)[0].text).toContain(`/app/alerts/vessels/${ship.id}`);
  expect(alertMails(ben)).toEqual([]);
  expect(sockets.flatMap(socket => socket.named('alert:event'))).toEqual([]);
  expect(await feedOf(ada)).toEqual([]);

  const { items } = await cal.get('/alerts/events');
  expect(items.map(({ read }) => read)).toEqual([false, false, false]);
  await ada.post('/alerts/events/read', { ids: [items[1].id] });
  await cal.post('/alerts/events/read', { ids: [items[0].id] });
  expect((await cal.get('/alerts/events?unread=true')).items).toEqual(items.slice(1));
  await cal.post('/alerts/events/read', {});
  expect(await cal.get('/alerts/events/unread')).toEqual({ count: 0 });
});

test('a dead mail server loses no event, and the mail follows when it is back', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  await ship.rule('lineCross', 'line', MERIDIAN, { email: true });
  const { mailer } = roadstead.server.services;
  const { send } = mailer;
  mailer.send = mail => send(mail).finally(() => roadstead.mail.setRefusing(false));
  roadstead.mail.setRefusing(true);
  await ship.sail(...crossing(0, 201));

  const first = await ada.get('/alerts/events');
  const second = await ada.get(`/alerts/events?cursor=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([200, 1, null]);
  await expect.poll(() => roadstead.mail.inbox.at(-1).text).toContain('And 151 more alerts.');
});

test('a broken rule, or one deleted while a batch is stored, stops nothing else', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  const [broken, doomed, sound] = await Promise.all(
    [1, 2, 3].map(() => ship.rule('lineCross', 'line', MERIDIAN)),
  );
  const { db, signals, log } = roadstead.server.services;
  log.level = 'silent';
  await db.query(`UPDATE alert_rules SET target = '{"type": "LineString"}' WHERE id = $1`, [
    broken.id,
  ]);
  await signals.send('rule', broken.id);
  await db.query('DELETE FROM alert_rules WHERE id = $1', [doomed.id]);
  await ship.sail([0, 40, -30.05], [15, 40, -29.999]);
  expect((await ada.get('/alerts/events')).items).toMatchObject([{ ruleId: sound.id }]);
});

test('a rule saved through another process is in force when saving returns', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  const second = await start(realParts(readSettings(roadstead.environment)));
  try {
    const elsewhere = new ApiClient(second.address, ada.token, ada.teamId);
    const socket = await roadstead.listen(elsewhere);
    const rule = await ship.rule('lineCross', 'line', MERIDIAN, {}, elsewhere);
    await ship.sail(...crossing(0));
    await expect.poll(() => socket.named('alert:event')).toMatchObject([{ ruleId: rule.id }]);
  } finally {
    await second.stop();
  }
});
