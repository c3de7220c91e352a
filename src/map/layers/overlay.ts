import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { fonts } from '../../styles';
import type { Inks } from '../inks';
import { isA, propertyOr, textPaint } from './expressions';

const isDashed: ExpressionSpecification = ['to-boolean', ['get', 'dashed']];

/** Draws shapes, each as its own properties say. */
export function overlayLayers(inks: Inks): LayerSpecification[] {
  const source = 'overlay';
  const colour = propertyOr('colour', inks.overlay);
  const opacity = propertyOr('opacity', 1);
  const width = propertyOr('width', 3);
  const stroke = { 'line-color': colour, 'line-width': width, 'line-opacity': opacity };
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  return [
    {
      id: 'overlay-areas',
      type: 'fill',
      source,
      filter: isA('Polygon'),
      paint: { 'fill-color': colour, 'fill-opacity': ['*', 0.18, opacity] },
    },
    {
      id: 'overlay-casings',
      type: 'line',
      source,
      filter: ['!', isDashed],
      layout,
      paint: { ...stroke, 'line-color': inks.markerEdge, 'line-width': ['+', 2, width] },
    },
    {
      id: 'overlay-dashes',
      type: 'line',
      source,
      filter: isDashed,
      paint: { ...stroke, 'line-dasharray': [2, 2] },
    },
    { id: 'overlay-lines', type: 'line', source, filter: ['!', isDashed], layout, paint: stroke },
    {
      id: 'overlay-points',
      type: 'circle',
      source,
      filter: isA('Point'),
      paint: {
        'circle-radius': propertyOr('width', 6),
        'circle-color': colour,
        'circle-opacity': opacity,
        'circle-stroke-color': inks.markerEdge,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'overlay-names',
      type: 'symbol',
      source: 'overlayNames',
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [fonts.medium],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 0.8],
      },
      paint: textPaint(inks),
    },
  ];
}
