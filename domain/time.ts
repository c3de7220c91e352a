export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');
const MINUTE_TEXTS = Array.from(
  { length: DAY / MINUTE },
  (_, minute) => `T${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}:`,
);
const SECOND_TEXTS = Array.from({ length: 60 }, (_, second) => `${padNumber(second)}.`);
const MILLISECOND_TEXTS = Array.from({ length: SECOND }, (_, ms) => `${padNumber(ms, 3)}Z`);
const MAX_CACHED_DAYS = 1000;
const dayTexts = new Map<number, string>();

function formatEpochDay(epochDay: number): string {
  let text = dayTexts.get(epochDay);
  if (text === undefined) {
    text = new Date(epochDay * DAY).toISOString().split('T')[0];
    if (dayTexts.size >= MAX_CACHED_DAYS) dayTexts.clear();
    dayTexts.set(epochDay, text);
  }
  return text;
}

/** Equals `Date.toISOString`, and is several times faster. */
export function isoTime(epochMs: number): string {
  const wholeMs = Math.trunc(epochMs);
  const epochDay = Math.floor(wholeMs / DAY);
  const offsetMs = wholeMs - epochDay * DAY;
  return (
    formatEpochDay(epochDay) +
    MINUTE_TEXTS[Math.floor(offsetMs / MINUTE)] +
    SECOND_TEXTS[Math.floor(offsetMs / SECOND) % 60] +
    MILLISECOND_TEXTS[offsetMs % SECOND]
  );
}

export const isoTimeOrNull = (epochMs: number | null): string | null =>
  epochMs === null ? null : isoTime(epochMs);
