import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { DAY, HOUR, isoTime, MINUTE } from '../../../domain/time';
import { MAX_TRACK_DAYS, type TrackPoint } from '../../../domain/vessels/track';
import { invalid } from '../../core/errors';
import type { Core } from '../../core/services';
import { MAX_AHEAD_MS } from '../ais/fields';
import type { LiveVessel } from '../tracking/liveVessel';
import { isSameFix } from '../tracking/motion';
import { firstDayKept } from './archive';
import type { TrackFix } from './records';
import { readTrack } from './track';

const GAP_MS = HOUR;
const MAX_WINDOW_MS = MAX_TRACK_DAYS * DAY;
/** A window of 30 local days is an hour longer when the clocks go back within it. */
const WINDOW_SLACK_MS = HOUR + MINUTE;

const momentSchema = z
  .union(
    [timeSchema, z.iso.date()],
    'Give from and to as ISO 8601 times, such as 2027-01-07T12:00:00Z',
  )
  .transform(Date.parse)
  .optional();
export const trackWindowSchema = z.object({ from: momentSchema, to: momentSchema });
type TrackWindow = z.output<typeof trackWindowSchema>;

function chooseWindow(query: TrackWindow, now: number) {
  const from = query.from ?? (query.to ?? now) - MAX_WINDOW_MS;
  const to = query.to ?? from + MAX_WINDOW_MS + MAX_AHEAD_MS;
  if (to < from) throw invalid('The window must not end before it starts');
  if (to - from > MAX_WINDOW_MS + WINDOW_SLACK_MS) {
    throw invalid(`Choose a window of at most ${MAX_TRACK_DAYS} days`);
  }
  return { from, to };
}

export const describePoint = (fix: TrackFix, index: number, track: TrackFix[]): TrackPoint => ({
  ts: isoTime(fix.at),
  lat: fix.lat,
  lon: fix.lon,
  sogKn: fix.sogKn,
  cogDeg: fix.cogDeg,
  navStatus: fix.navStatus,
  draughtM: fix.draughtM,
  gap: index > 0 && fix.at - track[index - 1].at > GAP_MS,
});

export async function readTrackWindow(core: Core, vessel: LiveVessel, window: TrackWindow) {
  const { key, fix, draughtM } = vessel;
  const { from, to } = chooseWindow(window, core.now());
  const track = await readTrack(core.db, key, Math.max(from, firstDayKept(core) * DAY), to);
  // Thinning may have passed over her latest position.
  if (fix && fix.at >= from && fix.at <= to && !track.findLast(kept => isSameFix(kept, fix))) {
    track.splice(track.findLastIndex(kept => kept.at <= fix.at) + 1, 0, { ...fix, draughtM });
  }
  return track;
}
