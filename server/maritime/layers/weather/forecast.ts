import { METRES_PER_NM } from '../../../../domain/geo';
import type { Field } from './grid';

export const KNOTS_PER_METRE_A_SECOND = 3600 / METRES_PER_NM;

/** The wind towards the east and the north, and the wave height. */
export const QUANTITIES = ['east', 'north', 'waves'] as const;
export type Quantity = (typeof QUANTITIES)[number];

/** One quantity at one time, as a file holds it. */
export interface Forecast {
  quantity: Quantity;
  field: Field;
  issuedAt?: number;
  validAt?: number;
}

/** The item whose time is nearest to `now`. One with no time counts as current. */
export function nearestTo<Item>(
  now: number,
  items: Item[],
  timeOf: (item: Item) => number | null | undefined,
): Item | undefined {
  const gap = (item: Item) => Math.abs((timeOf(item) ?? now) - now);
  return items.reduce((best, item) => (gap(item) < gap(best) ? item : best), items[0]);
}
