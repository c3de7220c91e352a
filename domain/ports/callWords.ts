import { formatDuration } from '../format';
import type { CallArea, PortCall } from './calls';
import { formatPortTime } from './localTime';

export const AREA_LABELS: Record<CallArea, string> = { berth: 'Berth', anchorage: 'Anchorage' };

/** "7 Jan 13:03 UTC+1", or after a gap "between 7 Jan 13:03 and 10 Jan 13:00 UTC+1". */
export function formatMoment(at: string, notBefore: string | null, timeZone: string): string {
  const end = formatPortTime(at, timeZone);
  if (notBefore === null) return end;
  const start = formatPortTime(notBefore, timeZone);
  const zone = end.slice(end.lastIndexOf(' '));
  return `between ${start.endsWith(zone) ? start.slice(0, -zone.length) : start} and ${end}`;
}

export const arrivalTime = (call: PortCall): string =>
  formatMoment(call.arrivedAt, call.arrivedNotBefore, call.timeZone);

export const departureTime = (call: PortCall): string | null =>
  call.departedAt && formatMoment(call.departedAt, call.departedNotBefore, call.timeZone);

export function describeArrival(call: PortCall): string {
  const verb = call.area === 'berth' ? 'Berthed' : 'Anchored';
  return `${call.firstSeenInPort ? 'First seen in port' : verb} ${arrivalTime(call)}`;
}

/** The time for which she is known to have lain there. `seenUntil` ends a call that is open. */
export function describeStay(call: PortCall, seenUntil: string): string {
  const end = call.departedNotBefore ?? call.departedAt ?? seenUntil;
  const known = formatDuration(Math.max(0, Date.parse(end) - Date.parse(call.arrivedAt)));
  const partlyUnseen = call.firstSeenInPort || call.arrivedNotBefore || call.departedNotBefore;
  return partlyUnseen ? `${known} or more` : known;
}
