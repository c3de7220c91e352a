import { distanceNm } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
import { createResolver, type DestinationResolver } from './destination/resolver';
import { DestinationIndex } from './destinationIndex';
import { calculateEta, type Eta } from './eta';
import { Habits } from './habits';
import { isDependable, predictDestination, type PredictedPort } from './prediction';
import { Reckoning } from './reckoning';
import { type Way, type WayFinder, withFieldWayFinder } from './way';

/** The nearest ships get a route each, so their ETA is the one that their own screen shows. */
const ROUTED_ARRIVALS = 10;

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
  readonly destinationIndex: DestinationIndex;
  private readonly reckoning: Reckoning;

  constructor(private readonly services: Services) {
    this.resolve = createResolver(services.ports);
    this.reckoning = new Reckoning(services.router);
    this.destinationIndex = new DestinationIndex(services.fleet, vessel =>
      this.getCandidateLocodes(vessel),
    );
  }

  /** Costs a sea route the first time, and next to nothing while she holds her course. */
  forecast(vessel: LiveVessel, bulk?: { port: Port; finder: WayFinder }): Forecast {
    const { ports, now } = this.services;
    const { fix } = vessel;
    const ways = new Map<Port, Way | null>();
    const wayTo = (port: Port) => {
      if (fix && !ways.has(port)) {
        ways.set(
          port,
          this.reckoning.findWay(vessel, fix, port, port === bulk?.port ? bulk.finder : undefined),
        );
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
    return withFieldWayFinder(this.services.router, port, finder =>
      this.findCandidateVessels(port).flatMap((vessel, index) => {
        const bulk = index < ROUTED_ARRIVALS ? undefined : { port, finder };
        const { predicted, eta } = this.forecast(vessel, bulk);
        if (predicted?.port !== port || !isDependable(predicted) || !eta) return [];
        return Object.assign(eta, { vessel, predicted: predicted.basis !== 'reported' });
      }),
    );
  }

  private getCandidateLocodes(vessel: LiveVessel): string[] {
    const reported = this.resolve(vessel.reportedDest, vessel.fix)?.locode;
    const origin = vessel.call?.locode ?? vessel.call?.lastLocode;
    const locodes = reported ? [reported] : [];
    if (!origin || (reported && reported !== origin)) return locodes;
    return locodes.concat(this.habits.getPredictableLocodes(vessel, origin));
  }

  /** Sorted by great-circle distance to `port`. */
  private findCandidateVessels(port: Port): LiveVessel[] {
    const now = this.services.now();
    const candidates: { vessel: LiveVessel; distance: number }[] = [];
    for (const vessel of this.destinationIndex.getVessels(port.locode)) {
      const { fix, call } = vessel;
      if (!fix || isStale(fix, now) || call?.locode === port.locode) continue;
      candidates.push({ vessel, distance: distanceNm(fix, port) });
    }
    return candidates.sort((a, b) => a.distance - b.distance).map(({ vessel }) => vessel);
  }
}

const opened = new WeakMap<Services, Voyages>();

/** A server's features share one, with its caches. */
export function voyagesOf(services: Services): Voyages {
  const voyages = opened.get(services) ?? new Voyages(services);
  opened.set(services, voyages);
  return voyages;
}
