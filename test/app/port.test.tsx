import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, type, waitForQuery } from '../support/native/renderApp';

const port = {
  locode: 'SGJUR',
  name: 'Jurong Island',
  country: 'SG',
  lat: 1.27,
  lon: 103.7,
  timeZone: 'Asia/Singapore',
  aliasCodes: [],
  aliasNames: ['Banyan'],
  trades: ['tanker'],
  parent: { locode: 'SGSIN', name: 'Singapore' },
  terminals: [],
  areas: [{ kind: 'mixed', source: 'approximate', name: null }],
};
const vessel = {
  id: 'v1',
  imo: 9632820,
  name: 'SEASMILE',
  segment: 'Tanker',
  subSegment: null,
  position: null,
};
const arrival = {
  vessel,
  distanceNm: 240,
  etaUtc: '2020-03-05T10:00:00Z',
  loadCondition: 'ballast',
};
const createPage = (item, extraFields = {}) => ({
  items: [item],
  next: null,
  total: 1,
  ...extraFields,
});

const script = {
  'GET /vessels/search': { items: [], next: null, total: 0, hidden: { count: 0, unknown: [] } },
  'GET /ports/search': createPage(port),
  'GET /ports/SGJUR': port,
  'GET /ports/SGJUR/traffic': createPage({
    vessel,
    area: 'berth',
    timeZone: port.timeZone,
    arrivedAt: '2020-03-01T22:30:00Z',
    arrivedNotBefore: null,
    firstSeenInPort: true,
  }),
  'GET /ports/SGJUR/queue': {
    atAnchor: 4,
    medianWaitHours: 30,
    trendHours: -5,
    sampleSize: 12,
    segments: [],
  },
  'GET /ports/SGJUR/expected': createPage({ ...arrival, predicted: true }),
  'GET /ports/SGJUR/reach': createPage(arrival, { hidden: { count: 2, unknown: ['year built'] } }),
};

async function openPortScreen() {
  await renderApp({ script });
  await press('Search', 'tab');
  await press('Ports', 'tab');
  await press(/Jurong Island/);
}

test("traffic times are in the port's time zone", async () => {
  await openPortScreen();
  expect(await screen.findByText('First seen in port 2 Mar 2020 06:30 UTC+8')).toBeOnTheScreen();
});

test('the Expected tab shows the wait trend and marks a predicted destination', async () => {
  await openPortScreen();
  await press('Expected', 'tab');
  expect(await screen.findByText('12 visits · down 5 h')).toBeOnTheScreen();
  expect(await screen.findByText(/Destination predicted/)).toBeOnTheScreen();
});

test('"Who can get there" lists the earliest arrival and counts hidden vessels', async () => {
  await openPortScreen();
  await press('Who can get there');
  expect(
    await screen.findByText('Earliest 5 Mar 2020 10:00 UTC · Ballast (est.)'),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 vessels hidden: year built unknown')).toBeOnTheScreen();
});

test('"Who can get there" sends the entered deadline and speed', async () => {
  await openPortScreen();
  await press('Who can get there');
  fireEvent(await screen.findByTestId('date'), 'change', '2999-01-01T06:00');
  await type('Speed', '12,5');
  await waitForQuery('GET /ports/SGJUR/reach', { by: '2999-01-01T06:00:00.000Z', speedKn: '12.5' });
});
