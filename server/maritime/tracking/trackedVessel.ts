import { particularsOf } from '../vessels/particulars';
import type { Fix, LiveVessel } from './liveVessel';

export const NOTHING_BROADCAST = {
  name: null,
  formerNames: [] as string[],
  callSign: null,
  shipType: null,
  loaM: null,
  beamM: null,
  reportedDest: null,
  reportedEta: null,
  draughtM: null,
  deepestDraughtM: null,
  lightestDraughtM: null,
  describedAt: 0,
};

/** All that a vessel's static reports have told. */
export type Broadcast = Pick<TrackedVessel, keyof typeof NOTHING_BROADCAST>;

/** How a hull stood before she took her present MMSI, in case that was another ship's doing. */
export interface Handover {
  mmsi: number;
  broadcast: Broadcast;
  /** The time of her last position under the former MMSI. */
  fixAt: number | null;
}

/** A vessel with what the tracker needs besides. */
export interface TrackedVessel extends LiveVessel {
  /** The time of her latest static report. */
  describedAt: number;
  handover: Handover | null;
  /** An IMO that she broadcasts although it is another ship's. */
  borrowedImo: number | null;
  mergedInto: number | null;
  /** A jump that waits for the next report. It is stored with `fix`. */
  held: Fix | null;

  // Not stored.
  /** Her place in `fleet.all()`, and among the moves of the last batch that moved her. */
  slot: number;
  movedSlot: number;
  /** The last fix that went into history. */
  kept: Fix | null;
  /** Earlier fixes that have the same time as `fix`. */
  simultaneous: Fix[] | null;
  /** How she stood before a silence or a leap, until a static report shows that it is still her. */
  lastSure: Pick<LiveVessel, 'fix' | 'call'> | null;
  /** A new name or number that has been heard once. */
  proposedName: string | null;
  proposedImo: number | null;
  proposedMmsi: number | null;
}

const UNKNOWN = { key: 0, id: '', imo: null, mmsi: null, fix: null, register: null };
const NO_PARTICULARS = particularsOf({
  ...UNKNOWN,
  ...NOTHING_BROADCAST,
  call: null,
  voyage: null,
});

// Written out in full, so that every vessel has the one compact object layout.
export const blankVessel = (key: number): TrackedVessel => ({
  key,
  id: `v${key}`,
  imo: null,
  mmsi: null,
  fix: null,
  movedSlot: 0,
  held: null,
  kept: null,
  simultaneous: null,
  draughtM: null,
  call: null,
  voyage: null,
  particulars: NO_PARTICULARS,
  name: null,
  formerNames: NOTHING_BROADCAST.formerNames,
  callSign: null,
  shipType: null,
  loaM: null,
  beamM: null,
  reportedDest: null,
  reportedEta: null,
  deepestDraughtM: null,
  lightestDraughtM: null,
  describedAt: 0,
  register: null,
  handover: null,
  borrowedImo: null,
  mergedInto: null,
  slot: -1,
  lastSure: null,
  proposedName: null,
  proposedImo: null,
  proposedMmsi: null,
});

export const broadcastOf = (vessel: Broadcast): Broadcast => ({
  name: vessel.name,
  formerNames: vessel.formerNames,
  callSign: vessel.callSign,
  shipType: vessel.shipType,
  loaM: vessel.loaM,
  beamM: vessel.beamM,
  reportedDest: vessel.reportedDest,
  reportedEta: vessel.reportedEta,
  draughtM: vessel.draughtM,
  deepestDraughtM: vessel.deepestDraughtM,
  lightestDraughtM: vessel.lightestDraughtM,
  describedAt: vessel.describedAt,
});

export const setBroadcast = (vessel: TrackedVessel, broadcast: Broadcast): void =>
  void Object.assign(vessel, broadcast);

/** For a position that did not come through the pipeline, which then starts afresh from it. */
export function resetFix(
  vessel: TrackedVessel,
  fix: Fix | null,
  kept: Fix | null,
  held: Fix | null,
): void {
  vessel.fix = fix;
  vessel.kept = kept;
  vessel.held = held;
  vessel.simultaneous = vessel.lastSure = null;
}
