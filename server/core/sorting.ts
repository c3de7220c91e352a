import quickselect from 'quickselect';

/** Returns the first `limit` of the indexes below `count`, in order, without sorting the rest. */
export function sortIndexes(
  count: number,
  limit: number,
  compare: (indexA: number, indexB: number) => number,
): number[] {
  const indexes = new Array<number>(count);
  for (let index = 0; index < count; index++) indexes[index] = index;
  if (limit < count) quickselect(indexes, limit, 0, count - 1, compare);
  return indexes.slice(0, limit).sort(compare);
}
