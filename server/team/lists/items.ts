import type { ListItem, ListType } from '../../../domain/lists';
import { countryName } from '../../../domain/ports/countries';
import { FIELD_PARAM_PREFIX } from '../../../domain/vessels/filters';
import { VESSEL_SORTS, vesselSortValue } from '../../../domain/vessels/search';
import { loadLabel } from '../../../domain/vessels/vessel';
import type { Services } from '../../maritime/services';
import { describeVessel } from '../../maritime/vessels/describe';
import { loadConditionOf } from '../../maritime/voyage/load';
import { valuesOf } from '../fields/queries';
import { recentForecast } from './forecasts';

/**
 * Reads the team's values for these items, or for all, and gives a function that describes one.
 * A forecast costs a sea route, so it can be left out.
 */
export async function itemDescriber(
  services: Services,
  teamId: string | undefined,
  type: ListType,
  ids?: string[],
) {
  const { db, fleet, ports, now } = services;
  const values = teamId ? await valuesOf(db, teamId, ids) : undefined;
  return (id: string, { forecast } = { forecast: true }): ListItem => {
    const fields = values?.get(id) ?? {};
    if (type === 'port') return { id, fields, port: ports.find(id) };
    const vessel = fleet.find(id);
    if (!vessel) return { id, fields };
    return {
      id,
      fields,
      vessel: describeVessel(vessel, now()),
      loadCondition: loadConditionOf(vessel),
      ...(forecast && recentForecast(services, vessel)),
    };
  };
}

export const sortsByForecast = (key: string): boolean => key === 'destination' || key === 'eta';

export function sortValue(item: ListItem, key: string) {
  const { vessel, port, fields } = item;
  if (key.startsWith(FIELD_PARAM_PREFIX)) return fields[key.slice(FIELD_PARAM_PREFIX.length)];
  if (port && key === 'country') return countryName(port.country);
  if (port) return key === 'locode' ? port.locode : port.name;
  if (key === 'destination') return item.predictedDestName;
  if (key === 'eta') return item.etaPredicted;
  if (key === 'load') return loadLabel(item.loadCondition);
  const known = VESSEL_SORTS.find(sort => sort === key);
  return vessel && known && vesselSortValue(vessel, known);
}
