import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { fonts } from '../../styles';
import type { Inks } from '../inks';
import { byZoom, propertyOr, textPaint } from './expressions';

const ifListed = (listed: string | number, other: string | number): ExpressionSpecification => [
  'case',
  ['has', 'colour'],
  listed,
  other,
];

/** An approximate area shows on the water only. A known one may be a dock that is drawn as land. */
export function portAreaLayers(inks: Inks): LayerSpecification[] {
  const colour: ExpressionSpecification = [
    'match',
    ['get', 'kind'],
    'anchorage',
    inks.anchorage,
    inks.berth,
  ];
  return [true, false].flatMap((approximate): LayerSpecification[] => {
    const id = approximate ? 'approximate-areas' : 'port-areas';
    const filter: ExpressionSpecification = ['==', ['get', 'approximate'], approximate];
    const common = { source: 'portAreas', filter, metadata: { underLand: approximate } };
    const edge = approximate
      ? { 'line-opacity': 0.45, 'line-dasharray': [4, 3] }
      : { 'line-opacity': 0.7 };
    return [
      { ...common, id, type: 'fill', paint: { 'fill-color': colour, 'fill-opacity': 0.08 } },
      { ...common, id: `${id}-edges`, type: 'line', paint: { 'line-color': colour, ...edge } },
    ];
  });
}

export const portLayers = (inks: Inks): LayerSpecification[] => [
  {
    id: 'ports',
    type: 'circle',
    source: 'ports',
    paint: {
      'circle-radius': byZoom([2, ifListed(6, 2)], [9, ifListed(8, 5)]),
      'circle-color': propertyOr('colour', inks.portCentre),
      'circle-stroke-color': ifListed(inks.markerEdge, inks.port),
      'circle-stroke-width': byZoom([2, 1.25], [9, 2.5]),
    },
  },
  {
    id: 'port-names',
    type: 'symbol',
    source: 'portNames',
    minzoom: 3,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': byZoom([3, 11], [10, 14]),
      'text-anchor': 'bottom',
      'text-offset': [0, -0.7],
      'text-padding': 8,
      'symbol-sort-key': ['get', 'order'],
    },
    paint: textPaint(inks),
  },
];
