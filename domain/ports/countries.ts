import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

const OFFICIAL_NAMES: Record<string, string | string[] | undefined> = english.countries;

const EVERYDAY_NAMES: Record<string, string | undefined> = {
  BN: 'Brunei',
  CD: 'DR Congo',
  CG: 'Congo',
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

/** The English name for an ISO 3166 code, or the code itself when it has none. */
export function countryName(code: string): string {
  const name = EVERYDAY_NAMES[code] ?? OFFICIAL_NAMES[code] ?? code;
  return typeof name === 'string' ? name : name[0];
}
