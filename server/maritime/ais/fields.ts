import { MINUTE } from '../../../domain/time';

/** How far a report's time may run ahead of the server's clock. */
export const MAX_AHEAD_MS = 10 * MINUTE;

// Each field's range. Whatever lies outside it, the "not available" code included, is null.

export const speedOrNull = (knots: number) => (knots >= 0 && knots < 102.3 ? knots : null);
export const courseOrNull = (degrees: number) => (degrees >= 0 && degrees < 360 ? degrees : null);
export const statusOrNull = (code: number) => (code >= 0 && code < 15 ? code : null);
export const shipTypeOrNull = (code: number) => (code > 0 && code < 100 ? code : null);
export const sizeOrNull = (metres: number) => (metres > 0 && metres <= 1022 ? metres : null);
export const draughtOrNull = (metres: number) => (metres > 0 && metres <= 25.5 ? metres : null);

/** 91° N 181° E means "no fix", and a receiver that has yet to find one may send 0° 0°. */
export const isOnEarth = (lat: number, lon: number): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

const AIRCRAFT = 111;
const BEACONS = [970, 972, 974];

/** False for coast stations and groups (a leading 0), aircraft, beacons and aids to navigation. */
export function isVesselMmsi(mmsi: number): boolean {
  const prefix = Math.floor(mmsi / 1e6);
  if (prefix < 970) return prefix >= 100 && prefix !== AIRCRAFT;
  return prefix < 1000 && !BEACONS.includes(prefix) && (prefix < 992 || prefix > 997);
}

export interface EtaFields {
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** An ETA is sent without a year; it takes the one nearest to its reception. */
export function etaNear(at: number, { month, day, hour, minute }: EtaFields): number | null {
  if (!(month >= 1 && month <= 12 && day >= 1)) return null;
  const thisYear = new Date(at).getUTCFullYear();
  const inYear = (year: number) =>
    hour < 24
      ? Date.UTC(year, month - 1, day, hour, minute < 60 ? minute : 0)
      : Date.UTC(year, month - 1, day);
  const nearest = [inYear(thisYear - 1), inYear(thisYear), inYear(thisYear + 1)].reduce((a, b) =>
    Math.abs(a - at) <= Math.abs(b - at) ? a : b,
  );
  return new Date(nearest).getUTCDate() === day ? nearest : null;
}
