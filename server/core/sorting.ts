import quickselect from 'quickselect';

export type SortValue = string | number | null;

interface Ordering {
  order?: 'asc' | 'desc';
  limit: number;
  /** The ascending order of two values that are neither identical nor null. */
  compareValues(a: string | number, b: string | number): number;
  /** The order of two indexes with equal values, in either direction. */
  compareTies(indexA: number, indexB: number): number;
}

/** Returns the indexes of the first `limit` values, nulls last, without sorting the rest. */
export function sortIndexes(values: SortValue[], ordering: Ordering): number[] {
  const { order, limit, compareValues, compareTies } = ordering;
  const direction = order === 'desc' ? -1 : 1;
  function compareIndexes(indexA: number, indexB: number): number {
    const a = values[indexA];
    const b = values[indexB];
    if (a === b) return compareTies(indexA, indexB);
    if (a === null || b === null) return a === null ? 1 : -1;
    return direction * compareValues(a, b) || compareTies(indexA, indexB);
  }

  const indexes = values.map((_, index) => index);
  if (limit < indexes.length) quickselect(indexes, limit, 0, indexes.length - 1, compareIndexes);
  return indexes.slice(0, limit).sort(compareIndexes);
}
