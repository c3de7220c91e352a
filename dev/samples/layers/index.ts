import type { Feature } from 'geojson';
import type { LayerKind } from '../../../domain/layers/kinds';
import type { ApiClient } from '../../apiClient';
import { seededRandom } from '../../random';
import type { SampleWorld } from '../world';
import { sampleEconomicZones, sampleIce, samplePiracy, sampleWindFarms } from './areas';
import { sampleWeather } from './weather';

const SOURCE = 'Simulated';

const geoJson = (features: Feature[]) => JSON.stringify({ type: 'FeatureCollection', features });

export async function loadSampleLayers(operator: ApiClient, wanted: (kind: LayerKind) => boolean) {
  const random = seededRandom(7);
  const files: [LayerKind, string][] = [
    ['ice', geoJson(sampleIce())],
    ['piracy', geoJson(samplePiracy(random, Date.now()))],
    ['eez', geoJson(sampleEconomicZones())],
    ['windfarm', geoJson(sampleWindFarms(random))],
    ['weather', sampleWeather(Date.now())],
  ];
  for (const [kind, file] of files) {
    if (wanted(kind)) await operator.put(`/operator/layers/${kind}?source=${SOURCE}`, file);
  }
}

/** A layer that the developer has imported is left alone. */
export const seed = ({ operator, services }: SampleWorld): Promise<void> =>
  loadSampleLayers(operator, kind => (services.layers.get(kind)?.data.source ?? SOURCE) === SOURCE);
