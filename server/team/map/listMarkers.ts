import { LRUCache } from 'lru-cache';
import type { List } from '../../../domain/lists';
import type { ListLayer, VesselMarker } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { markerOf } from '../../maritime/markers/fleetSnapshot';
import { covers } from '../../maritime/markers/pointGrid';
import { portMarker } from '../../maritime/markers/portMarkers';
import { shareAnswers } from '../../maritime/markers/sharedAnswers';
import type { Services } from '../../maritime/services';
import type { LiveVessel } from '../../maritime/tracking/liveVessel';
import { LIST_CHANGED } from '../lists/lists';
import { listsOnMap } from '../lists/queries';

/** Gives the gzipped ListMarkers of a team in a viewport. Lists are never thinned. */
export function createListMarkers({ db, fleet, ports, signals, now }: Services) {
  const load = (teamId: string) => ({ lists: listsOnMap(db, teamId), share: shareAnswers() });
  const teams = new LRUCache<string, ReturnType<typeof load>>({ max: 1000, memoMethod: load });
  signals.on(LIST_CHANGED, detail => {
    if (detail === undefined) teams.clear();
    else teams.delete(detail.split(' ')[0]);
  });

  // Finding thousands of vessels costs more than placing them, so it is done once for each list.
  let found = new WeakMap<string[], LiveVessel[]>();
  fleet.onRemoved(() => (found = new WeakMap()));

  function vesselsOf(ids: string[]): LiveVessel[] {
    const vessels = found.get(ids) ?? ids.flatMap(id => fleet.find(id) ?? []);
    if (vessels.length === ids.length) found.set(ids, vessels);
    return vessels;
  }

  function vesselMarkers(ids: string[], cover: Cover): VesselMarker[] {
    const markers: VesselMarker[] = [];
    const at = now();
    for (const vessel of vesselsOf(ids)) {
      const { fix } = vessel;
      if (fix && covers(cover, fix)) markers.push(markerOf(vessel, fix, cover.level, at));
    }
    return markers;
  }

  const portMarkers = (locodes: string[], cover: Cover) =>
    locodes
      .flatMap(locode => ports.find(locode) ?? [])
      .filter(port => covers(cover, port))
      .map(portMarker);

  const layerOf = (
    { id, name, colour, type, itemIds }: Required<List>,
    cover: Cover,
  ): ListLayer => ({
    id,
    name,
    colour,
    vessels: type === 'vessel' ? vesselMarkers(itemIds, cover) : [],
    ports: type === 'port' ? portMarkers(itemIds, cover) : [],
  });

  return async (teamId: string, cover: Cover): Promise<Buffer> => {
    const team = teams.memo(teamId);
    const lists = await team.lists.catch(error => {
      teams.delete(teamId);
      throw error;
    });
    return team.share(cover, () =>
      JSON.stringify({ lists: lists.map(list => layerOf(list, cover)) }),
    );
  };
}
