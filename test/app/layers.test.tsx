import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/native/renderApp';

const page = (...items) => ({ items, next: null });
const canvas = () => screen.getAllByTestId('map').at(-1).props;

test('a layer is switched on in the sheet, drawn, and explained at a tap', async () => {
  const about = {
    source: 'Ice desk',
    edition: null,
    updatedAt: '2020-11-02T00:00:00.000Z',
    outdated: true,
  };
  const ice = { ...about, kind: 'ice', title: 'Close ice', shade: 'close' };
  await renderApp({
    script: {
      'GET /map/vessels': { asOf: about.updatedAt, fleetSize: 0, markers: [] },
      'GET /map/lists': { lists: [] },
      'GET /layers': page({ ...about, kind: 'ice', shades: ['close'], version: 'a' }),
      'GET /layers/at': page(
        { ...ice, constraintText: 'Total concentration 8/10.' },
        { ...ice, kind: 'polar', constraintText: 'Of a layer that is off' },
      ),
    },
  });
  await press('Layers');
  await screen.findByText('Outdated');
  fireEvent(screen.getByRole('switch', { name: 'Sea ice' }), 'valueChange', true);
  await screen.findByText('7–8/10');
  await press('Close');
  await waitFor(() =>
    expect(canvas().mapStyle.sources['zones-ice'].tiles[0]).toMatch(/version=a$/),
  );

  act(() => canvas().onPress({ lat: 70, lon: -60 }, []));
  await screen.findByText('Total concentration 8/10.');
  expect(screen.getByText('Ice desk · Updated 2 Nov 2020')).toBeOnTheScreen();
  expect(screen.queryByText('Of a layer that is off')).toBeNull();
});

test('a port shows its prices, forward months and history', async () => {
  const port = {
    locode: 'NLRTM',
    name: 'Rotterdam',
    country: 'NL',
    lat: 51.95,
    lon: 4.1,
    timeZone: 'Europe/Amsterdam',
  };
  const previous = { grade: 'MGO', date: '2020-03-03', priceUsdT: 1000 };
  const latest = { grade: 'MGO', date: '2020-03-04', priceUsdT: 1004.5 };
  const forward = [{ month: '2020-04', priceUsdT: 990 }];
  await renderApp({
    script: {
      'GET /map/vessels': { asOf: '2020-03-04T09:05:00Z', fleetSize: 0, markers: [] },
      'GET /map/lists': { lists: [] },
      'GET /ports/NLRTM': { ...port, parent: null, terminals: [], areas: [] },
      'GET /ports/NLRTM/traffic': {
        status: 400,
        error: { code: 'invalid', message: 'Not needed' },
      },
      'GET /ports/NLRTM/bunkers': page({ ...latest, source: 'Desk', previous, forward }),
      'GET /ports/NLRTM/bunkers/history': page(previous, latest),
    },
  });
  await screen.findAllByTestId('map');
  const geometry = { type: 'Point', coordinates: [port.lon, port.lat] };
  act(() => canvas().onPress(port, [{ geometry, properties: { port: 'NLRTM' } }]));
  await press('Bunkers', 'tab');

  await screen.findByText('1,004.50');
  expect(screen.getByText(/\+4\.50 since 3 Mar 2020/)).toBeOnTheScreen();
  expect(screen.getByText(/^No recent market price for MGO/)).toBeOnTheScreen();
  expect(screen.getByText('Apr 2020')).toBeOnTheScreen();
  const chart = await screen.findByLabelText('Spot prices up to 4 Mar 2020');
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 50 } });
  await screen.findByText('MGO 1,000.00');
});
