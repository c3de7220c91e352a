import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ADA, press, renderApp, type } from '../support/native/renderApp';

const page = (...items) => ({ items, next: null });
const EVENT = {
  id: 'e1',
  teamId: 'northline',
  ruleId: 'r1',
  vesselId: 'v1',
  vesselName: 'ALPHA',
  imo: 9000003,
  trigger: 'arrive',
  occurredAt: '2026-03-10T12:00:00Z',
  detail: 'Arrived at Rotterdam',
  read: false,
};
const RULE = {
  id: 'r1',
  subjectType: 'list',
  subjectId: 'l1',
  subjectName: 'Tankers',
  trigger: 'arrive',
  targetType: 'port',
  target: 'NLRTM',
  targetName: 'Rotterdam',
  hours: null,
  includePredicted: false,
  email: false,
  enabled: true,
  disabledReason: null,
};
const fakePush = permitted => ({
  register: jest.fn(async () => permitted),
  onMessage: () => () => {},
  show: jest.fn(async () => {}),
});
const sent = (server, key) => server.calls.find(call => call.key === key)?.body;

async function fire(server, event) {
  server.script['GET /alerts/events'] = page(event);
  server.script['GET /alerts/events/unread'] = { count: 1 };
  await server.emit('alert:event', event);
}

async function optIn() {
  await press('More', 'tab');
  await press(/Settings/);
  fireEvent(await screen.findByLabelText('System notifications'), 'valueChange', true);
  await press('Continue');
}

async function tapMap(...points) {
  for (const [lon, lat] of points) {
    const map = await screen.findByTestId('map');
    await act(async () => map.props.onPress({ lat, lon }, []));
  }
}

async function editRule(script = {}) {
  const server = await renderApp({
    script: { 'GET /alerts': page(RULE), 'GET /alerts/r1': RULE, ...script },
  });
  await press(/Alerts/, 'tab');
  await press('Rules', 'tab');
  await press('Edit: Tankers arrives at Rotterdam');
  return server;
}

test('Acceptance check 6: an arrival gives one event and one notification', async () => {
  const push = fakePush(true);
  const server = await renderApp({ platform: { push } });
  const optedIn = { ...ADA, preferences: { ...ADA.preferences, notifications: true } };
  server.script['PATCH /me'] = () => (server.script['GET /me'] = optedIn);
  await optIn();
  await waitFor(() => expect(screen.getByLabelText('System notifications')).toBeChecked());

  await press(/Alerts/, 'tab');
  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  await fire(server, EVENT);
  await fire(server, EVENT);
  expect(await screen.findAllByText('New')).toHaveLength(1);
  expect(screen.getAllByText(EVENT.detail)).toHaveLength(2);
  expect(push.show.mock.calls).toEqual([[EVENT]]);
});

test('with push denied, the event still reaches the feed', async () => {
  const push = fakePush(false);
  const server = await renderApp({ platform: { push } });
  await optIn();
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await fire(server, EVENT);
  await press(/Alerts/, 'tab');
  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(push.show).not.toHaveBeenCalled();
});

test('Acceptance check 7: a line is two taps, and its crossing is recorded', async () => {
  const server = await editRule();
  await press('Crosses a line', 'radio');
  const coordinates = [
    [3, 53],
    [3, 54],
  ];
  await tapMap(...coordinates);
  expect(screen.getByText('Alert me when a vessel in Tankers crosses the line.')).toBeOnTheScreen();
  await press('Save rule');
  await press('Events', 'tab');
  expect(sent(server, 'PUT /alerts/r1')).toMatchObject({
    trigger: 'lineCross',
    target: { coordinates },
  });

  await fire(server, { ...EVENT, trigger: 'lineCross', detail: 'Crossed the line' });
  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(screen.getAllByText('Crossed the line')).toHaveLength(2);
});

test('a region drawn from the rule editor becomes its target, unless it crosses itself', async () => {
  const server = await editRule({ 'POST /regions': ({ body }) => ({ ...body, id: 'g1' }) });
  await press('Region', 'radio');
  await press('Region: Choose a region');
  await press('Draw a region');
  await type('Name', 'Dogger');
  await tapMap([1, 54], [3, 54], [1, 56], [3, 56]);
  await press('Save region');
  expect(await screen.findByText(/The outline crosses itself/)).toBeOnTheScreen();
  await press('Undo the last corner');
  await press('Save region');
  expect(
    await screen.findByText('Alert me when a vessel in Tankers enters Dogger.'),
  ).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  await press('Regions');
  expect(await screen.findByText('No region found')).toBeOnTheScreen();
  expect(sent(server, 'PUT /alerts/r1')).toBeUndefined();
});
