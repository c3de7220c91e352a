import { readdirSync } from 'node:fs';
import { ApiClient } from '../../../dev/apiClient';
import { positionSentence, staticSentence } from '../../../dev/nmea';
import { SOCKET_EVENTS } from '../../../domain/events';
import { SECRET } from '../../support/access';
import { expect, test } from '../../support/server';

const table = Object.assign(
  {},
  ...readdirSync(`${__dirname}/access`).map(file => require(`./access/${file}`).cases),
);

const TEAM_ACCESS = ['viewer', 'member', 'admin'];
const OPEN_ROUTES = ['GET /health', 'GET /health/ready', 'POST /auth/start', 'POST /auth/verify'];
const UUID = /[0-9a-f]{8}-[0-9a-f]{4}-/;

/** Who may hear each socket event that something the admin did has caused. */
const AUDIENCES = {
  everyone: ['layer:changed', 'bunker:changed'],
  team: [
    'note:new',
    'note:changed',
    'note:deleted',
    'document:changed',
    'contact:changed',
    'task:assigned',
    'task:changed',
    'list:changed',
    'field:changed',
    'cost:changed',
    'region:changed',
    'team:changed',
  ],
  owner: ['alert:event', 'alert:read', 'rule:changed', 'account:changed', 'support:message'],
};

const nameOf = route => `${route.method} ${route.path}`;
const routesWith = (roadstead, accesses) =>
  roadstead.server.routes.filter(route => accesses.includes(route.access));

test('the table holds every team route and socket event', ({ roadstead }) => {
  expect(Object.keys(table).sort()).toEqual(routesWith(roadstead, TEAM_ACCESS).map(nameOf).sort());
  expect(Object.values(AUDIENCES).flat().sort()).toEqual(Object.keys(SOCKET_EVENTS).sort());
});

test('only sign-in and health are open, and no token stands in for the other kind', async ({
  roadstead,
}) => {
  expect(routesWith(roadstead, ['public']).map(nameOf).sort()).toEqual(OPEN_ROUTES);
  const admin = await roadstead.admin();
  for (const route of routesWith(roadstead, ['operator', 'user', ...TEAM_ACCESS])) {
    const wrongKind = route.access === 'operator' ? admin : roadstead.operator;
    for (const caller of [roadstead.visitor, wrongKind]) {
      const { status } = await caller.attempt(route.method, route.path.replace(/:\w+/g, '1'));
      expect.soft(status, nameOf(route)).toBe(401);
    }
  }
});

async function assemble(roadstead) {
  const ship = { mmsi: 257000001, imo: 9000003, name: 'ALPHA', shipType: 80, loaM: 183, beamM: 32 };
  await roadstead.hear(
    staticSentence(ship),
    positionSentence({ ...ship, lat: 53, lon: 3, sogKn: 12 }),
  );
  const admin = await roadstead.admin();
  const people = {
    admin,
    member: await roadstead.colleague(admin),
    removed: await roadstead.colleague(admin, 'Rex Removed', 'admin'),
    outsider: await roadstead.admin('Olga Outsider', 'Rival Chartering'),
  };
  const ears = {};
  for (const [name, person] of Object.entries(people)) ears[name] = await roadstead.listen(person);
  await admin.delete(`/teams/${admin.teamId}/members/${people.removed.user.id}`);
  return { ...people, ears, roadstead, vessel: await admin.get(`/vessels/${ship.imo}`) };
}

test('no team route or event reaches an outsider or a removed member', async ({ roadstead }) => {
  const world = await assemble(roadstead);
  const { admin, member, removed, outsider, ears } = world;
  const intruder = new ApiClient(roadstead.address, outsider.token, admin.teamId);

  for (const [name, { member: verdict, inOwnTeam, prepare }] of Object.entries(table)) {
    const { path, body } = await prepare(world);
    const callAs = caller => caller.attempt(name.split(' ')[0], path, body);

    expect.soft((await callAs(intruder)).status, `${name} as an outsider`).toBe(403);
    expect.soft((await callAs(removed)).status, `${name} as a removed member`).toBe(403);

    const fromOutside = await callAs(outsider);
    const sent = path + JSON.stringify(body);
    if (UUID.test(sent) && inOwnTeam !== 'allowed') {
      expect
        .soft([400, 403, 404, 409, 422], `${name} from another team`)
        .toContain(fromOutside.status);
    }
    if (!sent.includes(SECRET)) {
      expect
        .soft(JSON.stringify(fromOutside.body), `${name} from another team`)
        .not.toContain(SECRET);
    }

    if (verdict === 'refused') {
      expect.soft([403, 404], `${name} as a member`).toContain((await callAs(member)).status);
    }
    // Proves that the call was sound, and that the refused ones left its subject in place.
    const rightful = await callAs(verdict === 'refused' ? admin : member);
    expect
      .soft(rightful.status, `${name}: ${JSON.stringify(rightful.body).slice(0, 200)}`)
      .toBeLessThan(300);
  }

  // Events keep their order, so once this one is heard, every earlier one has been.
  roadstead.server.services.rooms.toEveryone('layer:changed', { last: true });
  for (const { events } of Object.values(ears))
    await expect.poll(() => events.some(([, { last }]) => last)).toBe(true);

  const heardBy = name => ears[name].events.map(([event]) => event);
  const allowedOutside = [...AUDIENCES.everyone, 'account:changed'];
  expect(heardBy('removed').filter(event => !allowedOutside.includes(event))).toEqual([]);
  expect(JSON.stringify(ears.outsider.events)).not.toMatch(new RegExp(`${SECRET}|${admin.teamId}`));
  expect([...heardBy('admin'), ...heardBy('member')]).toEqual(
    expect.arrayContaining(AUDIENCES.team),
  );
});
