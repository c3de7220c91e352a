export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');
const MINUTE_TEXTS = Array.from(
  { length: DAY / MINUTE },
  (_, minute) => `T${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}:`,
);
const dayCache = { startMs: NaN, prefix: '' };

/** Equals `Date.toISOString`, and is much faster for consecutive times within one day. */
export function isoTime(epochMs: number): string {
  const wholeMs = Math.trunc(epochMs);
  const startMs = Math.floor(wholeMs / DAY) * DAY;
  if (startMs !== dayCache.startMs) {
    dayCache.prefix = new Date(startMs).toISOString().split('T')[0];
    dayCache.startMs = startMs;
  }
  const offsetMs = wholeMs - startMs;
  const seconds = `${padNumber(Math.floor(offsetMs / SECOND) % 60)}.${padNumber(offsetMs % SECOND, 3)}Z`;
  return dayCache.prefix + MINUTE_TEXTS[Math.floor(offsetMs / MINUTE)] + seconds;
}

export const isoTimeOrNull = (epochMs: number | null): string | null =>
  epochMs === null ? null : isoTime(epochMs);
