import type { LiveVessel } from '../tracking/liveVessel';

const MOST_LEADERS = 4;

/** How often each port came next. */
class Tally {
  readonly counts = new Map<string, number>();
  total = 0;
  private knownLeaders: string[] | undefined;

  add(locode: string, change: number): void {
    this.counts.set(locode, (this.counts.get(locode) ?? 0) + change);
    this.total += change;
    this.knownLeaders = undefined;
  }

  get leaders(): string[] {
    return (this.knownLeaders ??= [...this.counts]
      .sort((a, b) => b[1] - a[1])
      .slice(0, MOST_LEADERS)
      .map(([locode]) => locode));
  }
}

export interface NextPorts {
  own: Tally;
  similar: Tally;
}

const classOf = ({ particulars }: LiveVessel) => `${particulars.segment} ${particulars.subSegment}`;

/** Where each ship, and each class of ship, has sailed on to from each port. */
export class Habits {
  private readonly ships = new Map<number, { shipClass: string; visits: string[] }>();
  private readonly byClassAndOrigin = new Map<string, Tally>();

  /** Replaces what is known of a ship with the ports of her recent calls, oldest first. */
  learn(vessel: LiveVessel, locodes: string[]): void {
    this.count(vessel.key, -1);
    const visits = locodes.filter((locode, index) => locode !== locodes[index - 1]);
    this.ships.set(vessel.key, { shipClass: classOf(vessel), visits });
    this.count(vessel.key, 1);
  }

  nextPorts(vessel: LiveVessel, origin: string): NextPorts {
    const own = new Tally();
    const visits = this.ships.get(vessel.key)?.visits ?? [];
    visits.forEach((locode, index) => visits[index - 1] === origin && own.add(locode, 1));
    return { own, similar: this.ofClass(vessel, origin) ?? new Tally() };
  }

  /** Returns every port that call history alone could predict with medium or high confidence. */
  getPredictableLocodes(vessel: LiveVessel, origin: string): string[] {
    const { own, similar } = this.nextPorts(vessel, origin);
    return [...own.counts.keys(), ...similar.leaders.slice(0, 1)];
  }

  private ofClass(vessel: LiveVessel, origin: string): Tally | undefined {
    return this.byClassAndOrigin.get(`${classOf(vessel)} ${origin}`);
  }

  private count(vesselKey: number, change: number): void {
    const { shipClass, visits = [] } = this.ships.get(vesselKey) ?? {};
    for (let index = 1; index < visits.length; index++) {
      const key = `${shipClass} ${visits[index - 1]}`;
      const tally = this.byClassAndOrigin.get(key) ?? new Tally();
      this.byClassAndOrigin.set(key, tally);
      tally.add(visits[index], change);
    }
  }
}
