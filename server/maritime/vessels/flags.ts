import mids from '@michaeljfazio/mids';
import countries from 'i18n-iso-countries';
import { foldName } from '../../../domain/text';
import { countryDigitsOf } from '../../../domain/vessels/identifiers';

const MISSING_FROM_MIDS: Record<string, string | undefined> = { 471: 'AE' };

export function flagOfMmsi(mmsi: number | null): string | null {
  const digits = mmsi === null ? undefined : countryDigitsOf(mmsi);
  return (digits && (mids.default[digits]?.[0] ?? MISSING_FROM_MIDS[digits])) || null;
}

/** Registers, and spellings of shipping lists, that the ISO names do not cover. */
const OTHER_NAMES = {
  AG: ['Antigua'],
  BN: ['Brunei'],
  CD: ['DR Congo'],
  CV: ['Cabo Verde'],
  DK: ['DIS'],
  ES: ['Canary Islands'],
  FK: ['Falkland Islands'],
  FM: ['Micronesia'],
  FO: ['Faeroe Islands', 'Faroes'],
  FR: ['RIF'],
  KN: ['St Kitts'],
  KP: ['Korea, North', 'DPR Korea'],
  KR: ['Korea', 'Korea, South'],
  LA: ['Laos'],
  MD: ['Moldova'],
  NL: ['Holland'],
  NO: ['NIS'],
  PT: ['Madeira', 'Azores'],
  SY: ['Syria'],
  VC: ['St Vincent'],
  VG: ['British Virgin Islands'],
};

const countryKey = (name: string) =>
  foldName(name)
    .replace(/\bSAINT\b/, 'ST')
    .replace(/ (ISLANDS?|ISL)\b/, ' IS')
    .replace(/^THE | (AND|THE)\b| /g, '');

const CODES = new Map<string, string>();
for (const [code, alpha3] of Object.entries(countries.getAlpha2Codes())) {
  CODES.set(code, code).set(alpha3, code);
}
for (const names of [countries.getNames('en', { select: 'all' }), OTHER_NAMES]) {
  for (const [code, spellings] of Object.entries(names)) {
    for (const name of spellings) CODES.set(countryKey(name), code);
  }
}

/** The two-letter code of "CY", "CYP", "Cyprus" or "Cyprus (CYP)". In "Portugal (MAR)" the name wins. */
export function parseFlag(text: string): string | undefined {
  const readings = [text, ...text.split(/[()[\],]| - /)];
  return readings.map(reading => CODES.get(countryKey(reading))).find(Boolean);
}
