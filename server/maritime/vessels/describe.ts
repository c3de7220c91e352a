import { isoTime, isoTimeOrNull } from '../../../domain/time';
import { type Position, STALE_AFTER_MS, type Vessel } from '../../../domain/vessels/vessel';
import { notFound } from '../../core/errors';
import type { Fleet } from '../tracking/fleet';
import type { Fix, LiveVessel } from '../tracking/liveVessel';

export const isStale = (fix: Pick<Fix, 'at'>, now: number): boolean =>
  now - fix.at > STALE_AFTER_MS;

export function requireVessel(fleet: Fleet, reference: string | number): LiveVessel {
  const vessel = fleet.find(reference);
  if (!vessel) throw notFound('Vessel');
  return vessel;
}

function describePosition(vessel: LiveVessel, fix: Fix, now: number): Position {
  return {
    mmsi: vessel.mmsi,
    ts: isoTime(fix.at),
    lat: fix.lat,
    lon: fix.lon,
    sogKn: fix.sogKn,
    cogDeg: fix.cogDeg,
    headingDeg: fix.headingDeg,
    navStatus: fix.navStatus,
    reportedDest: vessel.reportedDest,
    reportedEta: isoTimeOrNull(vessel.reportedEta),
    draughtM: vessel.draughtM,
    stale: isStale(fix, now),
  };
}

// Written out in full, which is several times faster than spreading `particulars`.
export function describeVessel(vessel: LiveVessel, now: number): Vessel {
  const { id, imo, mmsi, particulars, fix } = vessel;
  return {
    id,
    imo,
    mmsi,
    name: particulars.name,
    callSign: particulars.callSign,
    flag: particulars.flag,
    segment: particulars.segment,
    subSegment: particulars.subSegment,
    subSegmentEstimated: particulars.subSegmentEstimated,
    loaM: particulars.loaM,
    beamM: particulars.beamM,
    draftM: particulars.draftM,
    draftBasis: particulars.draftBasis,
    yearBuilt: particulars.yearBuilt,
    dwt: particulars.dwt,
    gt: particulars.gt,
    position: fix && describePosition(vessel, fix, now),
  };
}
