import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android cannot read back a value above about 2 MB, and a character takes up to three bytes.
const PART_CHARS = 300_000;
const TOTAL_CHARS = 20_000_000;
const MAX_ENTRIES = 3000;
const INDEX_KEY = 'index';

/** Oldest first. */
type Index = [key: string, parts: number, chars: number][];

const store = createAsyncStorage('roadstead-cache');
let lastTurn: Promise<unknown> = Promise.resolve();

/** One thing at a time; and a cache that fails is only a cache that misses. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  const turn = lastTurn.then(work).catch(() => undefined);
  lastTurn = turn;
  return turn;
}

const readIndex = async (): Promise<Index> => JSON.parse((await store.getItem(INDEX_KEY)) ?? '[]');

const partKeys = ([key, parts]: Index[number]) =>
  Array.from({ length: parts }, (_, part) => `${part} ${key}`);

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length; start += parts[parts.length - 1].length) {
    const splitsAPair = (text.codePointAt(start + PART_CHARS - 1) ?? 0) > 0xffff;
    parts.push(text.slice(start, start + PART_CHARS + Number(splitsAPair)));
  }
  return parts;
}

/** Takes entries off the index until it is within its limits, and answers them. */
function evictOldest(index: Index): Index {
  let total = index.reduce((sum, [, , chars]) => sum + chars, 0);
  let count = 0;
  while (total > TOTAL_CHARS || index.length - count > MAX_ENTRIES) total -= index[count++][2];
  return index.splice(0, count);
}

export const readCached = <Value>(key: string) =>
  inTurn(async (): Promise<Value | undefined> => {
    const entry = (await readIndex()).find(([known]) => known === key);
    if (!entry) return undefined;
    const keys = partKeys(entry);
    const parts = await store.getMany(keys);
    return JSON.parse(keys.map(partKey => parts[partKey]).join(''));
  });

export const writeManyCached = (values: Record<string, unknown>) =>
  inTurn(async () => {
    const before = await readIndex();
    const dropped = before.filter(([key]) => key in values);
    const kept = before.filter(([key]) => !(key in values));
    const written: Record<string, string> = {};
    for (const [key, value] of Object.entries(values)) {
      const text = JSON.stringify(value);
      if (text.length > TOTAL_CHARS / 2) continue;
      const parts = split(text);
      const entry: Index[number] = [key, parts.length, text.length];
      partKeys(entry).forEach((partKey, part) => (written[partKey] = parts[part]));
      kept.push(entry);
    }
    const evicted = evictOldest(kept).flatMap(partKeys);
    const replaced = dropped.flatMap(partKeys).filter(partKey => !(partKey in written));
    await store.setMany({ ...written, [INDEX_KEY]: JSON.stringify(kept) });
    await store.removeMany([...replaced, ...evicted]);
  });

export const writeCached = (key: string, value: unknown) => writeManyCached({ [key]: value });

export const cachedKeys = () => inTurn(async () => (await readIndex()).map(([key]) => key));

export const clearCache = () => inTurn(() => store.clear());
