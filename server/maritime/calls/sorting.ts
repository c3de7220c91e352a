import { SHIP_SORTS, type ShipSort } from '../../../domain/ports/traffic';
import type { LiveVessel } from '../tracking/liveVessel';

type Value = string | number | null;

const isShipSort = (key: string): key is ShipSort => SHIP_SORTS.some(sort => sort === key);

/** Sorts rows by a particular of their ship or a value of their own. Unknown values come last. */
export function sortShips<Row extends { vessel: LiveVessel }, Key extends string>(
  rows: Row[],
  values: Record<Key, (row: Row) => Value>,
  key: NoInfer<Key> | ShipSort,
  order: 'asc' | 'desc' = 'asc',
): Row[] {
  const valueOf = isShipSort(key) ? (row: Row) => row.vessel.particulars[key] : values[key];
  const direction = order === 'asc' ? 1 : -1;
  return rows
    .map(row => ({ row, value: valueOf(row) }))
    .sort((a, b) => {
      if (a.value === b.value) return a.row.vessel.key - b.row.vessel.key;
      if (a.value === null || b.value === null) return a.value === null ? 1 : -1;
      return a.value < b.value ? -direction : direction;
    })
    .map(({ row }) => row);
}
