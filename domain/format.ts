import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Preferences } from './accounts';
import { type LatLon, METRES_PER_NM } from './geo';
import { formatNumber } from './text';
import { DAY, HOUR, MINUTE } from './time';

dayjs.extend(utc);

export const UNKNOWN = 'Unknown';
export const METRES_PER_FOOT = 0.3048;

/** How date fields hold their value. */
export const WALL_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DDTHH:mm' };

type Time = string | number;

/** "3 d 4 h", "2 h 5 min", "12 min". */
export function formatDuration(ms: number): string {
  const minutes = Math.round(Math.abs(ms) / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < DAY / MINUTE) {
    return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
  }
  const hours = Math.round(Math.abs(ms) / HOUR);
  return `${formatNumber(Math.floor(hours / 24))} d${hours % 24 ? ` ${hours % 24} h` : ''}`;
}

export function formatAgo(time: Time, now = Date.now()): string {
  const age = now - dayjs(time).valueOf();
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${formatNumber(Math.floor(age / DAY))} days ago`;
}

function formatAngle(degrees: number, width: number, hemispheres: string): string {
  const hundredths = Math.round(Math.abs(degrees) * 6000);
  const whole = String(Math.floor(hundredths / 6000)).padStart(width, '0');
  const minutes = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${whole}°${minutes}′${hemispheres[degrees < 0 ? 1 : 0]}`;
}

/** "51°57.00′N 004°03.00′E". */
export const formatLatLon = ({ lat, lon }: LatLon): string =>
  `${formatAngle(lat, 2, 'NS')} ${formatAngle(lon, 3, 'EW')}`;

/** "UTC", "UTC+8", "UTC−3:30". */
export function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const size = Math.abs(offsetMinutes);
  const minutes = size % 60 ? `:${String(size % 60).padStart(2, '0')}` : '';
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}

// Plain offsets, because dayjs's timezone plugin gives wrong days on Hermes.
const wallClock = (time: Time, offsetMinutes: number) =>
  dayjs.utc(time).add(offsetMinutes, 'minute');

/** "7 Jan 20:03 UTC+8"; the year is added when it is not this one. */
export function formatTimeAt(time: Time, offsetMinutes: number, now = Date.now()): string {
  const wall = wallClock(time, offsetMinutes);
  const thisYear = wall.year() === wallClock(now, offsetMinutes).year();
  return `${wall.format(thisYear ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm')} ${formatOffset(offsetMinutes)}`;
}

/** A calendar date such as a price date, which belongs to no time zone. */
export const formatDay = (day: string): string => dayjs.utc(day).format('D MMM YYYY');

const orUnknown =
  <Value>(format: (value: Value) => string) =>
  (value: Value | null | undefined): string =>
    value == null ? UNKNOWN : format(value);

/** Formats quantities and times in a user's units. */
export function createFormatter(units: Omit<Preferences, 'notifications'>) {
  const { distanceUnit, lengthUnit, timeZone } = units;
  const offsetAt = (time: Time) => (timeZone === 'utc' ? 0 : dayjs(time).utcOffset());
  const wall = (time: Time) => wallClock(time, offsetAt(time));
  const toDistance = (nm: number) => (distanceUnit === 'nm' ? nm : (nm * METRES_PER_NM) / 1000);
  const toLength = (m: number) => (lengthUnit === 'm' ? m : m / METRES_PER_FOOT);
  const dateTime = (time: Time) => formatTimeAt(time, offsetAt(time));

  return {
    distanceUnit,
    lengthUnit,
    offsetAt,
    toDistance,
    toLength,
    toMetres: (length: number) => (lengthUnit === 'm' ? length : length * METRES_PER_FOOT),
    /** A time as a date field's value in the user's zone, and back. */
    toField: (time: Time, mode: keyof typeof WALL_FORMATS) => wall(time).format(WALL_FORMATS[mode]),
    fromField: (value: string) => (timeZone === 'utc' ? dayjs.utc(value) : dayjs(value)).valueOf(),
    distance: orUnknown(
      (nm: number) => `${formatNumber(toDistance(nm), Math.abs(nm) < 10 ? 1 : 0)} ${distanceUnit}`,
    ),
    length: orUnknown((m: number) => `${formatNumber(toLength(m), 1)} ${lengthUnit}`),
    speed: orUnknown((kn: number) => `${kn.toFixed(1)} kn`),
    date: orUnknown((time: Time) => wall(time).format('D MMM YYYY')),
    dateTime: orUnknown(dateTime),
    /** "14:05 UTC", with the date when that is not today. */
    clock: orUnknown((time: Time) =>
      wall(time).isSame(wall(Date.now()), 'day')
        ? `${wall(time).format('HH:mm')} ${formatOffset(offsetAt(time))}`
        : dateTime(time),
    ),
  };
}
export type Formatter = ReturnType<typeof createFormatter>;
