import { wrapDegrees } from '../../../domain/geo';
import { HOUR } from '../../../domain/time';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import type { Batch } from '../tracking/watcher';
import { isUnderWay, offCourseDeg } from './way';

const SPEED_WINDOW_MS = 4 * HOUR;
const COURSE_WINDOW_MS = HOUR;
const TURNING_DEG = 15;
const WORTH_SAVING_KN = 0.4;

/** Keeps running means of her speed and course, weighted by time. */
export function followPace(vessel: LiveVessel, from: Fix | null, to: Fix, batch: Batch): void {
  if (!from || !isUnderWay(to)) return;
  const voyage = (vessel.voyage ??= {});
  const pace = (voyage.pace ??= { speedKn: 0, courseDeg: 0, overMs: 0, savedKn: to.sogKn });
  const stepMs = to.at - from.at || 1;
  pace.overMs = Math.min(SPEED_WINDOW_MS, pace.overMs + stepMs);
  pace.speedKn += (to.sogKn - pace.speedKn) * Math.min(1, stepMs / pace.overMs);
  const turn = wrapDegrees((to.cogDeg ?? pace.courseDeg) - pace.courseDeg);
  pace.courseDeg += turn * Math.min(1, stepMs / Math.min(COURSE_WINDOW_MS, pace.overMs));

  if (Math.abs(pace.speedKn - pace.savedKn) < WORTH_SAVING_KN) return;
  pace.savedKn = pace.speedKn;
  batch.save(vessel);
}

/** She is off her course of the last hour, perhaps only to give way. */
export const isTurning = ({ fix, voyage }: LiveVessel): boolean =>
  !!fix && !!voyage?.pace && (offCourseDeg(fix, voyage.pace.courseDeg) ?? 0) > TURNING_DEG;
