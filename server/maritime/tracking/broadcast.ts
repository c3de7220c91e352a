import type { StaticReport, VoyageData } from '../ais/reports';
import type { TrackedVessel } from './trackedVessel';

const MAX_FORMER_NAMES = 20;
const PLAIN_FIELDS = ['callSign', 'shipType', 'loaM', 'beamM'] as const;

export function addFormerNames(vessel: TrackedVessel, names: (string | null)[]): void {
  const all = [...new Set([...vessel.formerNames, ...names])];
  vessel.formerNames = all
    .filter((name): name is string => name !== null && name !== vessel.name)
    .slice(-MAX_FORMER_NAMES);
}

// Each of these answers whether it changed the vessel.

/** A first name is believed; another takes two reports that match. */
export function takeName(vessel: TrackedVessel, name: string | null): boolean {
  if (name === null) return false;
  const former = vessel.name;
  const isBelieved = former === null || name === former || name === vessel.proposedName;
  vessel.proposedName = isBelieved ? null : name;
  if (!isBelieved || name === former) return false;
  vessel.name = name;
  if (former !== null) addFormerNames(vessel, [former]);
  return true;
}

type PlainFields = Pick<StaticReport, (typeof PLAIN_FIELDS)[number]>;

/** Values from an old report only fill what is unknown. */
export function takePlainFields(
  vessel: TrackedVessel,
  given: PlainFields,
  isOld: boolean,
): boolean {
  let changed = false;
  for (const field of PLAIN_FIELDS) {
    const value = given[field];
    if (value === null || value === vessel[field] || (isOld && vessel[field] !== null)) continue;
    Object.assign(vessel, { [field]: value });
    changed = true;
  }
  return changed;
}

export function takeVoyageData(vessel: TrackedVessel, given: VoyageData): boolean {
  const { reportedDest, reportedEta, draughtM } = given;
  const changed =
    reportedDest !== vessel.reportedDest ||
    reportedEta !== vessel.reportedEta ||
    draughtM !== vessel.draughtM;
  vessel.reportedDest = reportedDest;
  vessel.reportedEta = reportedEta;
  vessel.draughtM = draughtM;
  return changed;
}

export function widenDraughts(vessel: TrackedVessel, draughtM: number | null): boolean {
  if (draughtM === null) return false;
  const { deepestDraughtM: deepest, lightestDraughtM: lightest } = vessel;
  vessel.deepestDraughtM = Math.max(deepest ?? draughtM, draughtM);
  vessel.lightestDraughtM = Math.min(lightest ?? draughtM, draughtM);
  return vessel.deepestDraughtM !== deepest || vessel.lightestDraughtM !== lightest;
}
