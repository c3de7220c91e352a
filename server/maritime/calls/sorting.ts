import { SHIP_SORTS, type ShipSort } from '../../../domain/ports/traffic';
import { sortIndexes, type SortValue } from '../../core/sorting';
import type { LiveVessel } from '../tracking/liveVessel';

type Order = 'asc' | 'desc';

export const isShipSort = (key: string | undefined): key is ShipSort =>
  SHIP_SORTS.some(sort => sort === key);

/** Returns the first `limit` indexes of `vessels`, ordered by the parallel array `values`, nulls last. */
export function sortVesselIndexes(
  vessels: LiveVessel[],
  values: SortValue[],
  order: Order = 'asc',
  limit = Infinity,
): number[] {
  return sortIndexes(values, {
    order,
    limit,
    compareValues: (a, b) => (a < b ? -1 : 1),
    compareTies: (indexA, indexB) => vessels[indexA].key - vessels[indexB].key,
  });
}

/** Sorts rows by a particular of their ship or a value of their own. Unknown values come last. */
export function sortShips<Row extends { vessel: LiveVessel }, Key extends string>(
  rows: Row[],
  values: Record<Key, (row: Row) => SortValue>,
  key: NoInfer<Key> | ShipSort,
  order?: Order,
): Row[] {
  const getValue = isShipSort(key) ? (row: Row) => row.vessel.particulars[key] : values[key];
  const vessels = rows.map(row => row.vessel);
  return sortVesselIndexes(vessels, rows.map(getValue), order).map(index => rows[index]);
}
