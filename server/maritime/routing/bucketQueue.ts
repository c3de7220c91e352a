const BUCKET_WIDTH = 8;
const BUCKET_COUNT = 8192;
export const EMPTY_QUEUE = -1;

/**
 * A priority queue of graph nodes that orders costs only to within `BUCKET_WIDTH`. A search stays
 * exact if it pushes a node again whenever that node's cost improves.
 */
export class BucketQueue {
  private readonly buckets: number[][] = Array.from({ length: BUCKET_COUNT }, () => []);
  private bucketIndex = BUCKET_COUNT;
  private readIndex = 0;

  /** Once `pop` has been called, `cost` must not be below that of the last popped node. */
  push(node: number, cost: number): void {
    const index = Math.floor(Math.min(cost / BUCKET_WIDTH, BUCKET_COUNT - 1));
    this.buckets[index].push(node);
    this.bucketIndex = Math.min(this.bucketIndex, index);
  }

  pop(): number {
    for (; this.bucketIndex < BUCKET_COUNT; this.bucketIndex++) {
      const bucket = this.buckets[this.bucketIndex];
      if (this.readIndex < bucket.length) return bucket[this.readIndex++];
      bucket.length = 0;
      this.readIndex = 0;
    }
    return EMPTY_QUEUE;
  }
}
