import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import { type BaseMap, LAND_MAX_ZOOM, SATELLITE_MAX_ZOOM } from '../../domain/map/baseMaps';
import { INKS } from './inks';
import { landLayers, placeNameLayers, satelliteLayer, seaLayers } from './layers/ground';
import { overlayLayers } from './layers/overlay';
import { portAreaLayers, portLayers } from './layers/ports';
import { featuredLayers, vesselLayers } from './layers/vessels';
import { providerParts } from './provider';
import { NOTHING } from './shapes';

// Names have sources of their own: on a phone, a source draws nothing until its glyphs have come.
const DATA_SOURCES = [
  'coastline',
  'portAreas',
  'ports',
  'portNames',
  'vessels',
  'vesselNames',
  'featured',
  'selection',
  'overlay',
  'overlayNames',
] as const;
export type MapData = Partial<Record<(typeof DATA_SOURCES)[number], FeatureCollection>>;

interface Parts {
  sources: Record<string, SourceSpecification>;
  layers: LayerSpecification[];
}

export interface StyleChoices {
  serverUrl: string;
  baseMap: BaseMap;
  provider?: StyleSpecification;
  zones?: Parts;
}

function ownSources(serverUrl: string): Parts['sources'] {
  const tiles = (set: string) => [`${serverUrl}/map/tiles/${set}/{z}/{x}/{y}`];
  const pictures = (set: string): SourceSpecification => ({
    type: 'raster',
    tiles: tiles(set),
    maxzoom: SATELLITE_MAX_ZOOM,
    tileSize: 256,
  });
  return {
    land: { type: 'vector', tiles: tiles('land'), maxzoom: LAND_MAX_ZOOM },
    places: { type: 'vector', tiles: tiles('places'), maxzoom: LAND_MAX_ZOOM },
    satellite: pictures('satellite'),
    'satellite-land': pictures('satellite-land'),
    ...Object.fromEntries(DATA_SOURCES.map(id => [id, { type: 'geojson', data: NOTHING }])),
  };
}

const liesUnderLand = ({ metadata }: LayerSpecification) =>
  (metadata as { underLand?: boolean } | undefined)?.underLand === true;

/** Every map's layers, from the bottom up. The built-in map stays beneath a provider's. */
export function buildStyle({
  serverUrl,
  baseMap,
  provider,
  zones,
}: StyleChoices): StyleSpecification {
  const inks = INKS[baseMap];
  const satellite = baseMap === 'satellite';
  const provided = providerParts(provider);
  const areas = [...(zones?.layers ?? []), ...portAreaLayers(inks)];
  const underLand = provider ? [] : areas.filter(liesUnderLand);
  const providerHasNames = provided.layers.some(layer => layer.type === 'symbol');
  return {
    version: 8,
    glyphs: `${serverUrl}/map/glyphs/{fontstack}/{range}`,
    ...(provider?.sprite && { sprite: provider.sprite }),
    transition: { duration: 0 },
    sources: { ...ownSources(serverUrl), ...provided.sources, ...zones?.sources },
    layers: [
      ...seaLayers(inks),
      satelliteLayer('satellite', satellite),
      ...underLand,
      satelliteLayer('satellite-land', satellite && !!zones),
      ...landLayers(inks, satellite),
      ...provided.layers,
      ...areas.filter(layer => !underLand.includes(layer)),
      ...(providerHasNames ? [] : placeNameLayers(inks)),
      ...vesselLayers(inks),
      ...portLayers(inks),
      ...overlayLayers(inks),
      ...featuredLayers(inks),
    ],
  };
}

export const SUBJECT_LAYERS = ['featured', 'featured-circles', 'ports', 'vessels'];
export const SHAPE_LAYERS = ['overlay-points', 'overlay-lines', 'overlay-dashes', 'overlay-areas'];
