import type { Region, RegionSummary } from '../../../domain/alerts/regions';
import { LAYERS } from '../../../domain/layers/kinds';
import { foldName } from '../../../domain/text';
import { notFound } from '../../core/errors';
import type { LayerIndex } from '../../maritime/layers/layerIndex';
import type { Services } from '../../maritime/services';
import { findDrawn, listDrawn } from './queries';
import { SEA_AREAS } from './seaAreas';

/** The signal sent, with its id, when a drawn region has changed. */
export const REGION_CHANGED = 'region';

type LayerArea = ReturnType<LayerIndex['searchAreas']>[number];

const layerRegion = ({ id, title, kind, geometry }: LayerArea): Region => ({
  id,
  name: title,
  source: 'layer',
  caption: LAYERS[kind].name,
  createdBy: null,
  geometry,
});

/** A sea area or layer area, which every team may use. */
export function findPublicRegion(layers: LayerIndex, id: string): Region | undefined {
  const area = layers.findArea(id);
  return area ? layerRegion(area) : SEA_AREAS.find(region => region.id === id);
}

export async function requireRegion({ db, layers }: Services, teamId: string, id: string) {
  const region = findPublicRegion(layers, id) ?? (await findDrawn(db, teamId, id));
  if (!region) throw notFound('Region');
  return region;
}

/** The team's own regions, then sea areas, then layer areas. */
export async function searchRegions(
  { db, layers }: Services,
  teamId: string,
  text: string,
): Promise<RegionSummary[]> {
  const matches = ({ name }: RegionSummary) => foldName(name).includes(foldName(text));
  const shared = [...SEA_AREAS.filter(matches), ...layers.searchAreas(text).map(layerRegion)];
  return [
    ...(await listDrawn(db, teamId)).filter(matches),
    ...shared.map(({ geometry, ...summary }) => summary),
  ];
}
