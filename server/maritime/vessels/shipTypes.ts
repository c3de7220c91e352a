import { foldName } from '../../../domain/text';
import { type Segment, type SubSegment, subSegmentsOf } from '../../../domain/vessels/segments';
import { sameName } from './names';

/** A segment, and the sub-segment where the type alone settles it. */
export type ShipKind = [segment: Segment, subSegment?: SubSegment];

const BY_AIS_CODE: Record<number, ShipKind | undefined> = {
  30: ['Fishing'],
  31: ['Service craft', 'Tug'],
  32: ['Service craft', 'Tug'],
  33: ['Service craft', 'Dredger'],
  34: ['Service craft'],
  36: ['Pleasure craft'],
  37: ['Pleasure craft'],
  50: ['Service craft', 'Pilot boat'],
  51: ['Service craft', 'Patrol and rescue'],
  52: ['Service craft', 'Tug'],
  55: ['Service craft', 'Patrol and rescue'],
};

const BY_AIS_DECADE: Record<number, ShipKind | undefined> = {
  4: ['Passenger'],
  5: ['Service craft'],
  6: ['Passenger'],
  7: ['Cargo'],
  8: ['Tanker'],
};

/** Codes below 20 and above 99 are unset or reserved. */
export function kindOfAisType(code: number | null): ShipKind | undefined {
  if (code === null || code < 20 || code > 99) return undefined;
  return BY_AIS_CODE[code] ?? BY_AIS_DECADE[Math.floor(code / 10)] ?? ['Other'];
}

// The first match wins: an "LPG tanker" is a gas carrier, and an "offshore tug" is no harbour tug.
const BY_WORDS: [RegExp, ...ShipKind][] = [
  [/\b(FPSO|FSO|FSU|FLOATING (PRODUCTION|STORAGE))/, 'Offshore'],
  [/\b(LNG|FSRU|NATURAL GAS)/, 'Gas carrier', 'LNG carrier'],
  [/\b(LPG|GAS|VLGC|ETHYLENE|ETHANE|CO2|AMMONIA)\b/, 'Gas carrier'],
  [/TANK|\b(CRUDE|CHEMICAL|PRODUCTS?|BITUMEN|[VU]LCC|SUEZMAX|AFRAMAX|LR[12]|MR[12]?)\b/, 'Tanker'],
  [/\bCRUISE\b/, 'Passenger', 'Cruise ship'],
  [/FERRY|\bRO ?PAX|PASSENGER.*\bRO ?RO|\bRO ?RO.*PASSENGER/, 'Passenger', 'Ferry'],
  [/PASSENGER|\bHSC\b|HIGH SPEED CRAFT/, 'Passenger'],
  [/\b(VEHICLES?|CAR|PCT?C)\b/, 'Cargo', 'Vehicle carrier'],
  [/\b(RO ?RO|CON ?RO|ROLL ON)\b/, 'Cargo', 'Ro-ro'],
  [/GENERAL CARGO|BREAK ?BULK/, 'Cargo', 'General cargo'],
  [/CONTAINER|\b(BOXSHIP|FEEDER|FEEDERMAX|ULCV)\b/, 'Container'],
  [
    /BULK|\b(ORE|OBO|VLOC|CEMENT|WOOD ?CHIPS?|AGGREGATES|LIMESTONE|CAPESIZE|HANDYSIZE)\b/,
    'Bulk carrier',
  ],
  [/\b(HANDY|SUPRA|ULTRA|KAMSAR|NEWCASTLE)MAX\b/, 'Bulk carrier'],
  [/REEFER|REFRIGERATED/, 'Cargo', 'Reefer'],
  [
    /OFFSHORE|SUPPLY|ANCHOR HANDL|DRILL|PLATFORM|(CABLE|PIPE) ?LAY|STANDBY|\b(AHTS|PSV|OSV)\b/,
    'Offshore',
  ],
  [/MULTI ?PURPOSE|\bMPP\b|HEAVY (LOAD|LIFT)|LIVESTOCK|DECK CARGO/, 'Cargo', 'General cargo'],
  [/CARGO|FREIGHT|COASTER/, 'Cargo'],
  [/\b(TUG|TOW|PUSHER)/, 'Service craft', 'Tug'],
  [/\bPILOT/, 'Service craft', 'Pilot boat'],
  [/DREDG|HOPPER/, 'Service craft', 'Dredger'],
  [/PATROL|RESCUE|\bSAR\b|LAW ENFORCE/, 'Service craft', 'Patrol and rescue'],
  [/SERVICE|TENDER|WORK|CREW|UTILITY|SALVAGE|POLLUTION|ICE ?BREAKER|DIVING/, 'Service craft'],
  [/FISH|TRAWL|SEINER|LONG ?LINER/, 'Fishing'],
  [/YACHT|PLEASURE|SAILING/, 'Pleasure craft'],
  [/\b(OTHER|RESEARCH|SURVEY|TRAINING|NAVAL|MILITARY|BARGE|PONTOON|CRANE|HOSPITAL)\b/, 'Other'],
];

/** Reads a type as registers word it: "Crude Oil Tanker", "Ro-Ro/Passenger Ship". */
export function kindOfTypeWords(words: string): ShipKind | undefined {
  const folded = foldName(words);
  for (const [pattern, ...kind] of BY_WORDS) if (pattern.test(folded)) return kind;
}

/** "Aframax" names "Aframax/LR2". */
export function subSegmentsNamed(text: string, segments: Segment[]): SubSegment[] {
  const all = subSegmentsOf(segments);
  const exact = all.filter(name => sameName(name, text));
  if (exact.length > 0) return exact;
  return all.filter(name => name.split('/').some(part => sameName(part, text)));
}
