import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Inks } from '../inks';

/** A value that changes smoothly between the given zooms. */
export const byZoom = (...stops: [zoom: number, value: number | ExpressionSpecification][]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;

export const propertyOr = (name: string, fallback: string | number): ExpressionSpecification => [
  'coalesce',
  ['get', name],
  fallback,
];

export const textPaint = (inks: Inks, colour = inks.name) => ({
  'text-color': colour,
  'text-halo-color': inks.halo,
  'text-halo-width': 1.25,
});

export const isA = (kind: string): ExpressionSpecification => [
  'match',
  ['geometry-type'],
  [kind, `Multi${kind}`],
  true,
  false,
];
