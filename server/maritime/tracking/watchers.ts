import { MINUTE } from '../../../domain/time';
import type { Transaction } from '../../core/database';
import type { Log } from '../../core/log';
import type { Fix, LiveVessel } from './liveVessel';
import type { Batch, Fact, PendingWrite, Watcher } from './watcher';

/** All the watchers as one. A fault in any of them is logged and never stops the feed. */
export class Watchers implements Watcher {
  faults = 0;
  private loggedAt = -Infinity;

  constructor(
    private readonly watchers: Watcher[],
    private readonly log: Log,
  ) {}

  async resume(): Promise<void> {
    for (const watcher of this.watchers) await watcher.resume?.();
  }

  onMove(vessel: LiveVessel, from: Fix | null, to: Fix, batch: Batch): void {
    this.each(this.watchers, watcher => watcher.onMove?.(vessel, from, to, batch));
  }

  onVoyageData(vessel: LiveVessel, at: number, batch: Batch, previousDest: string | null): void {
    this.each(this.watchers, watcher => watcher.onVoyageData?.(vessel, at, batch, previousDest));
  }

  onFact(vessel: LiveVessel, fact: Fact, batch: Batch): void {
    this.each(this.watchers, watcher => watcher.onFact?.(vessel, fact, batch));
  }

  onMerge(record: LiveVessel, hull: LiveVessel, batch: Batch): void {
    this.each(this.watchers, watcher => watcher.onMerge?.(record, hull, batch));
  }

  onSplit(hull: LiveVessel, other: LiveVessel, batch: Batch): void {
    this.each(this.watchers, watcher => watcher.onSplit?.(hull, other, batch));
  }

  onTick(now: number, batch: Batch): void {
    this.each(this.watchers, watcher => watcher.onTick?.(now, batch));
  }

  drainAll(): PendingWrite[] {
    const writes: (PendingWrite | undefined)[] = [];
    this.each(this.watchers, watcher => writes.push(watcher.drain?.()));
    return writes.filter(write => write !== undefined);
  }

  /** For a batch that keeps failing: leaves out what cannot be written, and answers with the rest. */
  async writeWhatCanBe(tx: Transaction, writes: PendingWrite[]): Promise<PendingWrite[]> {
    const written: PendingWrite[] = [];
    for (const pending of writes) {
      await tx.query('SAVEPOINT watcher');
      try {
        await pending.write(tx);
        written.push(pending);
      } catch (error) {
        await tx.query('ROLLBACK TO watcher');
        this.fault(error);
      }
    }
    return written;
  }

  afterCommit(writes: PendingWrite[]): void {
    this.each(writes, pending => pending.afterCommit?.());
  }

  private each<Item>(items: Item[], call: (item: Item) => void): void {
    for (const item of items) {
      try {
        call(item);
      } catch (error) {
        this.fault(error);
      }
    }
  }

  private fault(err: unknown): void {
    this.faults++;
    if (performance.now() - this.loggedAt < MINUTE) return;
    this.loggedAt = performance.now();
    this.log.error({ err, faults: this.faults }, 'a step that watches the feed failed');
  }
}
