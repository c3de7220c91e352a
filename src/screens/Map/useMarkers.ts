import { useEffect, useRef, useState } from 'react';
import type { ListLayer } from '../../../domain/map/vesselMarkers';
import type { Viewport } from '../../../domain/map/viewport';
import { SECOND } from '../../../domain/time';
import { useReachable, useWorkspace } from '../../hooks/useSession';
import { readCached, writeCached } from '../../services/offlineCache';
import { useFleetMarkersQuery, useListMarkersQuery, usePortMarkersQuery } from '../../store/mapApi';

export const REFRESH_MS = 3 * SECOND;
const KEEP_EVERY_MS = 30 * SECOND;
const NO_LISTS: ListLayer[] = [];

/** A query's latest answer for any viewport. With no connection, the one kept on the device. */
function useLatest<Answer>(
  name: string,
  view: string,
  query: { data?: Answer; currentData?: Answer },
) {
  const { data, currentData } = query;
  const { user, team } = useWorkspace();
  const key = `${user.id} ${team.id} map ${name}`;
  const needed = !useReachable() && !data;
  const [kept, setKept] = useState<Answer>();
  const written = useRef({ view: '', at: 0 });

  useEffect(() => {
    if (needed) void readCached<Answer>(key).then(setKept);
  }, [key, needed]);

  useEffect(() => {
    const due = view !== written.current.view || Date.now() - written.current.at > KEEP_EVERY_MS;
    if (!currentData || !due) return;
    written.current = { view, at: Date.now() };
    void writeCached(key, currentData);
  }, [key, view, currentData]);

  return data ?? kept;
}

/** What there is to see in a viewport, refreshed while `live`. */
export function useMarkers(viewport: Viewport, live: boolean) {
  const view = JSON.stringify(viewport);
  const [listsMove, setListsMove] = useState(true);
  const refresh = (wanted: boolean) => ({ pollingInterval: wanted ? REFRESH_MS : 0 });
  const fleetQuery = useFleetMarkersQuery(viewport, refresh(live));
  const listQuery = useListMarkersQuery(viewport, refresh(live && listsMove));
  const fleet = useLatest('vessels', view, fleetQuery);
  const ports = useLatest('ports', view, usePortMarkersQuery(viewport));
  const lists = useLatest('lists', view, listQuery)?.lists;

  // A team with no list on the map is told by the socket when it gets one.
  const none = lists?.length === 0;
  useEffect(() => setListsMove(!none), [none]);

  const { currentData, error: failure } = fleetQuery;
  const loading = !currentData && !failure;
  return { fleet, ports, lists: lists ?? NO_LISTS, noLists: none, loading, failure };
}
