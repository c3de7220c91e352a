import type { Fix } from '../tracking/liveVessel';

export interface PositionReport extends Fix {
  kind: 'position';
  mmsi: number;
  coarse: boolean;
}

export interface VoyageData {
  reportedDest: string | null;
  reportedEta: number | null;
  draughtM: number | null;
}

/** What a ship says of herself. A null leaves the known value as it is, except within `voyage`. */
export interface StaticReport {
  kind: 'static';
  mmsi: number;
  at: number;
  imo: number | null;
  name: string | null;
  callSign: string | null;
  shipType: number | null;
  loaM: number | null;
  beamM: number | null;
  voyage: VoyageData | null;
}

export type Report = PositionReport | StaticReport;

export const blankStaticReport = (mmsi: number, at: number): StaticReport => ({
  kind: 'static',
  mmsi,
  at,
  imo: null,
  name: null,
  callSign: null,
  shipType: null,
  loaM: null,
  beamM: null,
  voyage: null,
});

export const REFUSALS = {
  not_ais: 'not an AIS sentence',
  line_too_long: 'the line is too long',
  bad_checksum: 'bad checksum',
  malformed: 'the sentence is malformed',
  orphan_fragment: 'the rest of the message is missing',
  too_short: 'the message is too short',
  other_message: 'a message type with no position or particulars of a ship',
  not_a_vessel: 'a base station, buoy, beacon or aircraft',
  no_position: 'the position is "not available"',
  future: 'the time is over 10 minutes in the future',
  duplicate: 'a duplicate',
  coarse: 'a long-range position within 10 minutes of a precise one',
  jump: 'a jump that the next report did not bear out',
  overload: 'a datagram that arrived while the queue was full',
};
export type RefusalCause = keyof typeof REFUSALS;
export type Refuse = (cause: RefusalCause) => void;

export interface ReportSink {
  accept(report: Report): void;
  refuse: Refuse;
}
