import type { Segment, SubSegment } from '../../../../domain/vessels/segments';
import { kindOfTypeWords } from '../../vessels/shipTypes';

// AIS codes for what publishers write in words or in codes of their own.

const STATUSES: [RegExp, number][] = [
  [/sail/i, 8],
  [/anchor/i, 1],
  [/command/i, 2],
  [/restricted/i, 3],
  [/constrain/i, 4],
  [/moor|berth/i, 5],
  [/aground/i, 6],
  [/fish/i, 7],
  [/astern/i, 11],
  [/push|alongside/i, 12],
  [/under.?way/i, 0],
];

export const statusOfWords = (words: string): number | null =>
  STATUSES.find(([pattern]) => pattern.test(words))?.[1] ?? null;

const SHIP_TYPES: Partial<Record<Segment | SubSegment, number>> = {
  Fishing: 30,
  Dredger: 33,
  'Pleasure craft': 37,
  'Pilot boat': 50,
  'Patrol and rescue': 51,
  Tug: 52,
  'Service craft': 53,
  Passenger: 60,
  Cargo: 70,
  Container: 70,
  'Bulk carrier': 70,
  Tanker: 80,
  'Gas carrier': 80,
};
const OTHER_TYPE = 90;

export function shipTypeOfWords(words: string): number | null {
  const [segment, subSegment] = kindOfTypeWords(words) ?? [];
  if (!segment) return null;
  return SHIP_TYPES[subSegment ?? segment] ?? SHIP_TYPES[segment] ?? OTHER_TYPE;
}

/** NOAA's files of 2015 to 2017 give the US Coast Guard's service codes. */
export const TYPE_OF_SERVICE_CODE: Record<number, number | undefined> = {
  1001: 30,
  1002: 30,
  1003: 70,
  1004: 70,
  1012: 60,
  1013: 60,
  1017: 80,
  1019: 37,
  1024: 80,
  1025: 52,
};
