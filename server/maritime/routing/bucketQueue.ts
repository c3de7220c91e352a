import { ensureCapacity } from '../../core/typedArrays';

const BUCKET_WIDTH = 4;
const BUCKET_COUNT = 16_384;
const NO_ENTRY = -1;
export const EMPTY_QUEUE = -1;

/**
 * A priority queue of graph nodes that orders costs only to within `BUCKET_WIDTH`. A search stays
 * exact if it pushes a node again whenever that node's cost improves.
 */
export class BucketQueue {
  /** Each bucket is a linked list. An entry is a node, followed by the offset of the next entry. */
  private readonly firstEntries = new Int32Array(BUCKET_COUNT).fill(NO_ENTRY);
  private entries = new Int32Array(0);
  private length = 0;
  private bucketIndex = BUCKET_COUNT;

  push(node: number, cost: number): void {
    const index = Math.min(cost / BUCKET_WIDTH, BUCKET_COUNT - 1) | 0;
    const offset = this.length;
    this.length += 2;
    if (this.length > this.entries.length) this.entries = ensureCapacity(this.entries, this.length);
    this.entries[offset] = node;
    this.entries[offset + 1] = this.firstEntries[index];
    this.firstEntries[index] = offset;
    if (index < this.bucketIndex) this.bucketIndex = index;
  }

  pop(): number {
    const { firstEntries, entries } = this;
    for (; this.bucketIndex < BUCKET_COUNT; this.bucketIndex++) {
      const offset = firstEntries[this.bucketIndex];
      if (offset === NO_ENTRY) continue;
      firstEntries[this.bucketIndex] = entries[offset + 1];
      return entries[offset];
    }
    this.length = 0;
    return EMPTY_QUEUE;
  }
}
