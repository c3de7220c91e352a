/** Lists of item numbers packed in one array: bucket `b` is `items[starts[b]..starts[b + 1])`. */
export interface Buckets {
  starts: Uint32Array;
  items: Uint32Array;
}

/** `place` is asked twice about each item, and must name the same buckets both times. */
export function packBuckets(
  bucketCount: number,
  itemCount: number,
  place: (item: number, into: (bucket: number) => void) => void,
): Buckets {
  const starts = new Uint32Array(bucketCount + 1);
  const count = (bucket: number) => void starts[bucket]++;
  for (let item = 0; item < itemCount; item++) place(item, count);
  for (let bucket = 1; bucket <= bucketCount; bucket++) starts[bucket] += starts[bucket - 1];

  const items = new Uint32Array(starts[bucketCount]);
  let item = itemCount;
  const fill = (bucket: number) => void (items[--starts[bucket]] = item);
  while (item-- > 0) place(item, fill);
  return { starts, items };
}
