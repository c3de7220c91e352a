import { distanceNm } from '../../../domain/geo';
import { DAY, MINUTE } from '../../../domain/time';
import type { Fix } from './liveVessel';
import { isJump, isOutOfReach, isSameFix, isTooFast } from './motion';
import type { TrackedVessel } from './trackedVessel';

const PRECISE_LASTS_MS = 10 * MINUTE;
const MAX_SIMULTANEOUS = 16;

export function isDuplicate({ fix, held, simultaneous }: TrackedVessel, report: Fix): boolean {
  if (held && isSameFix(held, report)) return true;
  if (fix?.at !== report.at) return false;
  return isSameFix(fix, report) || !!simultaneous?.some(earlier => isSameFix(earlier, report));
}

/** What `simultaneous` becomes when she moves on to `next`. */
export const simultaneousAfter = ({ fix, simultaneous }: TrackedVessel, next: Fix) =>
  fix?.at === next.at ? [fix, ...(simultaneous ?? [])].slice(0, MAX_SIMULTANEOUS) : null;

export const isNeedlesslyCoarse = (latest: Fix, report: Fix): boolean =>
  !!report.coarse && !latest.coarse && Math.abs(report.at - latest.at) <= PRECISE_LASTS_MS;

/** Whether `next` sides with a held jump rather than with the position before it. */
export function bearsOut(latest: Fix, held: Fix, next: Fix): boolean {
  const isNearer = distanceNm(held, next) < distanceNm(latest, next);
  if (!isJump(held, next)) return isNearer || isJump(latest, next);
  // A ship whose speed is stuck at zero hops with every report, and must not freeze.
  return isNearer && !isTooFast(latest, held) && !isTooFast(held, next);
}

/** After such a leg, the MMSI may be another ship's. */
export const isBreak = (from: Fix, to: Fix): boolean =>
  to.at - from.at > DAY || isOutOfReach(from, to);
