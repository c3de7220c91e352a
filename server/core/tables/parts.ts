import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { OperatorError, Refusal, tooLarge } from '../errors';

export interface Upload {
  name: string;
  data: Buffer;
  /** The most that it may unpack to. */
  maxBytes?: number;
}

/** The path of a file, or an upload. */
export type Source = string | Upload;

/** A file, unpacked: the source itself, or one entry of a zip. */
export interface Part {
  name: string;
  isWorkbook: boolean;
  /** From the start, each time it is called. */
  read(): AsyncIterable<Buffer>;
}

const CHUNK_BYTES = 256 * 1024;
const SIGNATURES = { gzip: '1f8b', zip: '504b0304', oldExcel: 'd0cf11e0' };
const NOT_CONTENT = /(^|\/)(__MACOSX\/|\.)|\/$/;

export const nameOf = (source: Source): string =>
  typeof source === 'string' ? basename(source) : source.name;

function* slices(data: Buffer) {
  for (let at = 0; at < data.length; at += CHUNK_BYTES) yield data.subarray(at, at + CHUNK_BYTES);
}

const bytesOf = (source: Source): Readable =>
  typeof source === 'string'
    ? createReadStream(source, { highWaterMark: CHUNK_BYTES })
    : Readable.from(slices(source.data));

const gunzip = (packed: Readable): Readable =>
  pipeline(packed, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});

function checkSize(source: Source, bytes: number) {
  if (typeof source === 'string' || !source.maxBytes || bytes <= source.maxBytes) return;
  throw tooLarge(`${source.name} unpacks to more than ${source.maxBytes / 2 ** 20} MB`);
}

export const unreadable = (name: string, error: unknown): Refusal =>
  error instanceof Refusal
    ? error
    : new OperatorError(`${name} is damaged or cannot be read (${(error as Error).message}).`);

function part(source: Source, name: string, open: () => Readable | Promise<Readable>): Part {
  async function* read() {
    let bytes = 0;
    try {
      for await (const chunk of await open()) {
        checkSize(source, (bytes += chunk.length));
        yield chunk;
      }
    } catch (error) {
      throw unreadable(name, error);
    }
  }
  return { name, isWorkbook: false, read };
}

async function partsOfZip(source: Source, zip: yauzl.ZipFile): Promise<Part[]> {
  const name = nameOf(source);
  const entries: yauzl.Entry[] = [];
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    checkSize(source, (bytes += entry.uncompressedSize));
    if (!NOT_CONTENT.test(entry.fileName)) entries.push(entry);
  }
  if (entries.some(entry => entry.fileName === 'xl/workbook.xml')) {
    return [{ ...part(source, name, () => bytesOf(source)), isWorkbook: true }];
  }
  return entries.map(entry => ({
    ...part(source, `${name}/${entry.fileName}`, async () => {
      const stream = await zip.openReadStreamPromise(entry);
      return /\.gz$/i.test(entry.fileName) ? gunzip(stream) : stream;
    }),
    isWorkbook: /\.xlsx$/i.test(entry.fileName),
  }));
}

async function* openZip(source: Source): AsyncGenerator<Part> {
  const refuse = (error: unknown) => Promise.reject(unreadable(nameOf(source), error));
  const opening =
    typeof source === 'string'
      ? yauzl.openPromise(source, { autoClose: false })
      : yauzl.fromBufferPromise(source.data);
  const zip = await opening.catch(refuse);
  try {
    yield* await partsOfZip(source, zip).catch(refuse);
  } finally {
    if (typeof source === 'string') zip.close();
  }
}

/** Unpacks gzip and zip, which are told by their first bytes and not by the name. */
export async function* openParts(source: Source): AsyncGenerator<Part> {
  const name = nameOf(source);
  const head =
    typeof source === 'string' ? await buffer(createReadStream(source, { end: 3 })) : source.data;
  const signature = head.toString('hex', 0, 4);
  if (signature === SIGNATURES.oldExcel) {
    throw new OperatorError(`${name} is an old or locked Excel file. Save it as XLSX or CSV.`);
  }
  if (signature === SIGNATURES.zip) return yield* openZip(source);
  const packed = signature.startsWith(SIGNATURES.gzip);
  yield part(source, name, () => (packed ? gunzip(bytesOf(source)) : bytesOf(source)));
}
