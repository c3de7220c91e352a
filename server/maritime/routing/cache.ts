import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Log } from '../../core/log';
import { buildGraph, graphInputs } from './build/buildGraph';
import type { SeaGraph } from './graph';

const PREFIX = 'sea-graph-';

/** The file holds each array's size in bytes, then the arrays: widest first, so all are aligned. */
const LAYOUT = {
  cells: Int32Array,
  places: Float32Array,
  firstEdge: Uint32Array,
  edgeEnds: Uint32Array,
  edgeCosts: Float32Array,
  edgePassages: Int32Array,
  landmarks: Uint16Array,
  scales: Uint8Array,
  tiles: Uint8Array,
} satisfies Record<keyof SeaGraph, unknown>;
const PARTS = Object.keys(LAYOUT) as (keyof SeaGraph)[];
const HEADER_BYTES = PARTS.length * Uint32Array.BYTES_PER_ELEMENT;

function encode(graph: SeaGraph): Uint8Array[] {
  const arrays = PARTS.map(part => graph[part]);
  return [Uint32Array.from(arrays, array => array.byteLength), ...arrays].map(
    array => new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
  );
}

/** The arrays are views of the file's bytes. Null if the file is cut short. */
function decode({ buffer, byteOffset, length }: Buffer<ArrayBuffer>): SeaGraph | null {
  if (length < HEADER_BYTES) return null;
  const sizes = new Uint32Array(buffer, byteOffset, PARTS.length);
  if (sizes.reduce((sum, size) => sum + size, HEADER_BYTES) !== length) return null;
  let offset = byteOffset + HEADER_BYTES;
  const entries = PARTS.map((part, at) => {
    const array = new LAYOUT[part](buffer, offset, sizes[at] / LAYOUT[part].BYTES_PER_ELEMENT);
    offset += sizes[at];
    return [part, array];
  });
  return Object.fromEntries(entries);
}

/** Renamed into place, so that another process never reads half a file. */
async function store(folder: string, name: string, graph: SeaGraph) {
  await mkdir(folder, { recursive: true });
  const draft = join(folder, `${randomUUID()}.part`);
  await writeFile(draft, encode(graph));
  await rename(draft, join(folder, name));
  const outdated = (await readdir(folder)).filter(file => file.startsWith(PREFIX) && file !== name);
  await Promise.all(outdated.map(file => rm(join(folder, file), { force: true })));
}

export async function loadGraph(folder: string, log: Pick<Log, 'info'>): Promise<SeaGraph> {
  const hash = createHash('sha256').update(JSON.stringify(graphInputs())).digest('hex');
  const name = `${PREFIX}${hash.slice(0, 16)}.bin`;
  const cached = existsSync(join(folder, name)) && decode(await readFile(join(folder, name)));
  if (cached) return cached;
  const graph = await buildGraph(step => log.info(`Building the sea graph: ${step}`));
  await store(folder, name, graph);
  return graph;
}
