import type { ReportSink } from './reports';
import { SentenceParser } from './sentences';

const MAX_LINE_BYTES = 2048;
const LF = 0x0a;
const CR = 0x0d;
const NOTHING: Buffer = Buffer.alloc(0);
const CHECKSUM_AT_END = /\*[\dA-F]{2}(,[^!$\\]*)?$/i;

/** Turns one source's bytes, cut anywhere, into reports. */
export class NmeaReader {
  /** The line being read, counted from 1. */
  line = 1;
  private readonly parser: SentenceParser;
  private rest = NOTHING;
  private overflowed = false;

  constructor(private readonly sink: ReportSink) {
    this.parser = new SentenceParser(sink);
  }

  /** `receivedAt` is the time of those reports that carry none of their own. */
  write(chunk: Buffer, receivedAt: number): void {
    const bytes = this.rest.length > 0 ? Buffer.concat([this.rest, chunk]) : chunk;
    const ending = chunk.includes(LF) ? LF : CR;
    let start = 0;
    for (let end: number; (end = bytes.indexOf(ending, start)) >= 0; start = end + 1) {
      this.readLine(bytes, start, bytes[end - 1] === CR ? end - 1 : end, receivedAt);
      if (ending === LF) this.line++;
    }
    this.overflowed ||= bytes.length - start > MAX_LINE_BYTES;
    this.rest = Buffer.from(bytes.subarray(Math.max(start, bytes.length - MAX_LINE_BYTES)));
  }

  /** A datagram's last sentence may lack its line ending, or go on in the next datagram. */
  writeDatagram(datagram: Buffer, receivedAt: number): void {
    this.write(datagram, receivedAt);
    if (CHECKSUM_AT_END.test(this.rest.toString('latin1'))) this.readRest(receivedAt);
  }

  end(receivedAt: number): void {
    this.readRest(receivedAt);
    this.parser.end();
  }

  private readRest(receivedAt: number): void {
    this.readLine(this.rest, 0, this.rest.length, receivedAt);
    this.rest = NOTHING;
  }

  /** Of an over-long line only the end is read, where a good sentence may follow the noise. */
  private readLine(bytes: Buffer, start: number, end: number, receivedAt: number): void {
    if (this.overflowed || end - start > MAX_LINE_BYTES) this.sink.refuse('line_too_long');
    this.overflowed = false;
    this.parser.readLine(bytes, Math.max(start, end - MAX_LINE_BYTES), end, receivedAt);
  }
}
