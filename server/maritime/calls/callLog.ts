import type { Db } from '../../core/database';
import type { CallChange } from './change';
import {
  handOver,
  type Handover,
  insertStops,
  type Keyed,
  storeCalls,
  storePastCalls,
} from './queries';
import type { Call, Stop } from './state';

/** Gathers the rows that call steps give, to be stored together. Storing is safe to repeat. */
export class CallLog {
  private readonly calls = new Map<string, Keyed<Call>>();
  private readonly stops: Keyed<Stop>[] = [];
  private readonly handovers: Handover[] = [];

  get size(): number {
    return this.calls.size + this.stops.length + this.handovers.length;
  }

  add(vesselKey: number, { calls, stop }: CallChange): void {
    for (const call of calls) {
      this.calls.set(`${vesselKey} ${call.arrival.at}`, { ...call, vesselKey });
    }
    if (stop) this.stops.push({ ...stop, vesselKey });
  }

  addHandover(handover: Handover): void {
    this.handovers.push(handover);
  }

  async write(db: Db): Promise<void> {
    if (this.calls.size > 0) await storeCalls(db, [...this.calls.values()]);
    if (this.stops.length > 0) await insertStops(db, this.stops);
    if (this.handovers.length > 0) await handOver(db, this.handovers);
  }

  /** For imported history: a call that overlaps another of the vessel's is left out. */
  async writePast(db: Db): Promise<void> {
    if (this.calls.size > 0) await storePastCalls(db, [...this.calls.values()]);
    if (this.stops.length > 0) await insertStops(db, this.stops);
  }
}
