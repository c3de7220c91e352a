import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeDevice } from '../support/native/fakeDevice';
import { press, renderApp, type } from '../support/native/renderApp';

const page = (...items) => ({ items, next: null });
const at = '2023-07-04T22:30:00.000Z';
const ship = { teamId: 'northline', subjectType: 'vessel', subjectId: 'v1', subjectName: 'ALPHA' };
const vessel = { id: 'v1', name: 'ALPHA', imo: 9000003, segment: null, position: null, state: {} };
const note = {
  ...ship,
  ...{ id: 'n1', authorId: 'ben', authorName: 'Ben', text: 'All fast', photoKeys: ['key'] },
  ...{ createdAt: at, receivedAt: '2023-07-05T01:00:00.000Z' },
};
const task = {
  ...ship,
  id: 't1',
  assigneeId: null,
  title: 'Inspect the holds',
  dueAt: at,
  dueBasis: 'fixed',
};

async function openShip(script = {}, device = fakeDevice()) {
  const server = await renderApp({
    script: { 'GET /notes': page(note), 'GET /vessels/v1': vessel, ...script },
    platform: device,
  });
  await press('More', 'tab');
  await press(/^Team feed/);
  await screen.findByText('4 Jul 2023 22:30 UTC · arrived 5 Jul 2023 01:00 UTC');
  await press('ALPHA', 'link');
  await screen.findByRole('tab', { name: 'Documents' });
  return server;
}

test('a draft comes back after the app is ended, and never holds over ten photos (B47, B48)', async () => {
  const device = fakeDevice();
  const text = 'Rust. '.repeat(134).slice(0, 800);
  Object.assign(device.photos.state, { offered: 2, camera: 'unasked' });
  const server = await openShip({}, device);
  await press('Add note');
  await type('Note', text);
  await press('Camera');
  await press('Continue');
  await screen.findByText('2 of 10');
  cleanup();
  await server.close();

  await renderApp({ platform: device });
  await press('Continue your note on ALPHA');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(text);
  await press('Open photo 2 of 2');
  await press('Next');
  await screen.findByText('Photo 1 of 2');
  await press('Close');

  await press('Library');
  await screen.findByText('4 of 10');
  device.photos.state.offered = 9;
  await press('Library');
  await screen.findByText('10 of 10');
  expect(screen.getByText(/so 3 were left out/)).toBeOnTheScreen();
  expect(device.photos.state.kept.size).toBe(10);

  await press('Discard draft');
  await press('Discard');
  await waitFor(() => expect(device.photos.state.kept.size).toBe(0));
});

test('refusing the camera gives text-only mode, the library and a link to the settings', async () => {
  const device = fakeDevice();
  Object.assign(device.photos.state, { camera: 'unasked', answer: 'denied' });
  await openShip({}, device);
  await press('Add note');
  await press('Camera');
  await press('Continue');
  await press('Open settings');
  expect(device.photos.openSettings).toHaveBeenCalled();
  expect(screen.getByText('Text-only mode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
});

test('the phone opens documents up to 25 MB, sends larger ones to the web, and dials contacts', async () => {
  const device = fakeDevice();
  const file = (id, sizeBytes) => ({ ...ship, id, fileName: id, storageKey: id, sizeBytes });
  const script = {
    'GET /documents': page(file('fits', 25 * 2 ** 20), file('large', 25 * 2 ** 20 + 1)),
    'GET /contacts': page({ id: 'c1', name: 'Capt. Moe', phone: '+47 (0)2200 0000' }),
  };
  const server = await openShip(script, device);
  Linking.openURL.mockResolvedValue();

  await press('Documents', 'tab');
  await press('Open fits');
  expect(device.files.download.mock.calls[0][1]).toMatchObject({ path: '/media/fits' });
  expect(screen.queryByRole('button', { name: /Open large|Upload/ })).toBeNull();
  await press('Open on web');
  await press('Contacts', 'tab');
  await press(/^Call/, 'link');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    `${server.address}/app/map/vessels/v1?tab=documents`,
    'tel:+4722000000',
  ]);
});

test('a task is planned for a set time, and completed through the queue', async () => {
  const server = await renderApp({ script: { 'GET /tasks': page(task), 'POST /notes': note } });
  const sent = wanted => server.calls.find(({ key }) => key === wanted)?.body;
  await press('More', 'tab');
  await press(/^Tasks/);
  await screen.findByText('Overdue');

  await press('Edit task');
  fireEvent(await screen.findByTestId('date'), 'change', '2023-07-06T08:00');
  await press('Save');
  await waitFor(() => expect(sent('PUT /tasks/t1')?.dueAt).toBe('2023-07-06T08:00:00.000Z'));

  await press('Complete');
  await press('Mark as done');
  await waitFor(() => expect(sent('POST /notes')).toMatchObject({ taskId: 't1', subjectId: 'v1' }));
});

test("the report gives port time and UTC, and opens in the system's viewer (B51)", async () => {
  const device = fakeDevice();
  const visit = { locode: 'ITGOA', portName: 'Genoa', timeZone: 'Europe/Rome', visitAt: at };
  const call = { ...visit, area: 'berth', arrivedAt: at, departedAt: null };
  const report = {
    ...visit,
    vessel,
    madeAt: at,
    calls: [call],
    notes: [note],
    portNoteCount: 0,
    tasks: [task],
  };
  const script = {
    'GET /vessels/v1/port-calls': page(call),
    [`GET /vessels/v1/visits/${encodeURIComponent(at)}/report`]: report,
  };
  await openShip(script, device);
  await press('Port calls', 'tab');
  await press(/report/i);
  await press('Open to print');
  expect(screen.getByText('5 Jul 2023 00:30 UTC+2')).toBeOnTheScreen();
  expect(screen.getByText('4 Jul 2023 22:30 UTC')).toBeOnTheScreen();
  expect(device.files.download.mock.calls[0][1].path).toContain('/report.html');
});
