import type { Request } from 'express';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../../core/errors';
import { type ImportContext, type Importer, Refusals } from '../../core/imports';
import type { Core } from '../../core/services';
import { checkFileSize } from './limits';

export interface Incoming {
  name: string;
  bytes: AsyncIterable<Uint8Array>;
}

const option = z.string().trim().min(1).max(200).optional();
const uploadQuerySchema = z.object({
  name: option.describe("The file's name"),
  source: option.describe('Who published the data'),
  edition: option,
  date: option.describe('The date of the data, when the file does not hold it'),
  title: option.describe('A name for areas that have none'),
  dates: option.describe('day-first or month-first'),
  decimal: option.describe('point or comma'),
});

const outcomeSchema = z.object({
  summary: z.array(z.string()),
  refused: z.array(z.object({ cause: z.string(), count: z.number(), places: z.array(z.string()) })),
});
type Outcome = z.infer<typeof outcomeSchema>;

/** Describes a route whose body is a file for `importUpload`. */
export const UPLOAD = {
  access: 'operator',
  takes: 'application/octet-stream',
  query: uploadQuerySchema,
  answer: outcomeSchema,
} as const;

async function* withinLimit({ name, bytes }: Incoming) {
  let size = 0;
  for await (const chunk of bytes) {
    checkFileSize(name, (size += chunk.length));
    yield chunk;
  }
}

async function save(incoming: Incoming, folder: string): Promise<string> {
  const name = incoming.name.replace(/^\.|[^\w .-]/g, '_').slice(-100);
  const path = join(await mkdtemp(join(folder, 'file-')), name);
  await writeFile(path, withinLimit(incoming));
  return path;
}

/** Runs an importer, as its command would, on files that arrive over the network. */
export async function importStreams(
  core: Core,
  importer: Importer,
  incoming: Incoming[],
  options: ImportContext['options'],
): Promise<Outcome> {
  const folder = await mkdtemp(join(tmpdir(), 'roadstead-import-'));
  const refusals = new Refusals();
  const refused = () => [...refusals.causes].map(([cause, entry]) => ({ cause, ...entry }));
  try {
    const files: string[] = [];
    for (const file of incoming) files.push(await save(file, folder));
    const summary = await importer.run(files, { ...core, options, refusals, progress() {} });
    return { summary, refused: refused() };
  } catch (error) {
    const [first] = refused();
    if (!first || !(error instanceof OperatorError)) throw error;
    throw new OperatorError(`${error.message} First refused: ${first.cause} (${first.places[0]}).`);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function importUpload(
  core: Core,
  importer: Importer,
  { request, query }: { request: Request; query: z.infer<typeof uploadQuerySchema> },
): Promise<Outcome> {
  const { name = 'Operator upload', ...options } = query;
  checkFileSize(name, Number(request.get('content-length')));
  return importStreams(core, importer, [{ name, bytes: request }], options);
}
