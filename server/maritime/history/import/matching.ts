import {
  addFormerNames,
  takePlainFields,
  takeVoyageData,
  widenDraughts,
} from '../../tracking/broadcast';
import type { FleetChanges } from '../../tracking/changes';
import { isOutOfReach } from '../../tracking/motion';
import type { TrackedVessel } from '../../tracking/trackedVessel';
import type { Passage } from './passages';

export const lastHeard = ({ fix, describedAt }: TrackedVessel): number =>
  Math.max(fix?.at ?? 0, describedAt);

/** Whether the hull was heard elsewhere, under another MMSI, at the time. */
const wasElsewhere = ({ mmsi, fix }: TrackedVessel, passage: Passage) =>
  mmsi !== null &&
  mmsi !== passage.mmsi &&
  fix !== null &&
  passage.fixes.some(own => isOutOfReach(own, fix));

function findOrCreate(changes: FleetChanges, passage: Passage): TrackedVessel {
  const { mmsi, ship } = passage;
  const holder = changes.roster.byMmsi(mmsi);
  if (ship.imo === null || holder?.borrowedImo === ship.imo) {
    return holder ?? changes.create(null, mmsi);
  }
  const hull = changes.roster.byImo(ship.imo);
  if (hull && wasElsewhere(hull, passage)) {
    const other = holder ?? changes.create(null, mmsi);
    other.borrowedImo = ship.imo;
    return other;
  }
  if (hull) return hull;
  if (holder?.imo !== null || !mayBeOneShip(holder, ship)) return changes.create(ship.imo, null);
  changes.renumber(holder, ship.imo, mmsi);
  return holder;
}

const mayBeOneShip = (known: TrackedVessel, ship: TrackedVessel) =>
  known.name === null || known.name === ship.name || lastHeard(known) <= lastHeard(ship);

/** An MMSI belongs to the hull that used it last. */
function takeMmsi(changes: FleetChanges, vessel: TrackedVessel, { mmsi, ship }: Passage) {
  const holder = changes.roster.byMmsi(mmsi);
  if (holder === vessel) return;
  if (holder && (holder.imo === null || lastHeard(holder) > lastHeard(ship))) return;
  if (holder) changes.renumber(holder, holder.imo, null);
  changes.renumber(vessel, vessel.imo, mmsi);
}

/** The fleet's vessel for a passage, brought up to date by it. Older reports only fill blanks. */
export function matchPassage(changes: FleetChanges, passage: Passage): TrackedVessel {
  const { ship } = passage;
  const vessel = findOrCreate(changes, passage);
  const isOld = lastHeard(ship) < lastHeard(vessel);
  const names = [...ship.formerNames, ship.name, vessel.name];
  if (!isOld) takeMmsi(changes, vessel, passage);
  if (!isOld && (ship.reportedDest ?? ship.reportedEta ?? ship.draughtM) !== null) {
    takeVoyageData(vessel, ship);
  }
  vessel.name = isOld ? (vessel.name ?? ship.name) : (ship.name ?? vessel.name);
  vessel.describedAt = Math.max(vessel.describedAt, ship.describedAt);
  addFormerNames(vessel, names);
  takePlainFields(vessel, ship, isOld);
  widenDraughts(vessel, ship.deepestDraughtM);
  widenDraughts(vessel, ship.lightestDraughtM);
  changes.describe(vessel, true);
  return vessel;
}
