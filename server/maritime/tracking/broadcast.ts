import type { StaticReport, VoyageData } from '../ais/reports';
import type { TrackedVessel } from './trackedVessel';

const MAX_FORMER_NAMES = 20;

export function addFormerNames(vessel: TrackedVessel, names: (string | null)[]): void {
  const all = [...new Set([...vessel.formerNames, ...names])];
  vessel.formerNames = all
    .filter((name): name is string => name !== null && name !== vessel.name)
    .slice(-MAX_FORMER_NAMES);
}

/** A first name is believed; another takes two reports that match. True when it changed. */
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

type PlainFields = Pick<StaticReport, 'callSign' | 'shipType' | 'loaM' | 'beamM'>;

/** Values from an old report only fill what is unknown. */
export function takePlainFields(
  vessel: TrackedVessel,
  given: PlainFields,
  isOld: boolean,
): boolean {
  const { callSign, shipType, loaM, beamM } = vessel;
  const [newer, older] = isOld ? [vessel, given] : [given, vessel];
  vessel.callSign = newer.callSign ?? older.callSign;
  vessel.shipType = newer.shipType ?? older.shipType;
  vessel.loaM = newer.loaM ?? older.loaM;
  vessel.beamM = newer.beamM ?? older.beamM;
  return (
    callSign !== vessel.callSign ||
    shipType !== vessel.shipType ||
    loaM !== vessel.loaM ||
    beamM !== vessel.beamM
  );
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
