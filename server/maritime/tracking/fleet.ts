import { SECOND } from '../../../domain/time';
import type { Core } from '../../core/services';
import type { LiveVessel } from './liveVessel';
import { expectReports } from './queries';
import { FleetStore } from './store';

/** Every known vessel. A vessel stays the same object for as long as she is in the fleet. */
export interface Fleet {
  /** In no lasting order. */
  all(): readonly LiveVessel[];
  /** The key of a record that was merged into a hull leads to that hull, as does its id. */
  byKey(key: number): LiveVessel | undefined;
  byImo(imo: number): LiveVessel | undefined;
  byMmsi(mmsi: number): LiveVessel | undefined;
  /** By id, IMO or MMSI. */
  find(reference: string | number): LiveVessel | undefined;
  /** Called when a vessel is added or her `particulars` are made anew. */
  onParticulars(listener: (vessel: LiveVessel) => void): void;
  /** Called when any stored field of a vessel other than `fix` has changed. */
  onSaved(listener: (vessel: LiveVessel) => void): void;
  /** Called when a record leaves the fleet, having turned out to be a known hull. */
  onRemoved(listener: (vessel: LiveVessel) => void): void;
  /** Since when no feed has delivered anything; null while reports arrive or none is expected. */
  silentSince(): number | null;
  /** Whether this is the one process whose watchers follow the feed. */
  isTracking(): boolean;
  /** For the tracker, which keeps the fleet current. */
  store: FleetStore;
}

export async function openFleet({ db, settings, now }: Core): Promise<Fleet> {
  if (settings.AIS_FEEDS.length > 0) await expectReports(db, now());
  const store = new FleetStore();
  await store.follow(db);

  function silentSince() {
    const silence = store.heardAt === null ? 0 : now() - store.heardAt;
    return silence > settings.FEED_SILENCE_SECONDS * SECOND ? store.heardAt : null;
  }
  const { all, byKey, byImo, byMmsi, find, onParticulars, onSaved, onRemoved } = store.roster;
  const lookups = { all, byKey, byImo, byMmsi, find, onParticulars, onSaved, onRemoved };
  return { ...lookups, silentSince, isTracking: () => store.isTracking, store };
}
