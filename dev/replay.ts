import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../domain/time';
import { OperatorError } from '../server/core/errors';
import { openParts } from '../server/core/tables';
import { NmeaReader } from '../server/maritime/ais/reader';
import type { FeedServer } from './feedServer';
import { withChecksum } from './nmea';

const LINES_PER_SEND = 2000;
/** The end of a timed log is played at its own pace; all before it is sent at once. */
const LIVE_PART_MS = MINUTE;
const SENTENCE = /(?:\\[^\\]*\\)*(![^!*]*\*[\dA-F]{2}(?:,[^!$\\]*)?)/gi;

async function* linesOf(file: string): AsyncGenerator<string> {
  for await (const part of openParts(file)) yield* createInterface(Readable.from(part.read()));
}

/** Each line that holds AIS, with the time of the report that it completes. */
async function* timedLines(file: string): AsyncGenerator<{ line: string; at?: number }> {
  const readAt = Date.now();
  let at: number | undefined;
  const reader = new NmeaReader({
    accept: report => (at = report.at === readAt ? undefined : report.at),
    refuse: () => {},
  });
  for await (const line of linesOf(file)) {
    at = undefined;
    reader.write(Buffer.from(`${line}\n`), readAt);
    if (line.includes('!')) yield { line, at };
  }
}

/** A tag block right before a sentence overrules any other time that it has. */
const restamp = (line: string, at: number) =>
  Array.from(line.matchAll(SENTENCE), ([whole, sentence]) => {
    const tags = whole.slice(0, -sentence.length);
    return `${tags}\\${withChecksum(`c:${at}`)}\\${sentence}`;
  });

/** Plays a recorded NMEA log as if it were being received now. */
export async function replayLog(file: string, feed: FeedServer): Promise<void> {
  let [first, last, count] = [Infinity, -Infinity, 0];
  for await (const { at } of timedLines(file)) {
    [first, last] = [Math.min(first, at ?? first), Math.max(last, at ?? last)];
    count++;
  }
  if (count === 0) throw new OperatorError(`${file} holds no AIS sentences.`);

  const shift = Date.now() - Math.max(first, last - LIVE_PART_MS);
  const due: string[] = [];
  let clock = first + shift;
  for await (const { line, at } of timedLines(file)) {
    if (at !== undefined) clock = at + shift;
    if (clock > Date.now() || due.length >= LINES_PER_SEND) {
      await feed.send(due.splice(0));
      await sleep(Math.max(20, clock - Date.now() || 0));
    }
    due.push(...(last > 0 ? restamp(line, clock) : [line]));
  }
  await feed.send(due);
}
