import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { fonts } from '../styles';

const PREFIX = 'provider-';

export const isProviderSource = (sourceId: string): boolean => sourceId.startsWith(PREFIX);

/** A style has one glyph address, which is ours, so the provider's labels are set in our type. */
function adopt(layer: LayerSpecification): LayerSpecification {
  const id = PREFIX + layer.id;
  if (layer.type === 'background') return { ...layer, id };
  const source = PREFIX + layer.source;
  if (layer.type !== 'symbol') return { ...layer, id, source };
  return { ...layer, id, source, layout: { ...layer.layout, 'text-font': [fonts.regular] } };
}

/** A provider's sources and layers, under ids that cannot meet ours. */
export const providerParts = (style: StyleSpecification | undefined) => ({
  sources: Object.fromEntries(
    Object.entries(style?.sources ?? {}).map(([id, source]) => [PREFIX + id, source]),
  ),
  layers: style?.layers.map(adopt) ?? [],
});
