import { distanceNm } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
import { createResolver, type DestinationResolver } from './destination/resolver';
import { calculateEta, type Eta } from './eta';
import { Habits } from './habits';
import { isDependable, predictDestination, type PredictedPort } from './prediction';
import { Reckoning } from './reckoning';
import type { Way } from './way';

/** The nearest ships get a route each, so their ETA is the one that their own screen shows. */
const ROUTED_ARRIVALS = 25;

export interface Forecast {
  /** The port that her destination text names. */
  reported: Port | undefined;
  leftOver: boolean;
  predicted: PredictedPort | undefined;
  /** At the predicted port. */
  eta: Eta | undefined;
}

export interface Arrival extends Eta {
  vessel: LiveVessel;
  /** She does not report this port herself. */
  predicted: boolean;
}

/** Works out where ships are going. Nothing is computed until it is asked for. */
class Voyages {
  readonly resolve: DestinationResolver;
  readonly habits = new Habits();
  private readonly reckoning: Reckoning;

  constructor(private readonly services: Services) {
    this.resolve = createResolver(services.ports);
    this.reckoning = new Reckoning(services.router);
  }

  /** Costs a sea route the first time, and next to nothing while she holds her course. */
  forecast(vessel: LiveVessel, inBulkTo?: Port): Forecast {
    const { ports, now } = this.services;
    const { fix } = vessel;
    const ways = new Map<Port, Way | null>();
    const wayTo = (port: Port) => {
      if (fix && !ways.has(port)) {
        ways.set(port, this.reckoning.wayOf(vessel, fix, port, port === inBulkTo));
      }
      return ways.get(port) ?? null;
    };

    const reported = this.resolve(vessel.reportedDest, fix);
    const evidence = { vessel, reported, ports, wayTo, habits: this.habits };
    const { leftOver, predicted } = predictDestination(evidence);
    const way = fix && predicted && !isStale(fix, now()) && wayTo(predicted.port);
    const eta = way ? calculateEta(vessel, fix, way, now()) : undefined;
    return { reported, leftOver, predicted, eta };
  }

  /** The ships on their way to a port or its terminals, in no particular order. */
  boundFor(locode: string): Arrival[] {
    const port = this.services.ports.find(locode);
    if (!port) return [];
    return this.mayBeBoundFor(port).flatMap((vessel, place) => {
      const { predicted, eta } = this.forecast(vessel, place < ROUTED_ARRIVALS ? undefined : port);
      if (predicted?.port !== port || !isDependable(predicted) || !eta) return [];
      return { ...eta, vessel, predicted: predicted.basis !== 'reported' };
    });
  }

  /** Nearest first. */
  private mayBeBoundFor(port: Port): LiveVessel[] {
    const now = this.services.now();
    const found: { vessel: LiveVessel; awayNm: number }[] = [];
    for (const vessel of this.services.fleet.all()) {
      const { fix, call, reportedDest } = vessel;
      if (!fix || isStale(fix, now) || call?.locode === port.locode) continue;
      const reported = this.resolve(reportedDest, fix);
      const origin = call?.locode ?? call?.lastLocode;
      const saysNothing = !reported || reported.locode === origin;
      const byHabit = saysNothing && origin && this.habits.mayLeadTo(vessel, origin, port.locode);
      if (reported === port || byHabit) found.push({ vessel, awayNm: distanceNm(fix, port) });
    }
    return found.sort((a, b) => a.awayNm - b.awayNm).map(({ vessel }) => vessel);
  }
}

const opened = new WeakMap<Services, Voyages>();

/** A server's features share one, with its caches. */
export function voyagesOf(services: Services): Voyages {
  const voyages = opened.get(services) ?? new Voyages(services);
  opened.set(services, voyages);
  return voyages;
}
