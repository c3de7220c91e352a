import { DAY } from '../../../domain/time';
import type { Db } from '../../core/database';
import type { Fix } from '../tracking/liveVessel';
import { isOutOfReach, isSameFix } from '../tracking/motion';
import { unpackTrack } from './packing';
import { selectHistory } from './queries';
import { readRecords, type TrackFix } from './records';

/** How far back a duplicate is looked for among fixes that share one time. */
const MAX_SIMULTANEOUS = 16;

export const dayOf = (at: number): number => Math.floor(at / DAY);

/** In order of time and without duplicates. Sorts `fixes` in place. */
export function inOrder<Point extends Fix>(fixes: Point[]): Point[] {
  fixes.sort((a, b) => a.at - b.at);
  return fixes.filter((fix, index) => {
    const first = Math.max(0, index - MAX_SIMULTANEOUS);
    for (let other = index - 1; other >= first && fixes[other].at === fix.at; other--) {
      if (isSameFix(fixes[other], fix)) return false;
    }
    return true;
  });
}

/** A late report is stored unchecked, since its neighbours are known only here. */
function isSpike(fix: Fix, index: number, track: Fix[]): boolean {
  if (index === 0 || index === track.length - 1) return false;
  const [before, after] = [track[index - 1], track[index + 1]];
  return isOutOfReach(before, fix) && isOutOfReach(fix, after) && !isOutOfReach(before, after);
}

/** Every stored position of a hull between two times, inclusive, oldest first. */
export async function readTrack(db: Db, key: number, from: number, to: number) {
  const fixes: TrackFix[] = [];
  const add = (fix: TrackFix) => fix.at >= from && fix.at <= to && fixes.push(fix);
  for (const part of await selectHistory(db, key, dayOf(from), dayOf(to))) {
    if (part.packed) unpackTrack(part.bytes).forEach(add);
    else
      readRecords(
        part.bytes,
        (_, fix) => add(fix),
        key => key === part.key,
      );
  }
  return inOrder(fixes).filter((fix, index, track) => !isSpike(fix, index, track));
}
