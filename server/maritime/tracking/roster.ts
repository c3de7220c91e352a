import { type Particulars, particularsOf } from '../vessels/particulars';
import type { LiveVessel } from './liveVessel';
import { blankVessel, type TrackedVessel } from './trackedVessel';

type Listener = (vessel: LiveVessel) => void;

const REFERENCE = /^\s*(v|IMO\s*|MMSI\s*)?(\d{1,10})\s*$/i;

function areAlike(a: Particulars, b: Particulars): boolean {
  let field: keyof Particulars;
  for (field in a) if (a[field] !== b[field]) return false;
  return true;
}

/** The vessels in memory, and the indexes over them. */
export class Roster {
  private readonly vessels: TrackedVessel[] = [];
  private readonly keys = new Map<number, TrackedVessel>();
  private readonly imos = new Map<number, TrackedVessel>();
  private readonly mmsis = new Map<number, TrackedVessel>();
  private readonly mergedKeys = new Map<number, number>();
  private readonly changeListeners: Listener[] = [];
  private readonly saveListeners: Listener[] = [];
  private readonly removalListeners: Listener[] = [];

  all = (): readonly TrackedVessel[] => this.vessels;
  byImo = (imo: number) => this.imos.get(imo);
  byMmsi = (mmsi: number) => this.mmsis.get(mmsi);
  byOwnKey = (key: number) => this.keys.get(key);
  byKey = (key: number) => this.keys.get(key) ?? this.keys.get(this.mergedKeys.get(key) ?? 0);
  onParticulars = (listener: Listener) => void this.changeListeners.push(listener);
  onSaved = (listener: Listener) => void this.saveListeners.push(listener);
  onRemoved = (listener: Listener) => void this.removalListeners.push(listener);

  find = (reference: string | number): TrackedVessel | undefined => {
    const [, label = '', digits] = REFERENCE.exec(String(reference)) ?? [];
    const number = Number(digits);
    if (label.toLowerCase() === 'v') return this.byKey(number);
    return this.byImo(number) ?? this.byMmsi(number);
  };

  /** Listeners learn of her at the first `refresh`. */
  add(key: number): TrackedVessel {
    const vessel = blankVessel(key);
    vessel.slot = this.vessels.push(vessel) - 1;
    this.keys.set(key, vessel);
    return vessel;
  }

  remove(vessel: TrackedVessel): void {
    const last = this.vessels.pop();
    if (last && last !== vessel) this.vessels[(last.slot = vessel.slot)] = last;
    this.keys.delete(vessel.key);
    this.unlist(vessel);
    this.removalListeners.forEach(listener => listener(vessel));
  }

  /** From now on the key leads to the hull. */
  merge(key: number, hullKey: number): void {
    this.mergedKeys.set(key, hullKey);
    const vessel = this.keys.get(key);
    if (vessel) this.remove(vessel);
  }

  setNumbers(vessel: TrackedVessel, imo: number | null, mmsi: number | null): void {
    this.unlist(vessel);
    vessel.imo = imo;
    vessel.mmsi = mmsi;
    if (imo !== null) this.imos.set(imo, vessel);
    if (mmsi !== null) this.mmsis.set(mmsi, vessel);
  }

  /** Makes her particulars anew, if they or her identity have changed. */
  refresh(vessel: TrackedVessel, identityChanged: boolean): void {
    const particulars = particularsOf(vessel);
    if (!identityChanged && areAlike(particulars, vessel.particulars)) return;
    vessel.particulars = particulars;
    this.changeListeners.forEach(listener => listener(vessel));
  }

  emitSaved(vessel: TrackedVessel): void {
    if (vessel.mergedInto === null) this.saveListeners.forEach(listener => listener(vessel));
  }

  private unlist(vessel: TrackedVessel): void {
    const { imo, mmsi } = vessel;
    if (imo !== null && this.imos.get(imo) === vessel) this.imos.delete(imo);
    if (mmsi !== null && this.mmsis.get(mmsi) === vessel) this.mmsis.delete(mmsi);
  }
}
