import { inTransaction, type Pool, type Transaction } from '../../core/database';
import type { Core } from '../../core/services';
import { packTrack, unpackTrack } from './packing';
import {
  DAYS_PER_PARTITION,
  deleteDaysBefore,
  dropPartition,
  ensurePartitions,
  insertDays,
  insertPieces,
  lockDays,
  type PackedDay,
  partitionWeeks,
  takeJournalBucket,
  takePieces,
  updateDays,
} from './queries';
import { recordsByKey, type TrackFix } from './records';
import { dayOf, inOrder } from './track';

const PIECES_PER_TRANSACTION = 1000;
const DAYS_PER_DELETE = 5000;

/** Fixes by vessel key, in any order. */
export type Tracks = Map<number, TrackFix[]>;

export function packByDay(tracks: Tracks): PackedDay[] {
  const packed: PackedDay[] = [];
  for (const [key, unordered] of tracks) {
    const fixes = inOrder(unordered);
    for (let first = 0, end = 0; first < fixes.length; first = end) {
      const day = dayOf(fixes[first].at);
      while (end < fixes.length && dayOf(fixes[end].at) === day) end++;
      packed.push({ key, day, points: packTrack(fixes.slice(first, end)) });
    }
  }
  return packed;
}

/** Packs the journal's next bucket into pieces. Answers which it was, or null if none has any. */
export async function packJournalBucket(tx: Transaction, fromBucket: number) {
  const { bucket, records } = await takeJournalBucket(tx, fromBucket);
  if (records) await insertPieces(tx, packByDay(recordsByKey(records)));
  return bucket;
}

/** Adds fixes to the vessels' whole days. Those that are there already change nothing. */
export async function addToDays(db: Pool, tx: Transaction, tracks: Tracks): Promise<void> {
  const days = packByDay(tracks);
  // Outside the transaction, which would hold the new tables' locks until it ends.
  await ensurePartitions(
    db,
    days.map(({ day }) => day),
  );
  const added = new Map(days.map(packed => [`${packed.key} ${packed.day}`, packed]));
  const changed: PackedDay[] = [];
  for (const stored of await lockDays(tx, days)) {
    const name = `${stored.key} ${stored.day}`;
    const parts = [stored, added.get(name) ?? stored];
    const points = packTrack(inOrder(parts.flatMap(part => unpackTrack(part.points))));
    if (!points.equals(stored.points)) changed.push({ ...stored, points });
    added.delete(name);
  }
  await insertDays(tx, [...added.values()]);
  await updateDays(tx, changed);
}

/** Joins the pieces of the days before `beforeDay`, a few vessels at a time. */
export async function joinPieces(db: Pool, beforeDay: number): Promise<void> {
  for (let afterKey = 0; afterKey >= 0;) {
    afterKey = await inTransaction(db, async tx => {
      const tracks: Tracks = new Map();
      for (const piece of await takePieces(tx, afterKey, beforeDay, PIECES_PER_TRANSACTION)) {
        tracks.set(piece.key, (tracks.get(piece.key) ?? []).concat(unpackTrack(piece.points)));
      }
      await addToDays(db, tx, tracks);
      return Math.max(-1, ...tracks.keys());
    });
  }
}

/** Drops whole weeks, then deletes the few days that remain in small batches. */
async function forgetDaysBefore(db: Pool, day: number): Promise<void> {
  for (const week of await partitionWeeks(db)) {
    if ((week + 1) * DAYS_PER_PARTITION <= day) await dropPartition(db, week);
  }
  while ((await deleteDaysBefore(db, day, DAYS_PER_DELETE)) > 0);
}

type Retention = Pick<Core, 'db' | 'now' | 'settings'>;

export const firstDayKept = ({ now, settings }: Retention): number =>
  settings.HISTORY_DAYS ? dayOf(now()) - settings.HISTORY_DAYS : 0;

export async function tidyHistory(core: Retention): Promise<void> {
  await joinPieces(core.db, dayOf(core.now()));
  await forgetDaysBefore(core.db, firstDayKept(core));
}
