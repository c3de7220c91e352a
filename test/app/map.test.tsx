import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR, isoTime } from '../../domain/time';
import { readCached, writeCached } from '../../src/services/offlineCache';
import { press, renderApp } from '../support/native/renderApp';

const marker = (key, name) => [`v${key}`, 4, 52, 2, 90, 0, name];
const fleet = (more = {}) => ({
  asOf: '2020-03-04T09:05:00Z',
  fleetSize: 2,
  source: 'Simulated',
  feedSilentSince: null,
  markers: [marker(1, 'ALPHA'), marker(2, 'BRAVO')],
  ...more,
});
const canvas = () => screen.getAllByTestId('map').at(-1).props;
const drawn = source => canvas().data[source]?.features.map(feature => feature.properties);

test('the map draws the fleet and lists, and names its source and a silent feed', async () => {
  const list = {
    id: 'a',
    name: 'Tankers A',
    colour: '#6A1B9A',
    vessels: [marker(2, 'BRAVO')],
    ports: [],
  };
  await renderApp({
    script: {
      'GET /map/vessels': fleet({ feedSilentSince: '2020-03-04T09:00:00Z' }),
      'GET /map/lists': { lists: [list] },
    },
  });
  await screen.findByText(/^AIS feed silent since \d Mar 2020 \d\d:\d\d/);
  await screen.findByText('Tankers A');
  expect(screen.getByText('Simulated')).toBeOnTheScreen();
  expect(drawn('vessels')).toMatchObject([{ vessel: 'v1', shape: 'arrow', colour: '#C62828' }]);
  expect(drawn('featured')).toMatchObject([{ vessel: 'v2', colour: '#6A1B9A' }]);
  await waitFor(async () =>
    expect(await readCached('ada northline map vessels')).toMatchObject({ fleetSize: 2 }),
  );

  await press('My lists only', 'switch');
  await screen.findByText('1 of 2 vessels');

  await press('Layers');
  await press('Satellite', 'radio');
  const satellite = () => canvas().mapStyle.layers.find(({ id }) => id === 'satellite');
  await waitFor(() => expect(satellite().layout.visibility).toBe('visible'));
});

test('with no server it opens from the device, however large the last view was (B49)', async () => {
  const markers = Array.from({ length: 7000 }, (_, key) => marker(key, 'N'.repeat(400)));
  await writeCached('ada northline map vessels', fleet({ markers }));
  const down = { status: 503, error: { code: 'unavailable' } };
  await renderApp({ script: { 'GET /map/vessels': down, 'GET /health/ready': down } });
  await screen.findByText(/^Data as of \d Mar 2020 \d\d:\d\d/);
  expect(drawn('vessels')).toHaveLength(7000);
  await waitFor(() => expect(drawn('coastline')).toHaveLength(1));
});

test('the replay disc leads to a track with its gap dashed (B32)', async () => {
  const point = (hoursAgo, lon, gap = false) => ({
    ...{ ts: isoTime(Date.now() - hoursAgo * HOUR), lat: 50, lon, gap },
    ...{ sogKn: 10 + lon, cogDeg: 90, navStatus: 0, draughtM: 9 },
  });
  const items = [point(30, 1), point(29, 2), point(1, 3, true)];
  const vessel = {
    id: 'v1',
    name: 'ALPHA',
    imo: 9000003,
    mmsi: null,
    segment: 'Tanker',
    position: items[2],
  };
  await renderApp({
    script: {
      'GET /vessels/search': { items: [vessel], next: null, total: 1 },
      'GET /vessels/v1': vessel,
      'GET /vessels/v1/track': { items },
    },
  });
  await press('Replay a track');
  await press(/ALPHA/);
  await screen.findByText('13.0 kn');
  expect(drawn('overlay').slice(0, 2)).toMatchObject([{ dashed: false }, { dashed: true }]);

  act(() => screen.getByTestId('slider').props.onChange(0));
  await screen.findByText('11.0 kn');
  expect(canvas().data.featured.features[0].geometry.coordinates).toEqual([1, 50]);
});
