import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { LAYER_KINDS } from '../../domain/layers/kinds';
import { BASE_MAPS } from '../../domain/map/baseMaps';
import { bundledCoastline } from '../../src/map/coastline';
import { collect, lineShape, pointShape } from '../../src/map/shapes';
import { buildStyle } from '../../src/map/style';
import { zoneLayers, zoneSources } from '../../src/map/zones';

// The library's own components run; only the native modules beneath them are replaced.
const native = {
  addHeader: jest.fn(),
  setStop: jest.fn(),
  queryRenderedFeaturesWithBounds: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name.startsWith('MLRN')
      ? new Proxy(native, { get: (known, method) => known[method] ?? (() => ({ remove() {} })) })
      : getEnforcing(name),
  );
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
const { MapCanvas } = require('../../native/MapCanvas');

const serverUrl = 'https://fleet.example.test';
const mapStyle = buildStyle({ serverUrl, baseMap: 'light' });
const hosts = name => screen.UNSAFE_root.findAll(node => node.type === name);

function draw() {
  const props = {
    mapStyle,
    data: { vessels: collect([pointShape({ lat: 1, lon: 2 })]) },
    camera: { lat: 52, lon: 4, zoom: 6 },
    authorisation: { prefix: `${serverUrl}/`, header: 'Bearer secret' },
    pressableLayers: ['vessels'],
    onDrawn: jest.fn(),
    onPress: jest.fn(),
    onCameraChange: jest.fn(),
  };
  render(<MapCanvas {...props} />);
  fireEvent(screen.root, 'layout');
  const [map] = hosts('MLRNMapView');
  fireEvent(map, 'didFinishLoadingStyle');
  return { props, map, change: changes => screen.rerender(<MapCanvas {...props} {...changes} />) };
}

test.each(BASE_MAPS)('the %s style is valid, and no marker waits for glyphs (B53)', baseMap => {
  const statuses = LAYER_KINDS.map(kind => ({ kind, loaded: true, version: '1' }));
  const zones = {
    sources: zoneSources(serverUrl, statuses),
    layers: zoneLayers(LAYER_KINDS, false),
  };
  expect(validateStyleMin(buildStyle({ serverUrl, baseMap, zones }))).toEqual([]);

  const { layers } = buildStyle({ serverUrl, baseMap });
  const named = layers.filter(layer => layer.layout?.['text-field']);
  const sharing = layers.filter(layer => named.some(({ source }) => source === layer.source));
  expect(sharing).toEqual(named);
});

test('the bundled coastline has no stripe across the world', () => {
  const rings = bundledCoastline().features.flatMap(land => land.geometry.coordinates.flat());
  const stripes = rings.flatMap(ring =>
    ring.filter(([lon, lat], at) => at > 0 && Math.abs(lon - ring[at - 1][0]) > 180 && lat > -90),
  );
  expect(rings.length).toBeGreaterThan(100);
  expect(stripes).toEqual([]);
});

test('the token goes to our server alone', () => {
  draw();
  const [, match, name, value] = native.addHeader.mock.lastCall;
  expect([name, value]).toEqual(['Authorization', 'Bearer secret']);
  expect(`${serverUrl}/map/tiles/land/0/0/0`).toMatch(new RegExp(match));
  for (const other of [
    `${serverUrl}.tiles.test/`,
    'https://fleet-example.test/',
    `https://tiles.test/?${serverUrl}/`,
  ]) {
    expect(other).not.toMatch(new RegExp(match));
  }
});

test('layers keep their order, and sources are only ever fed, never clustered or swapped (B54)', () => {
  const { map, change } = draw();
  const above = new Map(hosts('MLRNLayer').map(({ props }) => [props.afterId, props.id]));
  const upFrom = id => (id ? [id, ...upFrom(above.get(id))] : []);
  const order = JSON.parse(map.props.mapStyle).layers.flatMap(({ id }) => upFrom(id));
  expect(order).toEqual(mapStyle.layers.map(({ id }) => id));

  const sources = () =>
    Object.fromEntries(hosts('MLRNGeoJSONSource').map(({ props }) => [props.id, props]));
  const before = sources();
  const route = collect([
    lineShape([
      { lat: 1, lon: 2 },
      { lat: 3, lon: 4 },
    ]),
  ]);
  change({ data: { overlay: route } });
  expect(Object.keys(sources())).toEqual(Object.keys(before));
  expect(Object.values(sources()).filter(source => source.cluster)).toEqual([]);
  expect(JSON.parse(sources().overlay.data)).toEqual(route);
  expect(JSON.parse(sources().vessels.data).features).toEqual([]);
});

test('it reports presses and the camera within ±180°, and moves when told to', async () => {
  const { map, props, change } = draw();
  native.queryRenderedFeaturesWithBounds.mockResolvedValue(props.data.vessels.features);
  fireEvent(map, 'press', { nativeEvent: { lngLat: [181, 10], point: [100, 200] } });
  await waitFor(() =>
    expect(props.onPress).toHaveBeenCalledWith({ lat: 10, lon: -179 }, props.data.vessels.features),
  );

  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [-190, 5], zoom: 3 } });
  expect(props.onCameraChange).toHaveBeenCalledWith({ lat: 5, lon: 170, zoom: 3 });

  expect(native.setStop).not.toHaveBeenCalled();
  change({ camera: { lat: 1, lon: 103, zoom: 9 } });
  expect(native.setStop).toHaveBeenCalledWith(
    1,
    expect.objectContaining({ center: [103, 1], zoom: 9 }),
  );
});
