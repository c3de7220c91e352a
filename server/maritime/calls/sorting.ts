import { SHIP_SORTS, type ShipSort } from '../../../domain/ports/traffic';
import { sortIndexes } from '../../core/sorting';
import type { LiveVessel } from '../tracking/liveVessel';

type Value = string | number | null;
type Order = 'asc' | 'desc';

export const isShipSort = (key: string | undefined): key is ShipSort =>
  SHIP_SORTS.some(sort => sort === key);

/** Returns the first `limit` indexes of `vessels`, ordered by the parallel array `values`, nulls last. */
export function sortVesselIndexes(
  vessels: LiveVessel[],
  values: Value[],
  order: Order = 'asc',
  limit = Infinity,
): number[] {
  const direction = order === 'asc' ? 1 : -1;
  function compareIndexes(a: number, b: number): number {
    const valueA = values[a];
    const valueB = values[b];
    if (valueA === valueB) return vessels[a].key - vessels[b].key;
    if (valueA === null || valueB === null) return valueA === null ? 1 : -1;
    return valueA < valueB ? -direction : direction;
  }

  return sortIndexes(vessels.length, limit, compareIndexes);
}

/** Sorts rows by a particular of their ship or a value of their own. Unknown values come last. */
export function sortShips<Row extends { vessel: LiveVessel }, Key extends string>(
  rows: Row[],
  values: Record<Key, (row: Row) => Value>,
  key: NoInfer<Key> | ShipSort,
  order?: Order,
): Row[] {
  const getValue = isShipSort(key) ? (row: Row) => row.vessel.particulars[key] : values[key];
  const vessels = rows.map(row => row.vessel);
  return sortVesselIndexes(vessels, rows.map(getValue), order).map(index => rows[index]);
}
