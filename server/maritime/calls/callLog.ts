import type { Db } from '../../core/database';
import type { CallChange } from './change';
import {
  forgetSince,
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
  private readonly rewinds = new Map<number, number>();

  get size(): number {
    return this.calls.size + this.stops.length + this.handovers.length + this.rewinds.size;
  }

  add(vesselKey: number, { calls, stop }: Pick<CallChange, 'calls' | 'stop'>): void {
    for (const call of calls) {
      this.calls.set(`${vesselKey} ${call.arrival.at}`, { ...call, vesselKey });
    }
    if (stop) this.stops.push({ ...stop, vesselKey });
  }

  addHandover(handover: Handover): void {
    this.handovers.push(handover);
  }

  /** Undoes what followed a vessel's report at `at`, when `latest` was her latest call. */
  rewind(vesselKey: number, at: number, latest: Call | undefined): void {
    const since = latest?.arrival.at ?? at;
    this.rewinds.set(vesselKey, since);
    for (const [id, call] of this.calls) {
      if (call.vesselKey === vesselKey && call.arrival.at >= since) this.calls.delete(id);
    }
    this.add(vesselKey, { calls: latest ? [latest] : [] });
  }

  async write(db: Db): Promise<void> {
    for (const [vesselKey, since] of this.rewinds) await forgetSince(db, vesselKey, since);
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
