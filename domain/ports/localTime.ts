import { formatTimeAt } from '../format';
import { MINUTE } from '../time';

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/**
 * Minutes ahead of UTC in a zone at a time; 0 for a zone that this device does not know.
 * It reads the digits itself, because Hermes cannot parse the dates that it formats.
 */
export function zoneOffsetAt(time: string | number, timeZone: string): number {
  const instant = new Date(time);
  try {
    const digits = clockIn(timeZone).format(instant).match(/\d+/g) ?? [];
    const [month, day, year, hour, minute] = digits.map(Number);
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall / MINUTE - Math.floor(instant.getTime() / MINUTE);
  } catch {
    return 0;
  }
}

/** "7 Jan 20:03 UTC+8". */
export const formatPortTime = (time: string | number, timeZone: string): string =>
  formatTimeAt(time, zoneOffsetAt(time, timeZone));
