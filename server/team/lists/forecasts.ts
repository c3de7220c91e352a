import { distanceNm } from '../../../domain/geo';
import type { ListItem } from '../../../domain/lists';
import { isoTimeOrNull, MINUTE } from '../../../domain/time';
import type { Services } from '../../maritime/services';
import type { Fix, LiveVessel } from '../../maritime/tracking/liveVessel';
import { voyagesOf } from '../../maritime/voyage/voyages';

const KEPT_MS = 15 * MINUTE;
const KEPT_WITHIN_NM = 6;
const KEPT_WITHIN_KN = 1;

type Forecast = Pick<ListItem, 'predictedDestLocode' | 'predictedDestName' | 'etaPredicted'>;

interface Kept extends Pick<LiveVessel, 'fix' | 'reportedDest'> {
  at: number;
  inPort: string | null | undefined;
  forecast: Forecast;
}

const kept = new WeakMap<LiveVessel, Kept>();

function goesOnAsBefore(then: Fix | null, now: Fix | null): boolean {
  if (!then || !now) return then === now;
  const changeKn = Math.abs((now.sogKn ?? 0) - (then.sogKn ?? 0));
  return changeKn < KEPT_WITHIN_KN && distanceNm(then, now) < KEPT_WITHIN_NM;
}

/** A forecast costs a sea route, so a list reuses a recent one while little has changed. */
export function recentForecast(services: Services, vessel: LiveVessel): Forecast {
  const { fix, reportedDest } = vessel;
  const [at, inPort, last] = [services.now(), vessel.call?.locode, kept.get(vessel)];
  const sameVoyage = last?.reportedDest === reportedDest && last.inPort === inPort;
  if (sameVoyage && at - last.at < KEPT_MS && goesOnAsBefore(last.fix, fix)) return last.forecast;

  const { predicted, eta } = voyagesOf(services).forecast(vessel);
  const forecast = {
    predictedDestLocode: predicted?.port.locode ?? null,
    predictedDestName: predicted?.port.name ?? null,
    etaPredicted: isoTimeOrNull(eta?.etaAt ?? null),
  };
  kept.set(vessel, { at, fix, reportedDest, inPort, forecast });
  return forecast;
}
