import type { Segment, SubSegment } from '../../../domain/vessels/segments';

/** A ship belongs to the first class of her segment whose limits she stays below. */
interface SizeClass<Of extends Segment = Segment> {
  name: SubSegment<Of>;
  dwt?: number;
  loaM?: number;
  beamM?: number;
  typicalDraftM?: number;
}

const SIZE_CLASSES: { [Of in Segment]?: SizeClass<Of>[] } = {
  Tanker: [
    { name: 'Small tanker', dwt: 25_000, loaM: 175, beamM: 26.5 },
    { name: 'Handy tanker', dwt: 42_000, loaM: 205, beamM: 31.5, typicalDraftM: 11.5 },
    { name: 'MR', dwt: 55_000, loaM: 205, typicalDraftM: 13.2 },
    { name: 'LR1/Panamax', dwt: 85_000, loaM: 245, beamM: 39, typicalDraftM: 14.4 },
    { name: 'Aframax/LR2', dwt: 125_000, loaM: 262, typicalDraftM: 15 },
    { name: 'Suezmax', dwt: 200_000, loaM: 305, beamM: 54, typicalDraftM: 17 },
    { name: 'VLCC', typicalDraftM: 22 },
  ],
  'Gas carrier': [
    { name: 'Small gas carrier', dwt: 40_000, loaM: 200 },
    { name: 'VLGC', dwt: 66_000, loaM: 245 },
    { name: 'LNG carrier', dwt: 105_000, loaM: 310 },
    { name: 'Q-Flex/Q-Max' },
  ],
  'Bulk carrier': [
    { name: 'Small bulker', dwt: 10_000, loaM: 125 },
    { name: 'Handysize', dwt: 40_000, loaM: 205, beamM: 31 },
    { name: 'Supramax', dwt: 60_000, loaM: 197 },
    { name: 'Ultramax', dwt: 70_000, loaM: 210 },
    { name: 'Panamax/Kamsarmax', dwt: 100_000, loaM: 245 },
    { name: 'Capesize', dwt: 200_000, loaM: 297 },
    { name: 'Newcastlemax/VLOC' },
  ],
  Container: [
    { name: 'Feeder', dwt: 27_000, loaM: 185 },
    { name: 'Feedermax', dwt: 43_000, loaM: 240 },
    { name: 'Panamax', dwt: 66_000, loaM: 296, beamM: 34 },
    { name: 'Post-Panamax', dwt: 130_000, loaM: 355 },
    { name: 'Neo-Panamax', dwt: 165_000, loaM: 371 },
    { name: 'ULCV' },
  ],
  Cargo: [
    { name: 'Coaster', dwt: 10_000, loaM: 125 },
    { name: 'Handysize', dwt: 40_000, loaM: 205, beamM: 31 },
    { name: 'Handymax', dwt: 66_000, loaM: 205 },
    { name: 'Panamax', dwt: 85_000, loaM: 296, beamM: 34 },
    { name: 'Post-Panamax', dwt: 120_000, loaM: 355, beamM: 44 },
    { name: 'Capesize', dwt: 220_000, loaM: 297 },
    { name: 'Very large' },
  ],
  Passenger: [
    { name: 'Small passenger', loaM: 50 },
    { name: 'Ferry', loaM: 241 },
    { name: 'Cruise ship' },
  ],
};

export interface Hull {
  loaM: number | null;
  beamM: number | null;
}

const classesOf = (segment: Segment): SizeClass[] => SIZE_CLASSES[segment] ?? [];

export const classByDeadweight = (segment: Segment, dwt: number): SubSegment | undefined =>
  segment === 'Passenger'
    ? undefined
    : classesOf(segment).find(limit => dwt < (limit.dwt ?? Infinity))?.name;

/** River barges are far more slender than any seagoing ship. */
const isBarge = (loaM: number, beamM: number) => beamM < 18 && loaM / beamM > 7.7;

export function classByHull(segment: Segment, { loaM, beamM }: Hull): SubSegment | undefined {
  if (!loaM) return undefined;
  if ((segment === 'Tanker' || segment === 'Cargo') && beamM && isBarge(loaM, beamM)) {
    return 'Inland';
  }
  return classesOf(segment).find(
    limit => loaM < (limit.loaM ?? Infinity) && (beamM ?? 0) < (limit.beamM ?? Infinity),
  )?.name;
}

/** Small tankers vary too much for one figure: 8 m of draught on 20 m of beam is scaled. */
const SMALL_TANKER_DRAFT_PER_BEAM = 0.4;

export function typicalTankerDraftM(subSegment: string | null, { beamM }: Hull) {
  if (subSegment === 'Small tanker' && beamM) {
    return Math.round(beamM * SMALL_TANKER_DRAFT_PER_BEAM * 10) / 10;
  }
  return classesOf('Tanker').find(({ name }) => name === subSegment)?.typicalDraftM;
}
