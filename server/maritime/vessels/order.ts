import * as z from 'zod';
import type { VesselSearch } from '../../../domain/vessels/search';
import { navStatusLabel, POSITION_STALE } from '../../../domain/vessels/status';
import type { LiveVessel } from '../tracking/liveVessel';
import { isStale } from './describe';
import type { Selection } from './select';
import { textKey, type VesselIndex } from './vesselIndex';

/** Where a vessel stands in an order. It means the same in every process, so it is the cursor. */
export const standingSchema = z.object({
  value: z.number(),
  nameKey: z.number(),
  name: z.string(),
  key: z.number(),
});
type Standing = z.infer<typeof standingSchema>;
type Placed = Standing & { vessel: LiveVessel };

const STATUS_KEYS = Array.from({ length: 16 }, (_, code) => textKey(navStatusLabel(code)));
const STALE_KEY = textKey(POSITION_STALE);

const unknownLast = (value: number) => (Number.isNaN(value) ? Number.MAX_VALUE : value);

const compareNames = (a: Standing, b: Standing) =>
  a.nameKey - b.nameKey || (a.name === b.name ? a.key - b.key : a.name < b.name ? -1 : 1);

function statusKey({ fix }: LiveVessel, now: number): number {
  if (!fix) return NaN;
  return isStale(fix, now) ? STALE_KEY : STATUS_KEYS[fix.navStatus ?? 15];
}

function sortValues(index: VesselIndex, { slots, ranks }: Selection, wanted: Wanted) {
  const { sort, now } = wanted;
  if (sort !== 'status') return sort ? index.columns[sort] : (ranks ?? index.columns.name);
  const values = new Float64Array(index.vessels.length);
  for (const slot of slots) values[slot] = statusKey(index.vessels[slot], now);
  return values;
}

interface Wanted extends Pick<VesselSearch, 'sort' | 'order'> {
  now: number;
  after?: Standing;
  limit?: number;
}

/** The first vessels of a selection in the wanted order, found without sorting the rest. */
export function inOrder(index: VesselIndex, selection: Selection, wanted: Wanted): Placed[] {
  const { after, limit = Infinity } = wanted;
  const values = sortValues(index, selection, wanted);
  const sign = wanted.sort && wanted.order === 'desc' ? -1 : 1;
  const byName = wanted.sort === 'name' ? sign : 1;
  const order = (a: Standing, b: Standing) => a.value - b.value || byName * compareNames(a, b);

  const { slots } = selection;
  const nameKeys = index.columns.name;
  const minValue = after?.value ?? -Infinity;
  let first: Placed[] = [];
  let last: Standing | undefined;
  // Copies of `last`'s fields, which rule out most slots without a memory access.
  let maxValue = Infinity;
  let maxNameKey = Infinity;
  for (let count = 0; count < slots.length; count++) {
    // Values such as the IMO number tend to rise with the slot, so the best end is read first.
    const slot = slots[sign > 0 ? count : slots.length - 1 - count];
    const value = unknownLast(sign * values[slot]);
    if (value > maxValue || value < minValue) continue;
    const nameKey = unknownLast(nameKeys[slot]);
    if (value === maxValue && nameKey > maxNameKey) continue;

    const vessel = index.vessels[slot];
    const placed = { value, nameKey, name: index.names[slot], key: vessel.key, vessel };
    if ((after && order(placed, after) <= 0) || (last && order(placed, last) > 0)) continue;
    if (first.push(placed) >= 2 * limit) {
      first = first.sort(order).slice(0, limit);
      last = first[limit - 1];
      maxValue = last.value;
      maxNameKey = last.nameKey;
    }
  }
  return first.sort(order).slice(0, limit);
}
