import type { Core } from '../../core/services';
import type { LiveVessel } from './liveVessel';

/** Every known vessel. A vessel stays the same object for as long as she is in the fleet. */
export interface Fleet {
  all(): readonly LiveVessel[];
  byKey(key: number): LiveVessel | undefined;
  byImo(imo: number): LiveVessel | undefined;
  byMmsi(mmsi: number): LiveVessel | undefined;
  /** By id, IMO or MMSI. */
  find(reference: string | number): LiveVessel | undefined;
  /** Called when a vessel is added or her `particulars` are made anew. */
  onParticulars(listener: (vessel: LiveVessel) => void): void;
  /** Since when no feed has delivered anything; null while reports arrive or none is expected. */
  silentSince(): number | null;
}

export async function openFleet(_core: Core): Promise<Fleet> {
  // SCAFFOLD
  const none = () => undefined;
  return {
    all: () => [],
    byKey: none,
    byImo: none,
    byMmsi: none,
    find: none,
    onParticulars: none,
    silentSince: () => null,
  };
}
