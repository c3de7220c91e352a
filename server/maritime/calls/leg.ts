import { distanceNm } from '../../../domain/geo';
import type { CallArea } from '../../../domain/ports/calls';
import { HOUR } from '../../../domain/time';
import { AT_ANCHOR, MOORED } from '../../../domain/vessels/status';
import type { Place, PortWaters } from '../ports/waters';
import type { Fix } from '../tracking/liveVessel';
import type { Moment, Spot } from './state';

const SLOW_KN = 1;
const MANOEUVRING_KN = 3;
const IMPOSSIBLE_KN = 60;
/** Two reports further apart than this are not from one place. */
const ONE_PLACE_NM = 1;
const GAP_MS = HOUR;

/** Two reports in a row, and the waters in which they are judged. */
export interface Leg {
  from: Fix;
  to: Fix;
  waters: PortWaters;
}

// An unknown speed is neither of these.
export const isSlow = ({ sogKn }: Fix): boolean => sogKn !== null && sogKn < SLOW_KN;
export const isUnderWay = ({ sogKn }: Fix): boolean => sogKn !== null && sogKn >= SLOW_KN;

export const isAtRest = ({ from, to }: Leg): boolean =>
  isSlow(to) && isSlow(from) && distanceNm(from, to) <= ONE_PLACE_NM;

/** She claims to be barely moving, yet is miles from where she just was. */
export function isLeap({ from, to }: Leg): boolean {
  const reachNm = Math.max(ONE_PLACE_NM, (IMPOSSIBLE_KN * (to.at - from.at)) / HOUR);
  return (to.sogKn ?? 0) < MANOEUVRING_KN && distanceNm(from, to) > reachNm;
}

export const isAfterGap = (from: Fix, to: Fix): boolean => to.at - from.at > GAP_MS;

export const momentOf = ({ from, to }: Leg): Moment => ({
  at: to.at,
  notBefore: isAfterGap(from, to) ? from.at : null,
});

function reportedArea({ navStatus }: Fix): CallArea | null {
  if (navStatus === MOORED) return 'berth';
  return navStatus === AT_ANCHOR ? 'anchorage' : null;
}

export const spotOf = ({ to }: Leg): Spot => ({
  lat: to.lat,
  lon: to.lon,
  reported: reportedArea(to),
});

/** Whether both reports give a status that she had not yet given at this spot. */
export function hasNewStatus(spot: Spot, { from, to }: Leg): boolean {
  const reported = reportedArea(to);
  return reported !== null && reported !== spot.reported && reported === reportedArea(from);
}

/** Where she lies, if both reports are in that port. */
export function placeOf({ from, to, waters }: Leg): Place | undefined {
  const place = waters.placeAt(to, reportedArea(to));
  const harbour = place && waters.harbour(place.locode);
  const wasThere = place?.outlined ? harbour?.outlines(place.area, from, 0) : harbour?.holds(from);
  return wasThere ? place : undefined;
}
