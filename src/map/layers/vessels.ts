import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { fonts } from '../../styles';
import type { Inks } from '../inks';
import { byZoom, propertyOr, textPaint } from './expressions';

const createMarkerLayer = (
  source: string,
  inks: Inks,
  size: ExpressionSpecification,
): SymbolLayerSpecification => ({
  id: source,
  type: 'symbol',
  source,
  layout: {
    'icon-image': ['get', 'shape'],
    'icon-rotate': ['get', 'rotation'],
    'icon-size': size,
    'icon-padding': 0,
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
    'symbol-z-order': 'source',
  },
  paint: {
    'icon-color': ['get', 'colour'],
    'icon-halo-color': propertyOr('edge', inks.markerEdge),
    'icon-halo-width': byZoom([1, 0.9], [10, 2]),
  },
});

export const vesselLayers = (inks: Inks): LayerSpecification[] => [
  createMarkerLayer('vessels', inks, byZoom([1, 0.5], [5, 0.7], [11, 1])),
  {
    id: 'vessel-names',
    type: 'symbol',
    source: 'vesselNames',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1.7],
      'text-max-width': 12,
      'text-padding': 5,
    },
    paint: textPaint(inks),
  },
];

/** The ships that are listed, selected or replayed: larger, and over everything else. */
export const featuredLayers = (inks: Inks): LayerSpecification[] => [
  {
    id: 'selection',
    type: 'circle',
    source: 'selection',
    paint: {
      'circle-radius': 16,
      'circle-color': inks.selection,
      'circle-opacity': 0.15,
      'circle-stroke-color': inks.selection,
      'circle-stroke-width': 2.5,
    },
  },
  {
    id: 'featured-circles',
    type: 'circle',
    source: 'featured',
    filter: ['has', 'isCircle'],
    paint: {
      'circle-radius': 4,
      'circle-color': ['get', 'colour'],
      'circle-stroke-color': propertyOr('edge', inks.markerEdge),
      'circle-stroke-width': 1,
    },
  },
  {
    ...createMarkerLayer('featured', inks, byZoom([1, 0.95], [11, 1.2])),
    filter: ['!', ['has', 'isCircle']],
  },
];
