import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SECOND } from '../../../domain/time';
import { inTransaction, type Transaction } from '../../core/database';
import type { Core } from '../../core/services';
import type { Refuse, Report } from '../ais/reports';
import { appendToJournal } from '../history/queries';
import { BucketedRecords } from '../history/records';
import type { FleetChanges } from './changes';
import { MAX_BATCH } from './intake';
import { Pipeline } from './pipeline';
import { markBatch, takeFromInbox } from './queries';
import type { FleetStore } from './store';
import type { PendingWrite } from './watcher';
import type { Watchers } from './watchers';

const REPORTS_PER_SLICE = 1000;
const REPORTS_PER_FLUSH = 4000;
const FAILURES_BEFORE_SKIPPING_WRITES = 2;

interface Attempt {
  id: string;
  baseRevision: number;
  reports: Report[];
  changes: FleetChanges;
  history: BucketedRecords;
  writes: PendingWrite[];
}

export interface TrackerParts extends Pick<Core, 'db' | 'now'> {
  store: FleetStore;
  watchers: Watchers;
  refuse: Refuse;
  onWrite(): void;
  onCommit(reports: Report[], positionsStored: number): void;
}

const splitIntoChunks = (reports: Report[], size: number): Report[][] =>
  Array.from({ length: Math.ceil(reports.length / size) }, (_, index) =>
    reports.slice(index * size, (index + 1) * size),
  );

async function runPipeline(pipeline: Pipeline, reports: Report[]): Promise<void> {
  for (const slice of splitIntoChunks(reports, REPORTS_PER_SLICE)) {
    for (const report of slice) pipeline.take(report);
    await yieldToEventLoop();
  }
}

/** Runs batches of reports through the pipeline, each in one transaction under the fleet's lock. */
export class Tracker {
  /** The revision that the watchers' memory matches. */
  private watchedRevision: number | undefined;
  private unanswered: Attempt | undefined;
  private failures = 0;
  private tickedAt = 0;

  constructor(private readonly parts: TrackerParts) {}

  /** When this throws, memory is put back as it was; ask `wasCommitted` before trying again. */
  async commit(reports: Report[]): Promise<void> {
    const { db, store } = this.parts;
    try {
      const attempt = await inTransaction(db, async tx => {
        const begun = (this.unanswered = await this.begin(tx, reports));
        await this.processReports(tx, begun);
        await this.write(tx, begun);
        return begun;
      });
      this.watchedRevision = store.revision;
      this.finish(attempt);
    } catch (error) {
      if (this.unanswered) this.undo(this.unanswered);
      throw error;
    }
  }

  /** Whether the last failed batch was stored after all, its answer being all that was lost. */
  async wasCommitted(): Promise<boolean> {
    const attempt = this.unanswered;
    if (!attempt) return false;
    const head = await inTransaction(this.parts.db, tx => this.parts.store.lock(tx));
    this.unanswered = undefined;
    if (head.batchId === attempt.id) this.finish(attempt);
    return head.batchId === attempt.id;
  }

  private async begin(tx: Transaction, own: Report[]): Promise<Attempt> {
    const { store, watchers } = this.parts;
    const { revision } = await store.lock(tx);
    if (revision !== this.watchedRevision) await watchers.resume();
    this.watchedRevision = revision;
    const reports = (await takeFromInbox(tx, MAX_BATCH)).concat(own);
    const changes = await store.beginChanges(tx, reports.length);
    const history = new BucketedRecords();
    return { id: randomUUID(), baseRevision: revision, reports, changes, history, writes: [] };
  }

  private async processReports(tx: Transaction, attempt: Attempt): Promise<void> {
    const { store, watchers, refuse, now } = this.parts;
    const { reports, changes, history } = attempt;
    const pipeline = new Pipeline(changes, history, watchers, refuse);
    for (const chunk of splitIntoChunks(reports, REPORTS_PER_FLUSH)) {
      // PostgreSQL upserts the previous chunk's vessels while this chunk is processed.
      const tasks = [store.flushVessels(tx, changes), runPipeline(pipeline, chunk)];
      // Both must have settled before a failure rolls the in-memory changes back.
      await Promise.allSettled(tasks);
      await Promise.all(tasks);
    }
    if (performance.now() - this.tickedAt >= SECOND) {
      this.tickedAt = performance.now();
      watchers.onTick(now(), pipeline);
    }
    attempt.writes = watchers.drainAll();
  }

  private async write(tx: Transaction, attempt: Attempt): Promise<void> {
    const { store, watchers, now, onWrite } = this.parts;
    const { id, reports, changes, history, writes } = attempt;
    if (reports.length === 0 && changes.isEmpty && writes.length === 0) return;
    onWrite();
    await store.write(tx, changes);
    await markBatch(tx, id, reports.length > 0 ? now() : null);
    await appendToJournal(tx, history);
    if (this.failures >= FAILURES_BEFORE_SKIPPING_WRITES) {
      attempt.writes = await watchers.writeWhatCanBe(tx, writes);
    } else {
      for (const pending of writes) await pending.write(tx);
    }
  }

  private finish({ reports, history, writes }: Attempt): void {
    const { store, watchers, now, onCommit } = this.parts;
    this.unanswered = undefined;
    this.failures = 0;
    if (reports.length > 0) store.heardAt = now();
    watchers.afterCommit(writes);
    onCommit(reports, history.count);
  }

  private undo({ changes, baseRevision }: Attempt): void {
    this.failures++;
    this.watchedRevision = undefined;
    this.parts.watchers.drainAll();
    this.parts.store.undo(changes, baseRevision);
  }
}
