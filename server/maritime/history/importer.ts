import { basename } from 'node:path';
import { countOf, formatNumber } from '../../../domain/text';
import { OperatorError } from '../../core/errors';
import type { ImportContext, Importer } from '../../core/imports';
import {
  openParts,
  type Part,
  readTables,
  SPELLING_OPTIONS,
  spellingFrom,
} from '../../core/tables';
import { NmeaReader } from '../ais/reader';
import { REFUSALS, type Report } from '../ais/reports';
import { storeHistory } from './import/storeHistory';
import { AIS_LAYOUT, rowReader } from './import/tableReports';

const NO_TIME = 'the sentence has no time (tag block, $PGHP line or epoch after the checksum)';
const SENTENCE = /[!$]..VD[MO],\d,\d,/;
const TABLE_HEADER = /^[^\n!]*\bmmsi\b[^\n]*\blat/i;
const TABLE_NAME = /\.(csv|tsv|xlsx)(\.gz)?$/i;

async function isLog(part: Part): Promise<boolean> {
  for await (const chunk of part.read()) {
    const start = chunk.toString('latin1');
    return !part.isWorkbook && SENTENCE.test(start) && !TABLE_HEADER.test(start.slice(0, 4000));
  }
  return false;
}

async function* readLog(part: Part, { refusals, now }: ImportContext): AsyncGenerator<Report[]> {
  const readAt = now();
  const reports: Report[] = [];
  const refuse = (cause: string) => refusals.add(cause, part.name, reader.line);
  const reader: NmeaReader = new NmeaReader({
    accept: report => (report.at === readAt ? refuse(NO_TIME) : reports.push(report)),
    refuse: cause => refuse(REFUSALS[cause]),
  });
  for await (const chunk of part.read()) {
    reader.write(chunk, readAt);
    yield reports.splice(0);
  }
  reader.end(readAt);
  yield reports;
}

async function* readFile(file: string, context: ImportContext, notes: string[]) {
  const others: string[] = [];
  let hasLog = false;
  for await (const part of openParts(file)) {
    if (await isLog(part)) {
      hasLog = true;
      yield* readLog(part, context);
    } else {
      others.push(part.name);
    }
  }
  if (hasLog && !others.some(name => TABLE_NAME.test(name))) {
    notes.push(...others.map(name => `${name}: passed over, as it holds no AIS.`));
    return;
  }
  const spelling = spellingFrom(context.options);
  for await (const table of readTables(file, AIS_LAYOUT, { spelling, notes })) {
    for await (const rows of table.read(rowReader(table, context.now()), context.refusals)) {
      const reports: Report[] = [];
      for (const ofRow of rows) reports.push(...ofRow);
      yield reports;
    }
  }
}

async function* readFiles(files: string[], context: ImportContext, notes: string[]) {
  for (const file of files) {
    let count = 0;
    for await (const reports of readFile(file, context, notes)) {
      count += reports.length;
      context.progress(
        `${basename(file)}: read ${formatNumber(count)} position and vessel reports`,
      );
      yield reports;
    }
    if (count > 0) continue;
    const advice = context.refusals.causes.has(NO_TIME)
      ? 'A log without times cannot be placed in history; it can only be played as a live feed.'
      : 'It needs NMEA sentences with times, or rows with an MMSI, a time and a position.';
    throw new OperatorError(
      `${basename(file)} holds no usable report. ${advice} Nothing was changed.`,
    );
  }
}

export const aisImporter: Importer = {
  options: SPELLING_OPTIONS,
  async run(files, context) {
    const notes: string[] = [];
    const totals = await storeHistory(context, readFiles(files, context, notes));
    const { HISTORY_DAYS } = context.settings;
    if (HISTORY_DAYS)
      notes.push(`HISTORY_DAYS keeps only the last ${countOf(HISTORY_DAYS, 'day')}.`);
    return [
      `Read ${countOf(totals.positions, 'position')} of ${countOf(totals.vessels, 'vessel')}; ` +
        `history keeps ${formatNumber(totals.kept)} after thinning.`,
      ...Array.from(
        totals.dropped,
        ([cause, count]) => `Left out ${formatNumber(count)}: ${REFUSALS[cause]}`,
      ),
      ...notes,
    ];
  },
};
