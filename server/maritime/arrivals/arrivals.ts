import { distanceNm } from '../../../domain/geo';
import {
  type Arrival,
  type Expected,
  type ExpectedQuery,
  type Reach,
  REACH_SPEED_KN,
  type ReachQuery,
} from '../../../domain/ports/arrivals';
import { type Port, trafficLocode } from '../../../domain/ports/port';
import { HOUR, isoTime, isoTimeOrNull } from '../../../domain/time';
import { invalid } from '../../core/errors';
import { forEachInSlices } from '../../core/timeSlices';
import { isShipSort, sortShips, sortVesselIndexes } from '../calls/sorting';
import { getPageEnd, slicePage } from '../ports/paging';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { describeVessel, isStale } from '../vessels/describe';
import { selectVessels } from '../vessels/select';
import { loadConditionOf } from '../voyage/load';
import { type Arrival as VoyageArrival, voyagesOf } from '../voyage/voyages';

interface Approach {
  vessel: LiveVessel;
  distanceNm: number;
  etaAt: number;
}

const SORT_VALUES = {
  distanceNm: (approach: Approach) => approach.distanceNm,
  etaUtc: (approach: Approach) => approach.etaAt,
};

const describeArrival = (approach: Approach, now: number): Arrival => ({
  vessel: describeVessel(approach.vessel, now),
  distanceNm: Math.round(10 * approach.distanceNm) / 10,
  etaUtc: isoTime(approach.etaAt),
  loadCondition: loadConditionOf(approach.vessel),
});

/** The ships bound for a port. */
export function findExpected(services: Services, port: Port, query: ExpectedQuery): Expected {
  const arrivals = voyagesOf(services).boundFor(trafficLocode(port));
  const bound = sortShips<VoyageArrival, keyof typeof SORT_VALUES>(
    arrivals,
    SORT_VALUES,
    query.sort ?? 'etaUtc',
    query.order,
  );
  const page = slicePage(bound, query.cursor, approach => ({
    ...describeArrival(approach, services.now()),
    predicted: approach.predicted,
    // The ETA that she sends belongs to the destination that she sends.
    reportedEta: approach.predicted ? null : isoTimeOrNull(approach.vessel.reportedEta),
  }));
  return { ...page, total: bound.length };
}

/** The ships that could be at a port in time if they set out now, wherever they are bound. */
export async function findReach(
  services: Services,
  teamId: string | undefined,
  port: Port,
  query: ReachQuery,
): Promise<Reach> {
  const now = services.now();
  const speedKn = query.speedKn ?? REACH_SPEED_KN;
  const rangeNm = (speedKn * (Date.parse(query.by) - now)) / HOUR;
  if (rangeNm <= 0) throw invalid('Choose a time that is still to come');

  const { vessels, hidden } = await selectVessels(services, teamId, query);
  const field = services.router.fieldTo(port, query.avoid);
  const locode = trafficLocode(port);
  function getSeaDistanceNm({ fix, call, particulars: { loaM, beamM }, draughtM }: LiveVessel) {
    if (!fix || isStale(fix, now)) return null;
    if (call?.locode === locode && call.area) return 0;
    if (distanceNm(fix, port) > rangeNm) return null;
    return field.distanceFrom(fix, { loaM, beamM, draughtM });
  }

  // Parallel arrays, because an object for each of 100,000 vessels dominates garbage collection.
  const reachable: LiveVessel[] = [];
  const distancesNm: number[] = [];
  await forEachInSlices(vessels, vessel => {
    const seaDistanceNm = getSeaDistanceNm(vessel);
    if (seaDistanceNm === null || seaDistanceNm > rangeNm) return;
    reachable.push(vessel);
    distancesNm.push(seaDistanceNm);
  });
  field.release();

  const { sort, order, cursor, ids } = query;
  const sortValues = isShipSort(sort)
    ? reachable.map(vessel => vessel.particulars[sort])
    : distancesNm;
  // One more than the page, so that `slicePage` can tell whether another page follows.
  const indexes = sortVesselIndexes(
    reachable,
    sortValues,
    order,
    ids ? Infinity : getPageEnd(cursor) + 1,
  );
  const page = slicePage(indexes, cursor, index => {
    const etaAt = now + (distancesNm[index] / speedKn) * HOUR;
    return describeArrival(
      { vessel: reachable[index], distanceNm: distancesNm[index], etaAt },
      now,
    );
  });
  return {
    ...page,
    total: reachable.length,
    hidden,
    vesselIds: ids ? indexes.map(index => reachable[index].id) : undefined,
  };
}
