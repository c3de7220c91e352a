import { distanceNm, METRES_PER_NM, travel, wrapDegrees } from '../../../domain/geo';
import { HOUR, MINUTE } from '../../../domain/time';
import { isStill } from '../tracking/motion';
import type { Fix } from '../tracking/liveVessel';

const MOVING_INTERVAL_MS = 2 * MINUTE;
const STILL_INTERVAL_MS = 10 * MINUTE;
const TURN_DEG = 10;
const SPEED_CHANGE_KN = 2;
const STRAY_NM = 100 / METRES_PER_NM;

/** Whether she has stopped, started, turned or strayed from where `kept` says she would be. */
function hasManoeuvred(kept: Fix, fix: Fix): boolean {
  if (isStill(kept) !== isStill(fix) || kept.navStatus !== fix.navStatus) return true;
  const { sogKn, cogDeg } = kept;
  if (sogKn === null || cogDeg === null || isStill(kept)) return distanceNm(kept, fix) > STRAY_NM;
  return (
    Math.abs(wrapDegrees((fix.cogDeg ?? cogDeg) - cogDeg)) >= TURN_DEG ||
    Math.abs((fix.sogKn ?? sogKn) - sogKn) >= SPEED_CHANGE_KN ||
    distanceNm(travel(kept, cogDeg, (sogKn * (fix.at - kept.at)) / HOUR), fix) > STRAY_NM
  );
}

/**
 * Which ends of the leg `from`-`to` history needs, when `kept` is the last fix that it holds. Both
 * ends mark the exact place of a manoeuvre or a silence.
 */
export function endsToKeep(kept: Fix | null, from: Fix, to: Fix): 'both' | 'last' | 'neither' {
  const interval = isStill(to) ? STILL_INTERVAL_MS : MOVING_INTERVAL_MS;
  if (!kept || to.at - from.at >= interval || hasManoeuvred(kept, to)) return 'both';
  return to.at - kept.at >= interval ? 'last' : 'neither';
}
