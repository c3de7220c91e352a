import type { Segment, SubSegment } from '../../../domain/vessels/segments';
import type { Vessel } from '../../../domain/vessels/vessel';
import type { LiveVessel } from '../tracking/liveVessel';
import { flagOfMmsi } from './flags';
import { kindOfAisType, type ShipKind } from './shipTypes';
import { classByDeadweight, classByHull, type Hull, typicalTankerDraftM } from './sizeClasses';

/** What users are shown of a hull: the register's values where it has them, else AIS's. */
export type Particulars = Omit<Vessel, 'id' | 'imo' | 'mmsi' | 'position'>;

export interface RegisterEntry {
  name?: string;
  callSign?: string;
  flag?: string;
  segment?: Segment;
  subSegment?: SubSegment;
  loaM?: number;
  beamM?: number;
  draftM?: number;
  yearBuilt?: number;
  dwt?: number;
  gt?: number;
}

type Heard = Omit<LiveVessel, 'particulars'>;
type Classing = Pick<Particulars, 'subSegment' | 'subSegmentEstimated'>;

/** A draught under this share of the deepest shows that a light voyage has been seen too. */
const LIGHT_SHARE = 0.7;
/** The trades whose size classes are bands of deadweight by definition. */
const SIZED_BY_DEADWEIGHT: Segment[] = ['Tanker', 'Bulk carrier'];

function classify(kind: ShipKind | undefined, hull: Hull, dwt: number | undefined): Classing {
  if (!kind) return { subSegment: null, subSegmentEstimated: false };
  const [segment, named] = kind;
  const byDeadweight = dwt ? classByDeadweight(segment, dwt) : undefined;
  const known = named ?? (SIZED_BY_DEADWEIGHT.includes(segment) ? byDeadweight : undefined);
  const subSegment = known ?? classByHull(segment, hull) ?? byDeadweight ?? null;
  return { subSegment, subSegmentEstimated: subSegment !== null && !known };
}

function maximumDraught(
  { register, deepestDraughtM: deepest, lightestDraughtM: lightest }: Heard,
  typicalM: number | undefined,
): Pick<Particulars, 'draftM' | 'draftBasis'> {
  if (register?.draftM) return { draftM: register.draftM, draftBasis: 'register' };
  if (deepest && lightest && lightest < deepest * LIGHT_SHARE) {
    return { draftM: deepest, draftBasis: 'observed' };
  }
  if (typicalM) return { draftM: Math.max(typicalM, deepest ?? 0), draftBasis: 'typical' };
  return { draftM: null, draftBasis: null };
}

export function particularsOf(vessel: Heard): Particulars {
  const register = vessel.register ?? {};
  const hull = { loaM: register.loaM ?? vessel.loaM, beamM: register.beamM ?? vessel.beamM };
  const kind: ShipKind | undefined = register.segment
    ? [register.segment, register.subSegment]
    : kindOfAisType(vessel.shipType);
  const segment = kind?.[0] ?? null;
  const { subSegment, subSegmentEstimated } = classify(kind, hull, register.dwt);
  const typicalM = segment === 'Tanker' ? typicalTankerDraftM(subSegment, hull) : undefined;
  const { draftM, draftBasis } = maximumDraught(vessel, typicalM);
  return {
    name: register.name ?? vessel.name,
    callSign: register.callSign ?? vessel.callSign,
    flag: register.flag ?? flagOfMmsi(vessel.mmsi),
    segment,
    subSegment,
    subSegmentEstimated,
    loaM: hull.loaM,
    beamM: hull.beamM,
    draftM,
    draftBasis,
    yearBuilt: register.yearBuilt ?? null,
    dwt: register.dwt ?? null,
    gt: register.gt ?? null,
  };
}
