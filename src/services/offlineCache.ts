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

export const readCached = <Value>(key: string) =>
  inTurn(async (): Promise<Value | undefined> => {
    const entry = (await readIndex()).find(([known]) => known === key);
    if (!entry) return undefined;
    const keys = partKeys(entry);
    const parts = await store.getMany(keys);
    return JSON.parse(keys.map(partKey => parts[partKey]).join(''));
  });

export const writeCached = (key: string, value: unknown) =>
  inTurn(async () => {
    const text = JSON.stringify(value);
    if (text.length > TOTAL_CHARS / 2) return;
    const parts = split(text);
    const entry: Index[number] = [key, parts.length, text.length];
    const before = await readIndex();
    const dropped = before.filter(([known]) => known === key);
    const kept = [...before.filter(([known]) => known !== key), entry];
    let total = kept.reduce((sum, [, , chars]) => sum + chars, 0);
    while (total > TOTAL_CHARS || kept.length > MAX_ENTRIES) {
      total -= kept[0][2];
      dropped.push(...kept.splice(0, 1));
    }
    const written = Object.fromEntries(
      partKeys(entry).map((partKey, part) => [partKey, parts[part]]),
    );
    await store.setMany({ ...written, [INDEX_KEY]: JSON.stringify(kept) });
    await store.removeMany(dropped.flatMap(partKeys).filter(partKey => !(partKey in written)));
  });

export const clearCache = () => inTurn(() => store.clear());
