import { LRUCache } from 'lru-cache';
import { bearingDeg, distanceNm, RADIANS } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import type { SeaRouter } from '../routing/router';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { byRoute, isUnderWay, likeliestWay, offCourseDeg, type Way, type WayFinder } from './way';

const WAYS_KEPT = 50_000;
/** A route serves until she has turned, or sailed this far or this share of it. */
const SERVES = { turnDeg: 8, runNm: 20, share: 0.05 };

interface Routed {
  from: Fix;
  draughtM: number | null;
  way: Way | null;
}

function stillServes({ from, draughtM, way }: Routed, vessel: LiveVessel, fix: Fix): boolean {
  const reachNm = Math.min(SERVES.runNm, SERVES.share * (way?.distanceNm ?? Infinity));
  return (
    draughtM === vessel.draughtM &&
    isUnderWay(from) === isUnderWay(fix) &&
    (offCourseDeg(fix, from.cogDeg ?? NaN) ?? 0) <= SERVES.turnDeg &&
    distanceNm(from, fix) <= reachNm
  );
}

function advance(way: Way, from: Fix, to: Fix): Way {
  const madeGood =
    distanceNm(from, to) * Math.cos((bearingDeg(from, to) - way.courseDeg) * RADIANS);
  return { ...way, distanceNm: way.distanceNm - madeGood };
}

/** Finds ships' ways to ports, by dead reckoning from a recent route where there is one. */
export class Reckoning {
  private readonly routed = new LRUCache<string, Routed>({ max: WAYS_KEPT });

  constructor(private readonly router: SeaRouter) {}

  /** On a cache miss, `bulkFinder` replaces the single-route search, and its result is not cached. */
  findWay(vessel: LiveVessel, fix: Fix, port: Port, bulkFinder?: WayFinder): Way | null {
    const key = `${vessel.key} ${port.locode}`;
    const known = this.routed.get(key);
    if (known && stillServes(known, vessel, fix)) {
      return known.way && advance(known.way, known.from, fix);
    }
    const { draughtM, particulars } = vessel;
    const ship = { loaM: particulars.loaM, beamM: particulars.beamM, draughtM };
    if (bulkFinder) return likeliestWay(bulkFinder, fix, port, ship);
    const way = likeliestWay(byRoute(this.router), fix, port, ship);
    this.routed.set(key, { from: fix, draughtM, way });
    return way;
  }
}
