import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const SLICE_MS = 8;
/** Reading the clock costs about as much as visiting one cheap item. */
const ITEMS_PER_CLOCK_READ = 8;

/** Visits items from `start` for about `SLICE_MS`, and returns the index of the first unvisited one. */
function visitSlice<Item>(items: readonly Item[], start: number, visit: (item: Item) => void) {
  const deadline = performance.now() + SLICE_MS;
  let index = start;
  while (index < items.length) {
    visit(items[index++]);
    if (index % ITEMS_PER_CLOCK_READ === 0 && performance.now() >= deadline) break;
  }
  return index;
}

/** Like `forEach`, but yields to the event loop between time slices. */
export async function forEachInSlices<Item>(items: readonly Item[], visit: (item: Item) => void) {
  let index = visitSlice(items, 0, visit);
  while (index < items.length) {
    await yieldToEventLoop();
    index = visitSlice(items, index, visit);
  }
}

export async function mapInSlices<From, To>(items: readonly From[], map: (item: From) => To) {
  const results: To[] = [];
  await forEachInSlices(items, item => results.push(map(item)));
  return results;
}

/** Like `mapInSlices`, but generates the results of each time slice as a batch. */
export async function* streamInSlices<From, To>(items: readonly From[], map: (item: From) => To) {
  for (let index = 0; index < items.length; await yieldToEventLoop()) {
    const batch: To[] = [];
    index = visitSlice(items, index, item => batch.push(map(item)));
    yield batch;
  }
}
