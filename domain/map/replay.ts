import { bearingDeg, distanceNm, wrapDegrees } from '../geo';
import type { TrackPoint } from '../vessels/track';
import { latOfY, yOfLat } from './mercator';

export interface TimedPoint extends TrackPoint {
  /** Milliseconds since 1970. */
  at: number;
}

export const withTimes = (points: TrackPoint[]): TimedPoint[] =>
  points.map(point => ({ ...point, at: Date.parse(point.ts) }));

/** The stretches in which she was heard, and the gaps between them, each from end to end. */
export function stretchesOf(track: TimedPoint[]) {
  const stretches: { gap: boolean; points: TimedPoint[] }[] = [];
  track.slice(1).forEach((point, before) => {
    const last = stretches[stretches.length - 1];
    if (last?.gap === point.gap) last.points.push(point);
    else stretches.push({ gap: point.gap, points: [track[before], point] });
  });
  return stretches;
}

/** Gaps count as straight lines. */
export const sailedNm = (track: TimedPoint[]): number =>
  track.slice(1).reduce((sum, point, before) => sum + distanceNm(track[before], point), 0);

function lastIndexBy(track: TimedPoint[], time: number): number {
  let [low, high] = [0, track.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (track[middle].at <= time) low = middle;
    else high = middle - 1;
  }
  return low;
}

export interface Moment extends Omit<TrackPoint, 'ts' | 'gap'> {
  /** The length of the gap that the moment lies in. Her position is then only an estimate. */
  unheardMs: number | null;
}

/** Where she was on the drawn line at a time, with what she had last reported. */
export function momentAt(track: TimedPoint[], time: number): Moment {
  const index = lastIndexBy(track, time);
  const [from, to] = [track[index], track[index + 1]];
  if (!to || time <= from.at) return { ...from, unheardMs: null };

  const share = (time - from.at) / (to.at - from.at);
  const place = {
    lat: latOfY(yOfLat(from.lat) + share * (yOfLat(to.lat) - yOfLat(from.lat))),
    lon: wrapDegrees(from.lon + share * wrapDegrees(to.lon - from.lon)),
  };
  if (!to.gap)
    return { ...from, ...place, cogDeg: from.cogDeg ?? bearingDeg(from, to), unheardMs: null };
  const unknown = { sogKn: null, cogDeg: null, navStatus: null, draughtM: null };
  return { ...place, ...unknown, unheardMs: to.at - from.at };
}
