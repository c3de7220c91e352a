import { formatTimeAt } from '../../../../domain/format';
import { isoTime } from '../../../../domain/time';

/** "between 12:00 and 12:18 UTC", with the dates when they differ. */
export function between(from: number, to: number): string {
  const sameDay = isoTime(from).slice(0, 10) === isoTime(to).slice(0, 10);
  const time = (at: number) =>
    sameDay ? isoTime(at).slice(11, 16) : formatTimeAt(at, 0, to).replace(' UTC', '');
  return time(from) === time(to)
    ? `at ${time(to)} UTC`
    : `between ${time(from)} and ${time(to)} UTC`;
}
