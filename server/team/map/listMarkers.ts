import { LRUCache } from 'lru-cache';
import type { List } from '../../../domain/lists';
import type { ListLayer } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { gzipJson } from '../../core/http/gzip';
import { JsonWriter } from '../../core/jsonWriter';
import type { FleetSnapshot } from '../../maritime/markers/fleetSnapshot';
import { isPositionCovered } from '../../maritime/markers/pointGrid';
import { portMarker } from '../../maritime/markers/portMarkers';
import type { Services } from '../../maritime/services';
import { LIST_CHANGED } from '../lists/lists';
import { listsOnMap } from '../lists/queries';

/** Gives the gzipped ListMarkers of a team in a viewport. Lists are never thinned. */
export function createListMarkers(services: Services, snapshot: FleetSnapshot) {
  const { db, fleet, vesselIndex, ports, signals, now } = services;
  const writer = new JsonWriter();
  const teams = new LRUCache({
    max: 1000,
    memoMethod: (teamId: string) => listsOnMap(db, teamId),
  });
  signals.on(LIST_CHANGED, detail => {
    if (detail === undefined) teams.clear();
    else teams.delete(detail.split(' ')[0]);
  });

  // Resolving thousands of ids costs more than serializing them, so it is done once for each list.
  let slotsByIds = new WeakMap<string[], number[]>();
  fleet.onRemoved(() => (slotsByIds = new WeakMap()));

  function getSlots(ids: string[]): number[] {
    const slots =
      slotsByIds.get(ids) ?? ids.flatMap(id => vesselIndex.slotOf(fleet.find(id)?.id ?? '') ?? []);
    if (slots.length === ids.length) slotsByIds.set(ids, slots);
    return slots;
  }

  const getPortMarkers = (locodes: string[], cover: Cover) =>
    locodes
      .flatMap(locode => ports.find(locode) ?? [])
      .filter(port => isPositionCovered(port, cover))
      .map(portMarker);

  function writeLayer({ id, name, colour, type, itemIds }: Required<List>, cover: Cover): void {
    const layer: Omit<ListLayer, 'vessels'> = {
      id,
      name,
      colour,
      ports: type === 'port' ? getPortMarkers(itemIds, cover) : [],
    };
    writer.writeJson(`${JSON.stringify(layer).slice(0, -1)},"vessels":[`);
    if (type === 'vessel') snapshot.writeMarkers(writer, getSlots(itemIds), cover);
    writer.writeAscii(']}');
  }

  function serializeResponse(lists: Required<List>[], cover: Cover): Buffer {
    writer.clear();
    writer.writeAscii('{"lists":[');
    for (const [index, list] of lists.entries()) {
      if (index > 0) writer.writeAscii(',');
      writeLayer(list, cover);
    }
    writer.writeAscii(']}');
    return Buffer.from(writer.getBytes());
  }

  return async (teamId: string, cover: Cover): Promise<Buffer> => {
    const lists = await teams.memo(teamId).catch(error => {
      teams.delete(teamId);
      throw error;
    });
    snapshot.updateIfExpired(now());
    return gzipJson(serializeResponse(lists, cover));
  };
}
