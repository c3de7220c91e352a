import { distanceNm, METRES_PER_NM } from '../../../domain/geo';
import { HOUR } from '../../../domain/time';
import type { Fix } from './liveVessel';

const STILL_BELOW_KN = 1;
const IMPOSSIBLE_KN = 60;
const FAR_NM = 20;
const HOP_NM = 500 / METRES_PER_NM;
const MAX_NM_PER_DEGREE = 60.1;

export const isStill = ({ sogKn }: Fix): boolean => sogKn !== null && sogKn < STILL_BELOW_KN;

export const isSameFix = (a: Fix, b: Fix): boolean =>
  a.at === b.at && a.lat === b.lat && a.lon === b.lon;

/** Most legs are settled by the first, cheap, bound. */
const isFartherThan = (nm: number, a: Fix, b: Fix) =>
  (Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon)) * MAX_NM_PER_DEGREE > nm &&
  distanceNm(a, b) > nm;

export const isTooFast = (a: Fix, b: Fix): boolean =>
  isFartherThan((IMPOSSIBLE_KN * Math.abs(b.at - a.at)) / HOUR, a, b);

/** No ship can have been at both. */
export const isOutOfReach = (a: Fix, b: Fix): boolean =>
  isFartherThan(FAR_NM, a, b) && isTooFast(a, b);

/** A move that is believed only once another report bears it out. */
export function isJump(from: Fix, to: Fix): boolean {
  if (isOutOfReach(from, to)) return true;
  return isStill(from) && isFartherThan(HOP_NM, from, to) && (isStill(to) || isTooFast(from, to));
}
