import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Db, Transaction } from '../../core/database';
import { forEachInSlices } from '../../core/timeSlices';
import { HELD, readRecords, RECORD_BYTES, RecordWriter, THINNED_OUT } from '../history/records';
import { FleetChanges } from './changes';
import type { Fix } from './liveVessel';
import {
  deleteMovesBefore,
  type Head,
  insertMoves,
  lockFleet,
  nextRevision,
  reserveKeys,
  selectHead,
  selectMovesAfter,
  selectVessels,
  selectVesselPage,
  upsertVessels,
  type VesselPage,
  type VesselRow,
} from './queries';
import { Roster } from './roster';
import { NOTHING_BROADCAST, resetFix, setBroadcast, type TrackedVessel } from './trackedVessel';

/** The signal that the stored fleet has changed, or that reports wait in the inbox. */
export const FLEET_CHANGED = 'fleet';

const VESSELS_PER_PAGE = 2000;
const MOVES_PER_PAGE = 200;
const SPARE_KEYS = 1000;
/** What reading a row of moves costs, counted in records. */
const ROW_COST = 50;
const LEAST_COST_TO_COMPACT = 100_000;

/** Keeps a roster and the database in step, in both directions. Calls must not overlap. */
export class FleetStore {
  readonly roster = new Roster();
  revision = 0;
  heardAt: number | null = null;
  isTracking = false;
  private movesCost = 0;
  private freeKeys: number[] = [];
  /** Vessels whose changes may or may not have been stored. */
  private readonly doubtful = new Set<number>();

  /** Takes in whatever has been stored since the last call. */
  async follow(db: Db): Promise<Head> {
    const head = await selectHead(db);
    if (this.doubtful.size > 0) await this.reloadDoubtful(db);
    if (head.revision > this.revision) {
      await this.followVessels(db);
      await this.followMoves(db);
    }
    this.revision = head.revision;
    this.heardAt = head.heardAt === null ? null : Date.parse(head.heardAt);
    return head;
  }

  /** Waits for other writers and catches up. The roster is then current until `tx` ends. */
  async lock(tx: Transaction): Promise<Head> {
    await lockFleet(tx);
    return this.follow(tx);
  }

  async beginChanges(tx: Transaction, mostNewVessels: number): Promise<FleetChanges> {
    const lacking = mostNewVessels - this.freeKeys.length;
    if (lacking > 0) {
      this.freeKeys = (await reserveKeys(tx, lacking + SPARE_KEYS)).reverse().concat(this.freeKeys);
    }
    return new FleetChanges(this.roster, () => {
      const key = this.freeKeys.pop();
      if (key === undefined) throw new Error('More vessels were created than keys reserved');
      return key;
    });
  }

  /** Upserts the vessels changed since the last flush. `write` must follow in the same transaction. */
  async flushVessels(tx: Transaction, changes: FleetChanges): Promise<void> {
    const vessels = [...changes.unflushed];
    changes.unflushed.clear();
    for (const vessel of vessels) this.roster.emitSaved(vessel);
    if (vessels.length > 0) await upsertVessels(tx, this.revision + 1, vessels);
  }

  async write(tx: Transaction, changes: FleetChanges): Promise<void> {
    const revision = this.revision + 1;
    await this.flushVessels(tx, changes);
    if (changes.moved.length > 0) await this.writeMoves(tx, revision, changes);
    this.revision = await nextRevision(tx);
  }

  /** After a transaction that began at `revision` failed. The next `follow` restores the truth. */
  undo(changes: FleetChanges, revision: number): void {
    this.revision = revision;
    for (const vessel of changes.saved) this.doubtful.add(vessel.key);
    changes.undoMoves();
  }

