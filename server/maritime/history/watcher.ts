import type { Transaction } from '../../core/database';
import type { Watcher } from '../tracking/watcher';
import { packByDay, packJournalBucket } from './archive';
import { unpackTrack } from './packing';
import { insertPieces, takeVesselPieces } from './queries';
import { bucketOf, type TrackFix } from './records';

interface Transfer {
  fromKey: number;
  toKey: number;
  after: number;
  until: number;
}

async function transfer(tx: Transaction, { fromKey, toKey, after, until }: Transfer) {
  await packJournalBucket(tx, bucketOf(fromKey));
  const fixes = (await takeVesselPieces(tx, fromKey)).flatMap(({ points }) => unpackTrack(points));
  const isTheirs = ({ at }: TrackFix) => at > after && at <= until;
  const tracks = new Map([
    [toKey, fixes.filter(isTheirs)],
    [fromKey, fixes.filter(fix => !isTheirs(fix))],
  ]);
  await insertPieces(tx, packByDay(tracks));
}

/** Moves recent positions that turn out to have been another ship's into her own history. */
export function watchSplits(): Watcher {
  const transfers: Transfer[] = [];
  return {
    onSplit(hull, other) {
      if (!hull.fix || !other.fix) return;
      transfers.push({
        fromKey: hull.key,
        toKey: other.key,
        after: hull.fix.at,
        until: other.fix.at,
      });
    },
    drain() {
      const due = transfers.splice(0);
      if (due.length === 0) return undefined;
      return {
        async write(tx) {
          for (const entry of due) await transfer(tx, entry);
        },
      };
    },
  };
}
