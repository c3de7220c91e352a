import type { ListItem, ListType } from '../../../domain/lists';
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
