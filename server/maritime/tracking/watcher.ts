import type { Transaction } from '../../core/database';
import type { CallFact } from '../calls/state';
import type { VoyageFact } from '../voyage/state';
import type { Fix, LiveVessel } from './liveVessel';

export type Fact = CallFact | VoyageFact;

/** What watchers may do within the batch that is being gathered. */
export interface Batch {
  /** Stores the vessel's changed `call` or `voyage` with this batch. */
  save(vessel: LiveVessel): void;
  /** Passes a fact at once to every watcher's `onFact`. */
  announce(vessel: LiveVessel, fact: Fact): void;
}

/** Rows that a watcher adds to the batch's one transaction. */
export interface PendingWrite {
  /** If the commit fails, `resume` is called and the batch's reports come through again. */
  write(tx: Transaction): Promise<void>;
  afterCommit?(): void;
}

/**
 * A step that follows the cleaned live feed, in the one process that tracks. The `on` methods are
 * synchronous and on the hot path.
 */
export interface Watcher {
  /** After a takeover, an import or a failed batch: reload what is stored, drop what is not. */
  resume?(): Promise<void>;
  /** A new latest position, already in `vessel.fix`. Never a duplicate, late or held report. */
  onMove?(vessel: LiveVessel, from: Fix | null, to: Fix, batch: Batch): void;
  /** Her destination text, reported ETA or draught changed. */
  onVoyageData?(vessel: LiveVessel, at: number, batch: Batch, previousDest: string | null): void;
  onFact?(vessel: LiveVessel, fact: Fact, batch: Batch): void;
  /**
   * A record known by its MMSI alone has turned out to be `hull`, and has left the fleet. A hull
   * with no `fix` has taken over its `call`; otherwise an `onMove` to its position may follow.
   */
  onMerge?(record: LiveVessel, hull: LiveVessel, batch: Batch): void;
  /**
   * The hull's MMSI had passed to `other`, whose first positions were taken for the hull's. The
   * hull's `fix` and `call` are back to what they were before those.
   */
  onSplit?(hull: LiveVessel, other: LiveVessel, batch: Batch): void;
  /** About once a second, with or without reports. */
  onTick?(now: number, batch: Batch): void;
  /** Hands over what was gathered since the last call. */
  drain?(): PendingWrite | undefined;
}
