import { foldName } from '../../../domain/text';
import type { VesselSort } from '../../../domain/vessels/search';
import type { LoadCondition } from '../../../domain/voyage/state';
import type { Fleet } from '../tracking/fleet';
import type { LiveVessel } from '../tracking/liveVessel';
import { loadConditionOf } from '../voyage/load';
import { SignatureTable } from './signatures';

const ALPHABET = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const KEY_LETTERS = 10;
const SPACE = 0x20;
/** The index in `ALPHABET` of each ASCII code. Folded text has no other ASCII characters. */
const DIGITS = Array.from({ length: 128 }, (_, code) =>
  ALPHABET.indexOf(String.fromCharCode(code)),
);

/** The first ten letters of a text as a number that sorts as they do; NaN for no text. */
export function textKey(text: string | null): number {
  if (text === null) return NaN;
  const folded = foldName(text);
  let key = 0;
  for (let at = 0; at < KEY_LETTERS; at++) {
    const code = at < folded.length ? folded.charCodeAt(at) : SPACE;
    key = key * (ALPHABET.length + 1) + (code < DIGITS.length ? DIGITS[code] : ALPHABET.length);
  }
  return key;
}

const categoryKeys = new Map<string | null, number>();

/** Memoized `textKey`, for columns with few distinct values. */
function getCategoryKey(text: string | null): number {
  let key = categoryKeys.get(text);
  if (key === undefined) {
    key = textKey(text);
    categoryKeys.set(text, key);
  }
  return key;
}

const NO_NAMES: readonly string[] = [];

/** The shown name comes first. */
function getFoldedNames({ particulars, name, formerNames }: LiveVessel): string[] {
  const names = [particulars.name, name, ...formerNames].filter(known => known !== null);
  return names.filter((known, index) => names.indexOf(known) === index).map(foldName);
}

type Column = Exclude<VesselSort, 'status'>;

/**
 * The fleet's particulars in columns, in which each vessel has one slot. Reading a column of
 * numbers is many times faster than visiting the vessels.
 */
export class VesselIndex {
  /** Those of the vessels that are still in the fleet. A slot is never used again. */
  readonly slotsInUse: number[] = [];
  readonly vessels: LiveVessel[] = [];
  /** NaN is unknown, and text is held as its `textKey`. */
  readonly columns: Record<Column, number[]> = {
    imo: [],
    name: [],
    flag: [],
    segment: [],
    subSegment: [],
    loaM: [],
    beamM: [],
    draftM: [],
    yearBuilt: [],
    dwt: [],
  };
  /** Whether a register names her type more closely than AIS can. */
  readonly typeIsRegistered: boolean[] = [];
  readonly loadConditions: LoadCondition[] = [];
  /** The folded name that is shown, or '' for none. */
  readonly names: string[] = [];
  /** Any other folded names that she has or had. */
  readonly otherNames: (readonly string[])[] = [];
  readonly signatures = new SignatureTable();
  private readonly slots = new Map<string, number>();

  constructor(fleet: Pick<Fleet, 'all' | 'onParticulars' | 'onSaved' | 'onRemoved'>) {
    for (const vessel of fleet.all()) this.enter(vessel);
    fleet.onParticulars(vessel => this.enter(vessel));
    fleet.onSaved(vessel => this.updateLoadCondition(vessel));
    fleet.onRemoved(vessel => this.remove(vessel));
  }

  slotOf(vesselId: string): number | undefined {
    return this.slots.get(vesselId);
  }

  private enter(vessel: LiveVessel) {
    const { id, particulars } = vessel;
    const slot = this.slots.get(id) ?? this.vessels.length;
    if (slot === this.vessels.length) this.slotsInUse.push(slot);
    this.slots.set(id, slot);
    this.vessels[slot] = vessel;

    // Written out in full: computed property names make indexing a fleet much slower.
    const { columns } = this;
    columns.imo[slot] = vessel.imo ?? NaN;
    columns.name[slot] = textKey(particulars.name);
    columns.flag[slot] = getCategoryKey(particulars.flag);
    columns.segment[slot] = getCategoryKey(particulars.segment);
    columns.subSegment[slot] = getCategoryKey(particulars.subSegment);
    columns.loaM[slot] = particulars.loaM ?? NaN;
    columns.beamM[slot] = particulars.beamM ?? NaN;
    columns.draftM[slot] = particulars.draftM ?? NaN;
    columns.yearBuilt[slot] = particulars.yearBuilt ?? NaN;
    columns.dwt[slot] = particulars.dwt ?? NaN;
    this.loadConditions[slot] = loadConditionOf(vessel);
    this.typeIsRegistered[slot] = vessel.register?.subSegment !== undefined;

    this.enterNames(slot, getFoldedNames(vessel));
  }

  private updateLoadCondition(vessel: LiveVessel) {
    const slot = this.slots.get(vessel.id);
    if (slot !== undefined) this.loadConditions[slot] = loadConditionOf(vessel);
  }

  private remove({ id }: LiveVessel) {
    const slot = this.slots.get(id);
    if (slot === undefined) return;
    this.slots.delete(id);
    this.slotsInUse.splice(this.slotsInUse.lastIndexOf(slot), 1);
    this.enterNames(slot, []);
  }

  private enterNames(slot: number, names: string[]) {
    this.names[slot] = names.at(0) ?? '';
    this.otherNames[slot] = names.length > 1 ? names.slice(1) : NO_NAMES;
    this.signatures.setNames(slot, names);
  }
}
