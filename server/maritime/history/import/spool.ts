import { type FileHandle, mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Report, StaticReport } from '../../ais/reports';
import type { Fix } from '../../tracking/liveVessel';
import { readRecords, RecordWriter } from '../records';

/** A prime, since most MMSIs end in zeros. */
const PILES = 1021;
const REPORTS_IN_MEMORY = 400_000;
const REPORTS_PER_GROUP = 100_000;

/** All that was heard from one MMSI, in no order. */
export interface Heard {
  mmsi: number;
  fixes: Fix[];
  statics: { at: number; says: StaticReport }[];
}

/** Tables repeat a ship's particulars on every row, so they are kept once and referred to. */
interface Sheaf<Positions> {
  positions: Positions;
  descriptions: StaticReport[];
  /** Pairs of a time and an index into `descriptions`. */
  mentions: number[];
}

const saysTheSame = (a: StaticReport, b: StaticReport) =>
  a.imo === b.imo &&
  a.name === b.name &&
  a.callSign === b.callSign &&
  a.shipType === b.shipType &&
  a.loaM === b.loaM &&
  a.beamM === b.beamM &&
  a.voyage?.draughtM === b.voyage?.draughtM &&
  a.voyage?.reportedDest === b.voyage?.reportedDest &&
  a.voyage?.reportedEta === b.voyage?.reportedEta;

/** Sorts any number of reports by sender, through a temporary file. */
export class Spool {
  count = 0;
  private inMemory = 0;
  private fileSize = 0;
  private readonly sheaves = new Map<number, Sheaf<RecordWriter>>();
  private readonly lastDescription = new Map<number, number>();
  private readonly piles = Array.from({ length: PILES }, (): [from: number, size: number][] => []);

  constructor(private readonly file: FileHandle) {}

  async add(reports: readonly Report[]): Promise<void> {
    for (const report of reports) {
      const sheaf = this.sheafOf(report.mmsi % PILES);
      if (report.kind === 'position') sheaf.positions.add(report.mmsi, report, null);
      else sheaf.mentions.push(report.at, this.describe(sheaf, report));
    }
    this.count += reports.length;
    this.inMemory += reports.length;
    if (this.inMemory >= REPORTS_IN_MEMORY) await this.flush();
  }

  /** Every sender once, in groups that fit in memory. */
  async *groups(): AsyncGenerator<{ senders: Heard[]; shareDone: number }> {
    await this.flush();
    let senders = new Map<number, Heard>();
    let size = 0;
    for (const [index, pile] of this.piles.entries()) {
      for (const sheaf of await Promise.all(pile.map(place => this.read(...place)))) {
        size += gather(sheaf, senders);
      }
      if (size < REPORTS_PER_GROUP && index < PILES - 1) continue;
      yield { senders: [...senders.values()], shareDone: (index + 1) / PILES };
      senders = new Map();
      size = 0;
    }
  }

  private sheafOf(pile: number): Sheaf<RecordWriter> {
    let sheaf = this.sheaves.get(pile);
    if (sheaf) return sheaf;
    sheaf = { positions: new RecordWriter(), descriptions: [], mentions: [] };
    this.sheaves.set(pile, sheaf);
    return sheaf;
  }

  private describe({ descriptions }: Sheaf<RecordWriter>, report: StaticReport): number {
    const last = this.lastDescription.get(report.mmsi);
    if (last !== undefined && saysTheSame(descriptions[last], report)) return last;
    this.lastDescription.set(report.mmsi, descriptions.length);
    return descriptions.push(report) - 1;
  }

  private async flush(): Promise<void> {
    const written = Array.from(this.sheaves, ([pile, sheaf]) => {
      const bytes = serialize({ ...sheaf, positions: sheaf.positions.bytes() });
      this.piles[pile].push([this.fileSize, bytes.length]);
      this.fileSize += bytes.length;
      return bytes;
    });
    this.sheaves.clear();
    this.lastDescription.clear();
    this.inMemory = 0;
    await this.file.appendFile(Buffer.concat(written));
  }

  private async read(from: number, size: number): Promise<Sheaf<Buffer>> {
    return deserialize((await this.file.read(Buffer.alloc(size), 0, size, from)).buffer);
  }
}

/** Answers how many reports the sheaf held. */
function gather({ positions, descriptions, mentions }: Sheaf<Buffer>, senders: Map<number, Heard>) {
  let size = mentions.length / 2;
  function heardFrom(mmsi: number): Heard {
    let heard = senders.get(mmsi);
    if (!heard) senders.set(mmsi, (heard = { mmsi, fixes: [], statics: [] }));
    return heard;
  }
  readRecords(positions, (mmsi, fix) => {
    heardFrom(mmsi).fixes.push(fix);
    size++;
  });
  for (let index = 0; index < mentions.length; index += 2) {
    const says = descriptions[mentions[index + 1]];
    heardFrom(says.mmsi).statics.push({ at: mentions[index], says });
  }
  return size;
}

export async function withSpool<Result>(work: (spool: Spool) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'roadstead-import-'));
  const file = await open(join(folder, 'reports'), 'a+');
  try {
    return await work(new Spool(file));
  } finally {
    await file.close();
    await rm(folder, { recursive: true });
  }
}
