import {
  courseOrNull,
  draughtOrNull,
  etaNear,
  isOnEarth,
  isVesselMmsi,
  shipTypeOrNull,
  sizeOrNull,
  speedOrNull,
  statusOrNull,
} from './fields';
import type { Payload } from './payload';
import {
  blankStaticReport,
  type PositionReport,
  type RefusalCause,
  type Report,
  type ReportSink,
  type StaticReport,
} from './reports';

// Bit positions are those of ITU-R M.1371.

type Decode = (bits: Payload, mmsi: number, at: number) => Report;

/** To a millionth of a degree, which is finer than AIS. */
const degrees = (units: number, perDegree: number) => Math.round((units * 1e6) / perDegree) / 1e6;

/** Classes A and B lay out the same fields, starting at the speed. */
const precisePosition =
  (speedAt: number, hasStatus: boolean): Decode =>
  (bits, mmsi, at) => ({
    kind: 'position',
    mmsi,
    at,
    lat: degrees(bits.signed(speedAt + 39, 27), 600_000),
    lon: degrees(bits.signed(speedAt + 11, 28), 600_000),
    sogKn: speedOrNull(bits.unsigned(speedAt, 10) / 10),
    cogDeg: courseOrNull(bits.unsigned(speedAt + 66, 12) / 10),
    headingDeg: courseOrNull(bits.unsigned(speedAt + 78, 9)),
    navStatus: hasStatus ? statusOrNull(bits.unsigned(38, 4)) : null,
    coarse: false,
  });

function longRangePosition(bits: Payload, mmsi: number, at: number): PositionReport {
  const speed = bits.unsigned(79, 6);
  return {
    kind: 'position',
    mmsi,
    at,
    lat: degrees(bits.signed(62, 17), 600),
    lon: degrees(bits.signed(44, 18), 600),
    sogKn: speed < 63 ? speed : null,
    cogDeg: courseOrNull(bits.unsigned(85, 9)),
    headingDeg: null,
    navStatus: statusOrNull(bits.unsigned(40, 4)),
    coarse: true,
  };
}

function withDimensions(report: StaticReport, bits: Payload, from: number): StaticReport {
  report.loaM = sizeOrNull(bits.unsigned(from, 9) + bits.unsigned(from + 9, 9));
  report.beamM = sizeOrNull(bits.unsigned(from + 18, 6) + bits.unsigned(from + 24, 6));
  return report;
}

function staticAndVoyage(bits: Payload, mmsi: number, at: number): StaticReport {
  const report = blankStaticReport(mmsi, at);
  report.imo = bits.unsigned(40, 30) || null;
  report.callSign = bits.text(70, 7);
  report.name = bits.text(112, 20);
  report.shipType = shipTypeOrNull(bits.unsigned(232, 8));
  if (bits.length >= 302) {
    report.voyage = {
      reportedDest: bits.text(302, 20),
      reportedEta: etaNear(at, {
        month: bits.unsigned(274, 4),
        day: bits.unsigned(278, 5),
        hour: bits.unsigned(283, 5),
        minute: bits.unsigned(288, 6),
      }),
      draughtM: draughtOrNull(bits.unsigned(294, 8) / 10),
    };
  }
  return withDimensions(report, bits, 240);
}

function extendedClassB(bits: Payload, mmsi: number, at: number): StaticReport {
  const report = blankStaticReport(mmsi, at);
  report.name = bits.length >= 263 ? bits.text(143, 20) : null;
  report.shipType = shipTypeOrNull(bits.unsigned(263, 8));
  return withDimensions(report, bits, 271);
}

function classBStatic(bits: Payload, mmsi: number, at: number): StaticReport {
  const report = blankStaticReport(mmsi, at);
  const part = bits.unsigned(38, 2);
  if (part === 0) report.name = bits.text(40, 20);
  if (part !== 1) return report;
  report.shipType = shipTypeOrNull(bits.unsigned(40, 8));
  report.callSign = bits.text(90, 7);
  // A ship's boat sends her mother ship's MMSI in place of dimensions.
  const isTender = Math.floor(mmsi / 1e7) === 98;
  return isTender ? report : withDimensions(report, bits, 132);
}

const classA = { neededBits: 116, parts: [precisePosition(50, true)] };
const classB = { neededBits: 112, parts: [precisePosition(46, false)] };

const LAYOUTS: Record<number, { neededBits: number; parts: Decode[] } | undefined> = {
  1: classA,
  2: classA,
  3: classA,
  5: { neededBits: 232, parts: [staticAndVoyage] },
  18: classB,
  19: { ...classB, parts: [...classB.parts, extendedClassB] },
  24: { neededBits: 48, parts: [classBStatic] },
  27: { neededBits: 79, parts: [longRangePosition] },
};

/** Base station, aircraft and aid-to-navigation reports. */
const NOT_FROM_SHIPS = [4, 9, 21];
const HEADER_BITS = 38;

/** Why messages of a type are of no use; undefined for the types that are read. */
export function refusalOfType(type: number): RefusalCause | undefined {
  if (LAYOUTS[type]) return undefined;
  return NOT_FROM_SHIPS.includes(type) ? 'not_a_vessel' : 'other_message';
}

export function decodeMessage(bits: Payload, at: number, sink: ReportSink): void {
  if (bits.length < HEADER_BITS) return sink.refuse('too_short');
  const type = bits.unsigned(0, 6);
  const mmsi = bits.unsigned(8, 30);
  if (!isVesselMmsi(mmsi)) return sink.refuse('not_a_vessel');
  const layout = LAYOUTS[type];
  if (!layout) return sink.refuse(refusalOfType(type) ?? 'other_message');
  if (bits.length < layout.neededBits) return sink.refuse('too_short');
  for (const decode of layout.parts) {
    const report = decode(bits, mmsi, at);
    if (report.kind === 'static' || isOnEarth(report.lat, report.lon)) sink.accept(report);
    else sink.refuse('no_position');
  }
}
