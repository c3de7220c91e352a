import { type Port, trafficLocode } from '../../../domain/ports/port';
import {
  DEPARTURE_DAYS,
  stayMs,
  type Traffic,
  type TrafficQuery,
  type TrafficRow,
  type TrafficView,
} from '../../../domain/ports/traffic';
import { DAY, isoTime } from '../../../domain/time';
import { isServiceCraft } from '../../../domain/vessels/segments';
import { slicePage } from '../ports/paging';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { describeVessel, isStale } from '../vessels/describe';
import { describeCall } from './describe';
import { listClosedCalls, listOpenCalls, type StoredCall } from './queries';
import { sortShips } from './sorting';

interface Stay {
  vessel: LiveVessel;
  call: StoredCall;
}

async function findStays({ db, fleet, now }: Services, port: Port, view: TrafficView) {
  const locode = trafficLocode(port);
  const calls =
    view === 'departures'
      ? await listClosedCalls(db, locode, isoTime(now() - DEPARTURE_DAYS * DAY))
      : await listOpenCalls(db, locode, view === 'anchorage' ? view : 'berth');
  return calls.flatMap((call): Stay[] => {
    const vessel = fleet.byKey(call.vesselKey);
    if (!vessel || (port.parentLocode && call.terminal !== port.locode)) return [];
    const stillHere = vessel.call?.visitAt === Date.parse(call.visitAt);
    return view === 'departures' && stillHere ? [] : [{ vessel, call }];
  });
}

/** The longest wait leads at the anchorage, and the latest event elsewhere. */
function sortStays(
  stays: Stay[],
  query: Pick<TrafficQuery, 'view' | 'sort' | 'order'>,
  now: number,
) {
  const { view, sort, order } = query;
  const values = {
    arrivedAt: ({ call }: Stay) => call.arrivedAt,
    departedAt: ({ call }: Stay) => call.departedAt,
    stay: ({ call }: Stay) => stayMs(call, now),
  };
  const usual = { 'in-port': 'arrivedAt', departures: 'departedAt', anchorage: 'stay' } as const;
  return sort
    ? sortShips(stays, values, sort, order)
    : sortShips(stays, values, usual[view], 'desc');
}

const describeStay = ({ ports, now }: Services, { vessel, call }: Stay): TrafficRow =>
  Object.assign(describeCall(ports, vessel, call), { vessel: describeVessel(vessel, now()) });

export async function readTraffic(
  services: Services,
  port: Port,
  query: TrafficQuery,
): Promise<Traffic> {
  const now = services.now();
  const isCraft = ({ vessel }: Stay) => isServiceCraft(vessel.particulars.segment);
  // She may have left unheard. A departure stays true however long she is silent afterwards.
  const isDoubtful = ({ vessel: { fix }, call }: Stay) =>
    call.departedAt === null && (fix === null || isStale(fix, now));
  const isWanted = (stay: Stay) => query.serviceCraft || !isCraft(stay);

  const stays = await findStays(services, port, query.view);
  const listed = stays.filter(stay => isDoubtful(stay) === query.stale);
  const shown = sortStays(listed.filter(isWanted), query, now);
  return {
    ...slicePage(shown, query.cursor, stay => describeStay(services, stay)),
    total: shown.length,
    serviceCraftCount: listed.filter(isCraft).length,
    staleCount: stays.filter(stay => isDoubtful(stay) && isWanted(stay)).length,
  };
}

/** Every row of a view, service craft and stale ships too. */
export async function wholeTraffic(services: Services, port: Port, view: TrafficView) {
  const stays = sortStays(await findStays(services, port, view), { view }, services.now());
  return stays.map(stay => describeStay(services, stay));
}
