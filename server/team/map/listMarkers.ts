import { LRUCache } from 'lru-cache';
import type { List } from '../../../domain/lists';
import type { ListLayer } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { markerOf } from '../../maritime/markers/fleetPicture';
import { covers } from '../../maritime/markers/pointGrid';
import { portMarker } from '../../maritime/markers/portMarkers';
import { shareAnswers } from '../../maritime/markers/sharedAnswers';
import type { Services } from '../../maritime/services';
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

  function layerOf({ id, name, colour, type, itemIds }: Required<List>, cover: Cover): ListLayer {
    const layer: ListLayer = { id, name, colour, vessels: [], ports: [] };
    const at = now();
    for (const itemId of itemIds) {
      const vessel = type === 'vessel' ? fleet.find(itemId) : undefined;
      const port = type === 'port' ? ports.find(itemId) : undefined;
      if (port && covers(cover, port)) layer.ports.push(portMarker(port));
      if (vessel?.fix && covers(cover, vessel.fix)) {
        layer.vessels.push(markerOf(vessel, vessel.fix, cover.level, at));
      }
    }
    return layer;
  }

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
