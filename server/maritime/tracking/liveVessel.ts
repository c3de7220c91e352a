import type { LatLon } from '../../../domain/geo';
import type { CallState } from '../calls/state';
import type { Particulars, RegisterEntry } from '../vessels/particulars';
import type { VoyageState } from '../voyage/state';

/** One position report. Times here are milliseconds since 1970. Never changed once made. */
export interface Fix extends LatLon {
  at: number;
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  navStatus: number | null;
  /** From a long-range report, which is good to about 200 m. */
  coarse?: boolean;
}

/** A hull, as every process holds it in memory. */
export interface LiveVessel {
  /** `vessels.key`, by which history and port calls are stored. */
  key: number;
  /** "v" and the key: the id that the API and team data use. */
  id: string;
  imo: number | null;
  /** Null once the number has passed to another hull, or for a ship known only from a register. */
  mmsi: number | null;
  fix: Fix | null;

  // As she broadcasts them. `particulars` holds what users are shown.
  name: string | null;
  formerNames: string[];
  callSign: string | null;
  shipType: number | null;
  loaM: number | null;
  beamM: number | null;
  reportedDest: string | null;
  reportedEta: number | null;
  draughtM: number | null;
  deepestDraughtM: number | null;
  lightestDraughtM: number | null;

  /** `vessels.register`, which only the register import writes. */
  register: RegisterEntry | null;
  /** From `particularsOf`, made anew whenever the fields above change. */
  particulars: Particulars;

  // Plain JSON, each kept by its watcher; stored with the vessel and followed by every process.
  call: CallState | null;
  voyage: VoyageState | null;
}
