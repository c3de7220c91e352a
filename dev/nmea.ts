/** Writes AIS sentences, for simulated ships and tests. An absent value is sent as "not available". */

export interface PositionReport {
  mmsi: number;
  lat: number;
  lon: number;
  /** Milliseconds since 1970, sent in a tag block. Without it the time of arrival counts. */
  at?: number;
  sogKn?: number;
  cogDeg?: number;
  headingDeg?: number;
  navStatus?: number;
}

export interface StaticReport {
  mmsi: number;
  at?: number;
  imo?: number;
  name?: string;
  callSign?: string;
  shipType?: number;
  loaM?: number;
  beamM?: number;
  draughtM?: number;
  destination?: string;
  eta?: number;
}

class Payload {
  text = '';
  private pending = 0;
  private pendingBits = 0;

  put(width: number, value: number): this {
    const whole = Math.round(value);
    for (let bit = width - 1; bit >= 0; bit--) {
      this.pending = (this.pending << 1) | ((whole >> bit) & 1);
      if (++this.pendingBits < 6) continue;
      this.text += String.fromCharCode(this.pending + (this.pending < 40 ? 48 : 56));
      this.pending = this.pendingBits = 0;
    }
    return this;
  }

  putText(length: number, text = ''): this {
    const padded = text.toUpperCase().padEnd(length, '@');
    for (let index = 0; index < length; index++) this.put(6, padded.charCodeAt(index) & 63);
    return this;
  }

  /** A length, as the two distances from the antenna. */
  putSpan(width: number, metres = 0): this {
    const half = Math.floor(metres / 2);
    return this.put(width, half).put(width, metres - half);
  }
}

export function withChecksum(body: string): string {
  let sum = 0;
  for (let index = 0; index < body.length; index++) sum ^= body.charCodeAt(index);
  return `${body}*${sum.toString(16).toUpperCase().padStart(2, '0')}`;
}

const tagBlock = (at?: number) =>
  at === undefined ? '' : `\\${withChecksum(`c:${at % 1000 ? Math.round(at) : at / 1000}`)}\\`;

/** A type 1 message. */
export function positionSentence(report: PositionReport): string {
  const { mmsi, lat, lon, at, sogKn = 102.3, cogDeg, headingDeg, navStatus = 0 } = report;
  const payload = new Payload().put(6, 1).put(2, 0).put(30, mmsi).put(4, navStatus).put(8, -128);
  payload
    .put(10, sogKn * 10)
    .put(1, 0)
    .put(28, lon * 600_000)
    .put(27, lat * 600_000);
  payload.put(12, cogDeg === undefined ? 3600 : Math.round(cogDeg * 10) % 3600);
  payload.put(9, headingDeg === undefined ? 511 : Math.round(headingDeg) % 360);
  payload.put(6, at === undefined ? 60 : Math.floor(at / 1000) % 60).put(25, 0);
  return `${tagBlock(at)}!${withChecksum(`AIVDM,1,1,,A,${payload.text},0`)}`;
}

/** A type 5 message: two sentences, on two lines. */
export function staticSentence(report: StaticReport): string {
  const { mmsi, at, imo = 0, shipType = 0, draughtM = 0 } = report;
  const eta = report.eta === undefined ? undefined : new Date(report.eta);
  const payload = new Payload().put(6, 5).put(2, 0).put(30, mmsi).put(2, 0).put(30, imo);
  payload.putText(7, report.callSign).putText(20, report.name).put(8, shipType);
  payload.putSpan(9, report.loaM).putSpan(6, report.beamM).put(4, 1);
  payload.put(4, eta ? eta.getUTCMonth() + 1 : 0).put(5, eta?.getUTCDate() ?? 0);
  payload.put(5, eta?.getUTCHours() ?? 24).put(6, eta?.getUTCMinutes() ?? 60);
  payload
    .put(8, draughtM * 10)
    .putText(20, report.destination)
    .put(4, 0);
  const sentence = (part: number, text: string, fill: number) =>
    `${tagBlock(at)}!${withChecksum(`AIVDM,2,${part},${mmsi % 10},A,${text},${fill}`)}`;
  return `${sentence(1, payload.text.slice(0, 60), 0)}\r\n${sentence(2, payload.text.slice(60), 2)}`;
}

/** The valid IMO number that begins with these six digits. */
export function imoFrom(sixDigits: number): number {
  const sum = [...String(sixDigits)].reduce(
    (total, digit, place) => total + Number(digit) * (7 - place),
    0,
  );
  return sixDigits * 10 + (sum % 10);
}
