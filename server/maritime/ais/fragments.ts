import { MINUTE } from '../../../domain/time';
import type { Refuse } from './reports';

const MAX_UNFINISHED = 256;
const MAX_WAIT_MS = MINUTE;

export interface Fragment {
  /** Talker, number of parts, sequence id and channel, in one number. */
  key: number;
  number: number;
  count: number;
  /** The tag block's group and the receiving station, where the feed names them. */
  group: number | null;
  station: number | null;
  at: number | null;
  receivedAt: number;
  payload: string;
}

const mayMatch = (a: number | null, b: number | null) => a === b || a === null || b === null;

const sameMessage = (a: Fragment, b: Fragment) =>
  a.key === b.key && mayMatch(a.group, b.group) && mayMatch(a.station, b.station);

const isOverdue = (begun: Fragment, next: Fragment) =>
  next.receivedAt - begun.receivedAt > MAX_WAIT_MS ||
  Math.abs((next.at ?? NaN) - (begun.at ?? NaN)) > MAX_WAIT_MS;

/** Joins the parts of long messages, which a merged feed interleaves. */
export class FragmentJoiner {
  private readonly unfinished: Fragment[] = [];

  constructor(private readonly refuse: Refuse) {}

  /** The whole message, once its last part is in. */
  add(fragment: Fragment): Fragment | undefined {
    const { unfinished } = this;
    const index = unfinished.findLastIndex(begun => sameMessage(begun, fragment));
    if (fragment.number === 1) {
      if (index >= 0 || unfinished.length === MAX_UNFINISHED) this.abandon(Math.max(index, 0));
      unfinished.push(fragment);
      return undefined;
    }
    const begun = index < 0 ? undefined : unfinished[index];
    if (begun?.number !== fragment.number - 1 || isOverdue(begun, fragment)) {
      this.refuse('orphan_fragment');
      return undefined;
    }
    begun.number++;
    begun.payload += fragment.payload;
    begun.at ??= fragment.at;
    return begun.number === begun.count ? unfinished.splice(index, 1)[0] : undefined;
  }

  abandonAll(): void {
    while (this.unfinished.length > 0) this.abandon(0);
  }

  private abandon(index: number): void {
    this.unfinished.splice(index, 1);
    this.refuse('orphan_fragment');
  }
}
