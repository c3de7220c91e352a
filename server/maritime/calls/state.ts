import type { LatLon } from '../../../domain/geo';
import type { CallArea } from '../../../domain/ports/calls';

export interface Moment {
  at: number;
  /** After a gap in reports, it happened between this time and `at`. */
  notBefore: number | null;
}

export interface Arrival extends Moment {
  firstSeen: boolean;
}

/** A row of `port_calls`. */
export interface Call {
  locode: string;
  terminal: string | null;
  area: CallArea;
  visitAt: number;
  arrival: Arrival;
  departure: Moment | null;
}

/** Where a ship came to rest. */
export interface Spot extends LatLon {
  /** What her navigational status said there. */
  reported: CallArea | null;
  /** It was in no port's area at the time. */
  inOpenWater?: true;
}

export interface CallState {
  /** The port of the visit in progress; a terminal counts as its parent port. */
  locode: string | null;
  /** Where she lies now; null while at sea or shifting within the port. */
  area: CallArea | null;
  /** When the open call began. */
  since: number | null;
  /** When the visit in progress began. With the vessel, this identifies the visit. */
  visitAt: number | null;
  /** The port of the last visit that ended. */
  lastLocode: string | null;
  lastDepartedAt: number | null;
  lastDepartedNotBefore?: number | null;

  /** The latest call of the visit in progress. */
  latest?: Call;
  spot?: Spot;
  /** When she moved off her spot, while it is not yet known whether she is leaving. */
  movedOff?: Moment;
  /** A slow report that was her first, or her first after a gap. */
  sighting?: Arrival;
}

export interface CallFact extends Moment {
  /** `callOpened` comes again, with the same `at`, if the call's `area` is corrected. */
  kind: 'visitBegan' | 'callOpened' | 'callClosed' | 'visitEnded';
  locode: string;
  /** The separately listed terminal, when she lies at one. */
  terminal: string | null;
  area: CallArea;
  visitAt: number;
  firstSeenInPort: boolean;
}

/** A row of `vessel_stops`. */
export interface Stop extends LatLon {
  at: number;
  area: CallArea;
}
