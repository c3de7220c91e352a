import { screen, waitFor } from '@testing-library/react-native';
import { ADA, press, renderApp, type, waitForQuery } from '../support/native/renderApp';

const unknown = names => Object.fromEntries(names.split(' ').map(name => [name, null]));
const page = (...items) => ({ items, next: null });

const VESSEL = {
  ...unknown('imo callSign draftM draftBasis yearBuilt dwt gt broadcastName'),
  id: 'v1',
  mmsi: 244790070,
  name: 'MIA AMORE',
  flag: 'NL',
  segment: 'Cargo',
  subSegment: 'Inland',
  subSegmentEstimated: true,
  loaM: 110,
  beamM: 10,
  formerNames: [],
  source: 'Replay',
  position: {
    ...unknown('sogKn cogDeg headingDeg reportedDest reportedEta draughtM'),
    ts: '2020-01-01T00:00:00Z',
    lat: 51.95,
    lon: 4.05,
    navStatus: 5,
    stale: true,
  },
  state: { loadCondition: 'unknown', portNames: {} },
};
const OWNER = { id: 'owner', subjectType: 'vessel', name: 'Owner', type: 'text', choices: [] };
const HIRE = { ...OWNER, id: 'hire', name: 'Hire', type: 'number' };
const LIST = { id: 'barges', type: 'vessel', name: 'Barges', colour: '#112233', itemCount: 1 };
const SCRIPT = {
  'GET /vessels/search': { ...page(VESSEL), total: 1, hidden: { count: 0, unknown: [] } },
  'GET /vessels/v1': VESSEL,
  'GET /fields': page(OWNER, HIRE),
  'GET /field-values': { values: { owner: 'Acme' } },
  'GET /lists': page(LIST),
  'GET /lists/barges': LIST,
  'GET /lists/barges/items': page({ id: 'v1', vessel: VESSEL, fields: { owner: 'Acme' } }),
};

const expectCall = (server, key, call) =>
  waitFor(() => expect(server.calls.findLast(made => made.key === key)).toMatchObject(call));

test('Search filters in feet, and a vessel shows what is stale, estimated or unknown', async () => {
  const user = { ...ADA, preferences: { ...ADA.preferences, lengthUnit: 'ft' } };
  const server = await renderApp({ user, script: SCRIPT });
  await press('Search', 'tab');
  await press('Filters');
  await type('Length overall from', '300,5');
  await type('Find a flag', 'nether');
  await press('Apply filters');
  await waitForQuery('GET /vessels/search', { loaMin: '91.5924', flag: 'NL' });
  expect(await screen.findByText('Length overall from 300.5 ft')).toBeOnTheScreen();

  await press(/MIA AMORE/);
  for (const text of ['Last position', 'Source: Replay', '360.9 ft', 'Estimate: from her size']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Speed')).toHaveTextContent(/Unknown/);

  await press('Edit team fields');
  await type('Hire', '12,5');
  await press('Save');
  await expectCall(server, 'PATCH /field-values', { body: { subjectId: 'v1' } });
  expect(server.calls.find(({ key }) => key.startsWith('PATCH')).body.values).toEqual({
    hire: 12.5,
  });
});

test('a pasted sheet asks how its dates are written, and then fills a list', async () => {
  const candidates = [{ id: 'v1', name: 'MIA AMORE', caption: 'Cargo' }];
  const rows = [{ row: 2, text: 'Mia Amore', status: 'matched', candidates, values: [] }];
  const doubt = { error: { code: 'ambiguous_dates', message: 'Day or month first?' } };
  const server = await renderApp({
    script: {
      ...SCRIPT,
      'POST /sheets/preview': ({ query }) =>
        query.dates ? { rows, columns: [], fields: [], problems: [], notes: [] } : doubt,
      'POST /sheets/import': LIST,
    },
  });
  await press('Lists', 'tab');
  await press(/^Barges/);
  expect(await screen.findByText('Acme')).toBeOnTheScreen();
  await press('Import');
  await type('Paste IMOs or names', 'Name,Open\nMia Amore,01/02/2027');
  await press('Preview');
  await press(/^Day first/);
  await press('Import 1 vessel');
  await expectCall(server, 'POST /sheets/import', {
    body: { list: { id: 'barges' }, rows: [{ subjectId: 'v1' }] },
  });
  expect(await screen.findByText('1 vessel imported')).toBeOnTheScreen();
});

test('an admin defines a choice field', async () => {
  const server = await renderApp({ script: SCRIPT });
  await press('More', 'tab');
  await press(/Team fields/);
  await press('New field');
  await type('Name', 'Employment');
  await press('Choice', 'radio');
  await press('Create field');
  expect(await screen.findByText('Enter at least one choice')).toBeOnTheScreen();
  await type('Choices', 'Spot\nTime charter, Pool\n');
  await press('Create field');
  await expectCall(server, 'POST /fields', { body: { choices: ['Spot', 'Time charter', 'Pool'] } });
});
