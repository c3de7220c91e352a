import type { Vessel } from '../../../domain/vessels/vessel';
import type { LiveVessel } from '../tracking/liveVessel';

/** What users are shown of a hull: the register's values where it has them, else AIS's. */
export type Particulars = Omit<Vessel, 'id' | 'imo' | 'mmsi' | 'position'>;

export type RegisterEntry = Partial<Particulars>;

export function particularsOf(vessel: Omit<LiveVessel, 'particulars'>): Particulars {
  // SCAFFOLD
  const { name, callSign, loaM, beamM } = vessel;
  return {
    name,
    callSign,
    loaM,
    beamM,
    flag: null,
    segment: null,
    subSegment: null,
    subSegmentEstimated: false,
    draftM: null,
    draftBasis: null,
    yearBuilt: null,
    dwt: null,
    gt: null,
  };
}
