import type { Port } from '../../domain/ports/port';
import { foldName } from '../../domain/text';
import { HOUR } from '../../domain/time';
import { builtIn } from '../../server/maritime/ports/builtIn';
import { openShore } from '../../server/maritime/ports/shore';
import { openRouter } from '../../server/maritime/routing/router';
import type { PositionReport, StaticReport } from '../nmea';
import { seededRandom } from '../random';
import { type Harbour, surveyHarbour } from './harbours';
import { buildHull, type Hull } from './hulls';
import { planRotations } from './rotations';
import { motionAt, planVoyages, type Voyage } from './timetable';

const MAX_ROTATIONS = 3000;

/** The ways in which crews type a destination. */
const SPELLINGS: ((to: Port, from: Port) => string)[] = [
  to => to.locode,
  to => `${to.country} ${to.locode.slice(2)}`,
  to => foldName(to.name).slice(0, 20),
  (to, from) => `${from.locode}>${to.locode}`,
];

/** A ship whose place is a function of time alone, so her past can be told and a restart finds her where she should be. */
export class SimulatedShip {
  private readonly roundMs: number;

  constructor(
    readonly hull: Hull,
    private readonly voyages: Voyage[],
    private readonly phase: number,
  ) {
    this.roundMs = voyages.reduce((sum, voyage) => sum + voyage.endsMs, 0);
  }

  voyageAt(time: number): { voyage: Voyage; from: Port; elapsedMs: number } {
    const [out, home] = this.voyages;
    const inRound = (time + this.phase * this.roundMs) % this.roundMs;
    return inRound < out.endsMs
      ? { voyage: out, from: home.lane.to, elapsedMs: inRound }
      : { voyage: home, from: out.lane.to, elapsedMs: inRound - out.endsMs };
  }

  positionAt(at: number): PositionReport {
    const { voyage, elapsedMs } = this.voyageAt(at);
    return { mmsi: this.hull.mmsi, at, ...motionAt(voyage, elapsedMs) };
  }

  staticAt(at: number): StaticReport {
    const { voyage, from, elapsedMs } = this.voyageAt(at);
    const destination = SPELLINGS[this.hull.mmsi % SPELLINGS.length](voyage.lane.to, from);
    const eta = Math.round((at - elapsedMs + voyage.arrivesMs) / HOUR) * HOUR;
    return { ...this.hull, at, destination, eta, draughtM: voyage.draughtM };
  }
}

/** Ships that sail the router's lanes between real ports, anchor, berth and leave. */
export async function simulateFleet(count: number, cacheDir: string): Promise<SimulatedShip[]> {
  const random = seededRandom(2027);
  const [router, shore] = await Promise.all([openRouter(cacheDir, console), openShore(cacheDir)]);
  const rotations = planRotations(
    Math.min(Math.ceil(count / 3) + 10, MAX_ROTATIONS),
    builtIn().ports,
    router,
    random,
  );

  const harbours: Record<string, Harbour> = {};
  const harbourOf = (port: Port) => (harbours[port.locode] ??= surveyHarbour(port, shore, random));
  return Array.from({ length: count }, (_, index) => {
    const rotation = rotations[index % rotations.length];
    const hull = buildHull(index, rotation.trade, rotation.range, random);
    return new SimulatedShip(hull, planVoyages(hull, rotation, harbourOf, random), random.next());
  });
}
