import type {
  ExpressionSpecification,
  LayerSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { LAYER_KINDS, LAYER_TILE_MAX_ZOOM, type LayerKind } from '../../../domain/layers/kinds';
import type { LayerStatus } from '../../../domain/layers/layer';
import { fillOpacity, type Ink, inksOf, lineColour } from './inks';

/** From the bottom up: the widest areas first. */
const DRAWING_ORDER: LayerKind[] = [
  'loadline',
  'eez',
  'polar',
  'inl',
  'weather',
  'eca',
  'ice',
  'war',
  'windfarm',
  'piracy',
];

const sourceId = (kind: LayerKind) => `zones-${kind}`;

/** A source for every layer. Its address changes when the layer's data or season does. */
export function zoneSources(
  serverUrl: string,
  layers: readonly LayerStatus[],
): Record<string, VectorSourceSpecification> {
  const sources = LAYER_KINDS.map((kind): [string, VectorSourceSpecification] => {
    const version = layers.find(layer => layer.kind === kind)?.version ?? '';
    const tiles = [`${serverUrl}/layers/${kind}/tiles/{z}/{x}/{y}?version=${version}`];
    return [sourceId(kind), { type: 'vector', tiles, maxzoom: LAYER_TILE_MAX_ZOOM }];
  });
  return Object.fromEntries(sources);
}

function byShade(
  kind: LayerKind,
  pick: (ink: Ink) => string | number | boolean,
): ExpressionSpecification {
  const [[firstShade, first], ...rest] = Object.entries(inksOf(kind));
  const cases = rest.flatMap(([shade, ink]) => [shade, pick(ink)]);
  return ['match', ['get', 'shade'], firstShade, pick(first), ...cases, pick(first)];
}

const isA = (type: string): ExpressionSpecification => [
  'match',
  ['geometry-type'],
  [type, `Multi${type}`],
  true,
  false,
];

const growing = (far: number, near: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  1,
  far,
  8,
  near,
];

function layersOf(kind: LayerKind, visible: boolean, dark: boolean): LayerSpecification[] {
  const source = sourceId(kind);
  const layout = { visibility: visible ? 'visible' : 'none' } as const;
  const common = { source, 'source-layer': 'zones', layout };
  // Zones are closed by rough lines over land, which the land then hides.
  const atSea = { ...common, metadata: { underLand: true } };
  const colour = byShade(kind, ink => lineColour(ink, dark));
  const isDashed = byShade(kind, ink => !!ink.dashed);
  const stroke = { 'line-color': colour, 'line-width': growing(0.8, 2) };

  return [
    {
      ...atSea,
      id: `${source}-fill`,
      type: 'fill',
      filter: isA('Polygon'),
      paint: {
        'fill-color': byShade(kind, ink => ink.pale),
        'fill-opacity': byShade(kind, ink => fillOpacity(ink, dark)),
        'fill-antialias': false,
      },
    },
    {
      ...atSea,
      id: `${source}-outline`,
      type: 'line',
      filter: ['all', isA('LineString'), ['!', isDashed]],
      paint: stroke,
    },
    {
      ...atSea,
      id: `${source}-dashes`,
      type: 'line',
      filter: ['all', isA('LineString'), isDashed],
      paint: { ...stroke, 'line-dasharray': [3, 2] },
    },
    {
      ...common,
      id: `${source}-dots`,
      type: 'circle',
      filter: isA('Point'),
      paint: {
        'circle-color': colour,
        'circle-opacity': byShade(kind, ink => (ink.shape === 'dot' ? ink.fill : 0.85)),
        'circle-radius': kind === 'piracy' ? growing(3, 7) : growing(1.5, 4),
      },
    },
  ];
}

const windArrows = (visible: boolean, dark: boolean): LayerSpecification => ({
  id: 'zones-wind',
  type: 'symbol',
  source: sourceId('weather'),
  'source-layer': 'wind',
  layout: {
    visibility: visible ? 'visible' : 'none',
    'icon-image': 'wind',
    'icon-rotate': ['+', ['get', 'fromDeg'], 180],
    'icon-rotation-alignment': 'map',
    'icon-size': ['interpolate', ['linear'], ['get', 'kn'], 0, 0.5, 40, 1.3],
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  },
  paint: { 'icon-color': byShade('weather', ink => lineColour(ink, dark)) },
  metadata: { underLand: true },
});

/** The same style layers whatever is shown, so that a canvas makes them only once. */
export const zoneLayers = (shown: readonly LayerKind[], dark: boolean): LayerSpecification[] => [
  ...DRAWING_ORDER.flatMap(kind => layersOf(kind, shown.includes(kind), dark)),
  windArrows(shown.includes('weather'), dark),
];
