import { SECRET } from '../../../support/access';
import { box } from '../../../support/alerts';

const region = { name: SECRET, geometry: box(51, 52, 2, 3) };
const ruleOn = (vessel, target) => ({
  subjectType: 'vessel',
  subjectId: vessel.id,
  trigger: 'arrive',
  targetType: 'region',
  target,
});

const withRegion =
  call =>
  async ({ admin, vessel }) => {
    const { id } = await admin.post('/regions', region);
    return call(id, ruleOn(vessel, id), admin);
  };
const onRegion = body => withRegion(id => ({ path: `/regions/${id}`, body }));
const withRule = call =>
  withRegion(async (_id, rule, admin) => call((await admin.post('/alerts', rule)).id, rule));
const onRule = body => withRule((id, rule) => ({ path: `/alerts/${id}`, body: body?.(rule) }));

export const cases = {
  'GET /regions': { member: 'allowed', prepare: withRegion(() => ({ path: '/regions' })) },
  'POST /regions': {
    member: 'allowed',
    prepare: () => ({ path: '/regions', body: { ...region, name: 'Mine' } }),
  },
  'GET /regions/:id': { member: 'allowed', prepare: onRegion() },
  'PUT /regions/:id': { member: 'refused', prepare: onRegion({ ...region, name: 'Renamed' }) },
  'DELETE /regions/:id': { member: 'refused', prepare: onRegion() },
  'GET /alerts': { member: 'allowed', prepare: withRule(() => ({ path: '/alerts' })) },
  'POST /alerts': {
    member: 'allowed',
    prepare: withRegion((_id, body) => ({ path: '/alerts', body })),
  },
  'GET /alerts/:id': { member: 'refused', prepare: onRule() },
  'PUT /alerts/:id': { member: 'refused', prepare: onRule(rule => rule) },
  'PATCH /alerts/:id': { member: 'refused', prepare: onRule(() => ({ enabled: false })) },
  'DELETE /alerts/:id': { member: 'refused', prepare: onRule() },
  'GET /alerts/events': { member: 'allowed', prepare: () => ({ path: '/alerts/events' }) },
  'GET /alerts/events/unread': {
    member: 'allowed',
    prepare: () => ({ path: '/alerts/events/unread' }),
  },
  'POST /alerts/events/read': {
    member: 'allowed',
    prepare: () => ({ path: '/alerts/events/read', body: {} }),
  },
};
