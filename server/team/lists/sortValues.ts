import type { List } from '../../../domain/lists';
import { countryName } from '../../../domain/ports/countries';
import type { Port } from '../../../domain/ports/port';
import { FIELD_PARAM_PREFIX } from '../../../domain/vessels/filters';
import { VESSEL_SORTS, vesselSortValue } from '../../../domain/vessels/search';
import { loadLabel } from '../../../domain/vessels/vessel';
import type { SortValue } from '../../core/sorting';
import type { Services } from '../../maritime/services';
import type { LiveVessel } from '../../maritime/tracking/liveVessel';
import { describeVessel } from '../../maritime/vessels/describe';
import { loadConditionOf } from '../../maritime/voyage/load';
import { selectFieldValues } from '../fields/queries';
import { recentForecast } from './forecasts';

function getPortValue(port: Port, key: string): SortValue {
  if (key === 'country') return countryName(port.country);
  return key === 'locode' ? port.locode : port.name;
}

function getVesselValue(services: Services, vessel: LiveVessel, key: string) {
  if (key === 'destination') return recentForecast(services, vessel).predictedDestName;
  if (key === 'eta') return recentForecast(services, vessel).etaPredicted;
  if (key === 'load') return loadLabel(loadConditionOf(vessel));
  const sort = VESSEL_SORTS.find(known => known === key);
  return sort && vesselSortValue(describeVessel(vessel, services.now()), sort);
}

/** Returns a function from an item's id to its value in the column `key`, or null if unknown. */
export async function createSortValueReader(
  services: Services,
  { teamId, type }: List,
  key: string,
): Promise<(id: string) => SortValue> {
  const { db, fleet, ports } = services;
  if (key.startsWith(FIELD_PARAM_PREFIX)) {
    const values = await selectFieldValues(db, teamId, key.slice(FIELD_PARAM_PREFIX.length));
    return id => values.get(id) ?? null;
  }
  return id => {
    const port = type === 'port' && ports.find(id);
    if (port) return getPortValue(port, key);
    const vessel = type === 'vessel' && fleet.find(id);
    return vessel ? (getVesselValue(services, vessel, key) ?? null) : null;
  };
}