  private async writeMoves(tx: Transaction, revision: number, { moved }: FleetChanges) {
    const fleet = this.roster.all();
    this.movesCost += moved.length + ROW_COST;
    const compact = this.movesCost > 3 * fleet.length + LEAST_COST_TO_COMPACT;
    const vessels = compact ? fleet : moved;
    const records = new RecordWriter(vessels.length);
    await forEachInSlices(vessels, ({ key, fix, kept, held }) => {
      if (!fix) return;
      // An import can supersede a held jump with a later position.
      if (held && held.at >= fix.at) records.add(key, held, null, HELD);
      records.add(key, fix, null, fix === kept ? 0 : THINNED_OUT);
    });
    await insertMoves(tx, revision, records.bytes());
    if (!compact) return;
    await deleteMovesBefore(tx, revision);
    this.movesCost = fleet.length;
  }

  private async followVessels(db: Db): Promise<void> {
    const first = { revision: this.revision + 1, key: 0 };
    let page: VesselPage | undefined = await selectVesselPage(db, first, VESSELS_PER_PAGE);
    while (page) {
      // PostgreSQL builds the next page while this one is applied.
      const nextPage: Promise<VesselPage> | undefined =
        page.next && selectVesselPage(db, page.next, VESSELS_PER_PAGE);
      // Both must have settled before a failure lets another call begin.
      const applied = this.applyPage(page);
      await Promise.allSettled([applied, nextPage]);
      await applied;
      page = await nextPage;
    }
  }

  private async followMoves(db: Db): Promise<void> {
    let after = this.revision;
    for (let isFull = true; isFull;) {
      const page = await selectMovesAfter(db, after, MOVES_PER_PAGE);
      this.applyMoves(page.map(({ records }) => records));
      after = page.at(-1)?.revision ?? after;
      isFull = page.length === MOVES_PER_PAGE;
    }
  }

  /** Reads the newest revision first, so that superseded positions are never decoded. */
  private applyMoves(revisions: Buffer[]): void {
    const movedKeys = new Set<number>();
    let held: Fix | null = null;
    const applyMove = (key: number, fix: Fix, flags: number) => {
      if (flags & HELD) {
        held = fix;
        return;
      }
      movedKeys.add(key);
      const vessel = this.roster.byOwnKey(key);
      if (vessel) resetFix(vessel, fix, flags & THINNED_OUT ? null : fix, held);
      held = null;
    };
    for (const records of revisions.toReversed()) {
      this.movesCost += records.length / RECORD_BYTES + ROW_COST;
      readRecords(records, applyMove, key => !movedKeys.has(key));
    }
  }

  private async reloadDoubtful(db: Db): Promise<void> {
    for (const stored of await selectVessels(db, [...this.doubtful])) {
      this.doubtful.delete(stored.key);
      this.apply(stored);
    }
    for (const key of this.doubtful) {
      const neverStored = this.roster.byOwnKey(key);
      if (neverStored) this.roster.remove(neverStored);
    }
    this.doubtful.clear();
  }

  private async applyPage({ json }: VesselPage): Promise<void> {
    // Lets the pool send the pending query first.
    await yieldToEventLoop();
    const rows: VesselRow[] = JSON.parse(json);
    for (const stored of rows) this.apply(stored);
  }

  private apply(stored: VesselRow): void {
    const { roster } = this;
    if (stored.mergedInto !== null) return roster.merge(stored.key, stored.mergedInto);
    const vessel = roster.byOwnKey(stored.key) ?? roster.add(stored.key);
    const identityChanged = !hasSameIdentity(vessel, stored);
    roster.setNumbers(vessel, stored.imo, stored.mmsi);
    setBroadcast(vessel, stored.broadcast ?? NOTHING_BROADCAST);
    vessel.borrowedImo = stored.borrowedImo;
    vessel.handover = stored.handover;
    vessel.register = stored.register;
    vessel.call = stored.call;
    vessel.voyage = stored.voyage;
    roster.refresh(vessel, identityChanged);
    roster.emitSaved(vessel);
  }
}

const hasSameIdentity = (vessel: TrackedVessel, { imo, mmsi, broadcast }: VesselRow) =>
  vessel.imo === imo &&
  vessel.mmsi === mmsi &&
  vessel.name === (broadcast?.name ?? null) &&
  vessel.formerNames.length === (broadcast?.formerNames.length ?? 0);
