import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { fonts } from '../../styles';
import type { Inks } from '../inks';
import { byZoom, textPaint } from './expressions';

const fromTiles = (layer: string) => ({ source: 'land', 'source-layer': layer });

/** Each tile brings its own sea, which hides the rough coastline wherever a tile has loaded. */
export const seaLayers = (inks: Inks): LayerSpecification[] => [
  { id: 'water', type: 'background', paint: { 'background-color': inks.water } },
  { id: 'rough-land', type: 'fill', source: 'coastline', paint: { 'fill-color': inks.land } },
  {
    id: 'sea',
    type: 'fill',
    ...fromTiles('sea'),
    paint: { 'fill-color': inks.water, 'fill-antialias': false },
  },
];

export const satelliteLayer = (source: string, visible: boolean): LayerSpecification => ({
  id: source,
  type: 'raster',
  source,
  layout: { visibility: visible ? 'visible' : 'none' },
  paint: { 'raster-opacity': byZoom([4, 1], [7.5, 0]) },
});

/** The satellite picture blurs close in, so the drawn land takes over from it. */
export function landLayers(inks: Inks, satellite: boolean): LayerSpecification[] {
  const opacity = satellite ? byZoom([3.5, 0], [7, 1]) : 1;
  return [
    // Under the land, which hides the inner half of the line and the seam along 180°.
    {
      id: 'coast',
      type: 'line',
      ...fromTiles('land'),
      layout: { 'line-join': 'bevel' },
      paint: {
        'line-color': inks.coast,
        'line-width': byZoom([1, 1.4], [9, 2.6]),
        'line-opacity': opacity,
      },
    },
    {
      id: 'land',
      type: 'fill',
      ...fromTiles('land'),
      paint: { 'fill-color': inks.land, 'fill-opacity': opacity },
    },
    {
      id: 'lakes',
      type: 'fill',
      ...fromTiles('lakes'),
      paint: { 'fill-color': inks.water, 'fill-opacity': opacity },
    },
    {
      id: 'borders',
      type: 'line',
      ...fromTiles('borders'),
      paint: { 'line-color': inks.border, 'line-width': byZoom([1, 0.5], [7, 1.2]) },
    },
  ];
}

export const placeNameLayers = (inks: Inks): LayerSpecification[] => [
  {
    id: 'sea-names',
    type: 'symbol',
    source: 'places',
    'source-layer': 'seas',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': byZoom([1, 12], [6, 15]),
      'text-letter-spacing': 0.15,
      'text-max-width': 6,
      'symbol-sort-key': ['get', 'fromZoom'],
    },
    paint: { 'text-color': inks.seaName },
  },
  {
    id: 'country-names',
    type: 'symbol',
    source: 'places',
    'source-layer': 'countries',
    maxzoom: 9,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': byZoom([1, 10], [6, 14]),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-max-width': 7,
      'text-padding': 6,
      'symbol-sort-key': ['get', 'fromZoom'],
    },
    paint: textPaint(inks, inks.countryName),
  },
];
