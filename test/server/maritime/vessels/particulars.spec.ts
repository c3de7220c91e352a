import { expect, test } from '@playwright/test';
import { isValidImo, parseIdentifier } from '../../../../domain/vessels/identifiers';
import { segmentLabel, SEGMENTS, subSegmentsOf } from '../../../../domain/vessels/segments';
import { flagOfMmsi, parseFlag } from '../../../../server/maritime/vessels/flags';
import { particularsOf } from '../../../../server/maritime/vessels/particulars';
import { kindOfTypeWords } from '../../../../server/maritime/vessels/shipTypes';
import { textKey } from '../../../../server/maritime/vessels/vesselIndex';

const UNHEARD = { mmsi: null, name: null, callSign: null, shipType: null, loaM: null, beamM: null };
const of = vessel => particularsOf({ ...UNHEARD, ...vessel });

test('an IMO needs its check digit, and a placeholder is none', () => {
  expect([9632820, 9632821, 1234567, 1193046, 0].filter(isValidImo)).toEqual([9632820]);
  for (const text of ['IMO 9632820', 'imo9632820', ' IMO no. 9632820', '9,632,820', '9632820.0']) {
    expect(parseIdentifier(text), text).toEqual({ kind: 'imo', number: 9632820 });
  }
  expect(parseIdentifier('MMSI: 229 474 000')).toEqual({ kind: 'mmsi', number: 229474000 });
  expect(['96328201', 'IMOLA', '963282'].map(parseIdentifier).filter(Boolean)).toEqual([]);
});

test("a flag comes from the MMSI, and a tender's from its third digit on (B09)", () => {
  const numbers = [229474000, 982570001, 471000001, 255805000, 123456789, 2240998];
  expect(numbers.map(flagOfMmsi)).toEqual(['MT', 'NO', 'AE', 'PT', null, null]);
});

test('a flag is read as registers write it', () => {
  const flags = {
    'Cyprus (CYP)': 'CY',
    lbr: 'LR',
    NA: 'NA',
    'Marshall Is.': 'MH',
    'Portugal (MAR)': 'PT',
    'Norway (NIS)': 'NO',
    'Hong Kong, China': 'HK',
    'St. Vincent & Grenadines': 'VC',
    'Antigua & Barbuda': 'AG',
    'Isle of Man': 'IM',
    Türkiye: 'TR',
    Turkey: 'TR',
    'Viet Nam': 'VN',
    Russia: 'RU',
    Iran: 'IR',
    UK: 'GB',
    Atlantis: undefined,
  };
  for (const [text, code] of Object.entries(flags)) expect.soft(parseFlag(text), text).toBe(code);
});

test('a type is read from its words', () => {
  const kinds = {
    'Chemical/Oil Products Tanker': ['Tanker'],
    'LPG Tanker': ['Gas carrier'],
    'LNG Tanker': ['Gas carrier', 'LNG carrier'],
    'Ore Carrier': ['Bulk carrier'],
    'Container Ship (Fully Cellular)': ['Container'],
    'Passenger/Ro-Ro Cargo Ship': ['Passenger', 'Ferry'],
    'Vehicles Carrier': ['Cargo', 'Vehicle carrier'],
    'Refrigerated Cargo Ship': ['Cargo', 'Reefer'],
    'Offshore Tug/Supply Ship': ['Offshore'],
    Zeppelin: undefined,
  };
  for (const [words, kind] of Object.entries(kinds)) expect(kindOfTypeWords(words)).toEqual(kind);
});

test('without a register the segment is coarse, and the size class an estimate', () => {
  const hulls = [
    [80, 333, 60, 'Tanker · VLCC (est.)'],
    [81, 274, 48, 'Tanker · Suezmax (est.)'],
    [84, 244, 42, 'Tanker · Aframax/LR2 (est.)'],
    [80, 228, 32, 'Tanker · LR1/Panamax (est.)'],
    [80, 183, 32, 'Tanker · MR (est.)'],
    [80, 184, 27, 'Tanker · Handy tanker (est.)'],
    [79, 110, 10, 'Cargo · Inland (est.)'],
    [70, 292, 45, 'Cargo · Capesize (est.)'],
    [70, null, null, 'Cargo'],
    [52, 32, 12, 'Service craft · Tug'],
    [0, 100, 20, 'Type unknown'],
  ];
  for (const [shipType, loaM, beamM, label] of hulls) {
    expect(segmentLabel(of({ shipType, loaM, beamM }))).toBe(label);
  }
});

test('a register wins over AIS, value by value', () => {
  const register = { segment: 'Bulk carrier', dwt: 63_500, loaM: 199.9, flag: 'LR' };
  expect(of({ mmsi: 229474000, shipType: 70, loaM: 190, beamM: 32, register })).toMatchObject({
    ...register,
    subSegment: 'Ultramax',
    subSegmentEstimated: false,
    beamM: 32,
    yearBuilt: null,
  });
});

test('the maximum draught is registered, else observed, else typical of a tanker', () => {
  const draught = (shipType, lightestDraughtM, deepestDraughtM, register) => {
    const vessel = { shipType, loaM: 250, beamM: 44, lightestDraughtM, deepestDraughtM, register };
    return [of(vessel).draftM, of(vessel).draftBasis];
  };
  expect(draught(80, 8, 14.2, { draftM: 14.9 })).toEqual([14.9, 'register']);
  expect(draught(70, 8, 14.2)).toEqual([14.2, 'observed']);
  expect(draught(80, 8, 8.4)).toEqual([15, 'typical']);
  expect(draught(80, 15.3, 15.3)).toEqual([15.3, 'typical']);
  expect(draught(70, 8, 8.4)).toEqual([null, null]);
});

test('the index tells every segment and sub-segment apart', () => {
  for (const names of [SEGMENTS, subSegmentsOf(SEGMENTS)]) {
    expect(new Set(names.map(textKey)).size).toBe(new Set(names).size);
  }
});
