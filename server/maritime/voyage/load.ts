import type { LoadCondition } from '../../../domain/voyage/state';
import type { LiveVessel } from '../tracking/liveVessel';

const LADEN_FROM = 0.7;
const BALLAST_UP_TO = 0.55;
/** 9.1 of 13 m is exactly 70%, though not in floating point. */
const ROUNDING = 1e-9;

export function loadConditionOf({ draughtM, particulars }: LiveVessel): LoadCondition {
  if (!draughtM || !particulars.draftM) return 'unknown';
  const share = draughtM / particulars.draftM;
  if (share >= LADEN_FROM - ROUNDING) return 'laden';
  return share <= BALLAST_UP_TO + ROUNDING ? 'ballast' : 'unknown';
}
