import { SECOND } from '../../../domain/time';
import { inTransaction } from '../../core/database';
import type { Core } from '../../core/services';
import { packJournalBucket } from './archive';
import { BUCKETS } from './records';

const POSITIONS_PER_TURN = 20_000;
const TURN_MS = 5 * SECOND;

/**
 * Keeps the journal short by packing its buckets in turn: one for every so many positions written,
 * or every few seconds. A bucket therefore holds about that many positions at most.
 */
export class JournalPacker {
  private nextBucket = Math.floor(Math.random() * BUCKETS);
  private owed = 0;
  private lastTurnAt = performance.now();
  private running: Promise<void> | undefined;
  private stopped = false;

  constructor(private readonly core: Pick<Core, 'db' | 'log'>) {}

  wrote(positions: number): void {
    this.owed = Math.min(this.owed + positions, POSITIONS_PER_TURN * BUCKETS);
    if (!this.isDue()) return;
    this.running ??= this.pack()
      .catch(err => this.core.log.warn({ err }, 'packing history failed; it will be tried again'))
      .finally(() => (this.running = undefined));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
  }

  private isDue(): boolean {
    return this.owed >= POSITIONS_PER_TURN || performance.now() - this.lastTurnAt >= TURN_MS;
  }

  private async pack(): Promise<void> {
    while (this.isDue() && !this.stopped) {
      this.owed = Math.max(0, this.owed - POSITIONS_PER_TURN);
      this.lastTurnAt = performance.now();
      const packed = await inTransaction(this.core.db, tx =>
        packJournalBucket(tx, this.nextBucket),
      );
      this.nextBucket = (packed ?? 0) + 1;
    }
  }
}
