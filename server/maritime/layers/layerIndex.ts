import type { Core } from '../../core/services';

// SCAFFOLD
export type LayerIndex = object;

export async function openLayers(_core: Core): Promise<LayerIndex> {
  return {};
}
