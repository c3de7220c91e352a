export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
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
  const hours = TWO_DIGITS[Math.floor(offsetMs / HOUR)];
  const minutes = TWO_DIGITS[Math.floor(offsetMs / MINUTE) % 60];
  const seconds = TWO_DIGITS[Math.floor(offsetMs / SECOND) % 60];
  const milliseconds = String(offsetMs % SECOND).padStart(3, '0');
  return `${dayCache.prefix}T${hours}:${minutes}:${seconds}.${milliseconds}Z`;
}

export const isoTimeOrNull = (epochMs: number | null): string | null =>
  epochMs === null ? null : isoTime(epochMs);
