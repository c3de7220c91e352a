import type { Fix } from './liveVessel';
import type { Roster } from './roster';
import { resetFix, type TrackedVessel } from './trackedVessel';

/** What has been done to the fleet in memory and is yet to be stored. */
export class FleetChanges {
  readonly saved = new Set<TrackedVessel>();
  /** The members of `saved` whose latest state has not been sent to the database. */
  readonly unflushed = new Set<TrackedVessel>();
  /** Lists, since a map is too slow for every report. */
  readonly moved: TrackedVessel[] = [];
  private readonly previousFixes: (Fix | null)[] = [];
  private readonly previousKeptFixes: (Fix | null)[] = [];
  private readonly previousHeldFixes: (Fix | null)[] = [];

  constructor(
    readonly roster: Roster,
    private readonly nextKey: () => number,
  ) {}

  get isEmpty(): boolean {
    return this.saved.size === 0 && this.moved.length === 0;
  }

  create(imo: number | null, mmsi: number | null): TrackedVessel {
    const vessel = this.roster.add(this.nextKey());
    this.renumber(vessel, imo, mmsi);
    return vessel;
  }

  renumber(vessel: TrackedVessel, imo: number | null, mmsi: number | null): void {
    this.roster.setNumbers(vessel, imo, mmsi);
    this.describe(vessel, true);
  }

  /** After a change to what she broadcasts. */
  describe(vessel: TrackedVessel, identityChanged: boolean): void {
    this.roster.refresh(vessel, identityChanged);
    this.markChanged(vessel);
  }

  markChanged(vessel: TrackedVessel): void {
    this.saved.add(vessel);
    this.unflushed.add(vessel);
  }

  place(vessel: TrackedVessel, fix: Fix): void {
    this.markMoved(vessel);
    vessel.fix = fix;
  }

  setHeldFix(vessel: TrackedVessel, held: Fix | null): void {
    if (vessel.held === held) return;
    this.markMoved(vessel);
    vessel.held = held;
  }

  undoMoves(): void {
    const { previousFixes, previousKeptFixes, previousHeldFixes } = this;
    this.moved.forEach((vessel, index) =>
      resetFix(vessel, previousFixes[index], previousKeptFixes[index], previousHeldFixes[index]),
    );
  }

  merge(vessel: TrackedVessel, hull: TrackedVessel): void {
    vessel.mergedInto = hull.key;
    this.roster.merge(vessel.key, hull.key);
    this.markChanged(vessel);
    this.markChanged(hull);
  }

  private markMoved(vessel: TrackedVessel): void {
    if (this.moved.at(vessel.movedSlot) === vessel) return;
    vessel.movedSlot = this.moved.push(vessel) - 1;
    this.previousFixes.push(vessel.fix);
    this.previousKeptFixes.push(vessel.kept);
    this.previousHeldFixes.push(vessel.held);
  }
}
