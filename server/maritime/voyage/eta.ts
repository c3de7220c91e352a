import { HOUR } from '../../../domain/time';
import type { EtaBasis } from '../../../domain/voyage/state';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { isUnderWay, type Way } from './way';

const ASSUMED_SPEED_KN = 12;

export interface Eta extends EtaBasis {
  etaAt: number;
}

export function calculateEta(vessel: LiveVessel, fix: Fix, way: Way, now: number): Eta {
  const recentKn = vessel.voyage?.pace?.speedKn ?? (isUnderWay(fix) ? fix.sogKn : undefined);
  const speedKn = Math.round(10 * (recentKn ?? ASSUMED_SPEED_KN)) / 10;
  const stopped = fix.sogKn !== null && !isUnderWay(fix);
  return {
    etaAt: Math.round((stopped ? now : fix.at) + (way.distanceNm / speedKn) * HOUR),
    distanceNm: Math.round(10 * way.distanceNm) / 10,
    via: way.via,
    speedKn,
    speedAssumed: recentKn === undefined,
    stopped,
  };
}
