import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { DAY, HOUR, isoTime, MINUTE } from '../../../domain/time';
import { MAX_TRACK_DAYS, type TrackPoint, trackSchema } from '../../../domain/vessels/track';
import { invalid } from '../../core/errors';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import { MAX_AHEAD_MS } from '../ais/fields';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { isSameFix } from '../tracking/motion';
import { requireVessel } from '../vessels/describe';
import { forgetDaysBefore, joinPieces } from './archive';
import type { TrackFix } from './records';
import { dayOf, readTrack } from './track';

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
const windowSchema = z.object({ from: momentSchema, to: momentSchema });

function chooseWindow(query: z.output<typeof windowSchema>, now: number) {
  const from = query.from ?? (query.to ?? now) - MAX_WINDOW_MS;
  const to = query.to ?? from + MAX_WINDOW_MS + MAX_AHEAD_MS;
  if (to < from) throw invalid('The window must not end before it starts');
  if (to - from > MAX_WINDOW_MS + WINDOW_SLACK_MS) {
    throw invalid(`Choose a window of at most ${MAX_TRACK_DAYS} days`);
  }
  return { from, to };
}

const describePoint = (fix: TrackFix, index: number, track: TrackFix[]): TrackPoint => ({
  ts: isoTime(fix.at),
  lat: fix.lat,
  lon: fix.lon,
  sogKn: fix.sogKn,
  cogDeg: fix.cogDeg,
  navStatus: fix.navStatus,
  draughtM: fix.draughtM,
  gap: index > 0 && fix.at - track[index - 1].at > GAP_MS,
});

export function historyFeature({ db, fleet, now, settings }: Services): Feature {
  const firstDayKept = () => (settings.HISTORY_DAYS ? dayOf(now()) - settings.HISTORY_DAYS : 0);

  async function trackOf({ key, fix, draughtM }: LiveVessel, from: number, to: number) {
    const track = await readTrack(db, key, Math.max(from, firstDayKept() * DAY), to);
    // Thinning may have passed over her latest position.
    if (fix && fix.at >= from && fix.at <= to && !track.findLast(kept => isSameFix(kept, fix))) {
      track.splice(track.findLastIndex(kept => kept.at <= fix.at) + 1, 0, { ...fix, draughtM });
    }
    return track;
  }

  async function tidy() {
    await joinPieces(db, dayOf(now()));
    if (settings.HISTORY_DAYS) await forgetDaysBefore(db, firstDayKept());
  }

  const routes = [
    route(
      'GET /vessels/:imo/track',
      {
        summary: `A vessel's positions within a window of up to ${MAX_TRACK_DAYS} days, oldest first`,
        access: 'user',
        params: z.object({ imo: z.string() }),
        query: windowSchema,
        answer: trackSchema,
      },
      async ({ params, query }) => {
        const vessel = requireVessel(fleet, params.imo);
        const { from, to } = chooseWindow(query, now());
        return { items: (await trackOf(vessel, from, to)).map(describePoint) };
      },
    ),
  ];
  return { routes, jobs: [{ name: 'tidy_history', schedule: '40 0 * * *', run: tidy }] };
}
