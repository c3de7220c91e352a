import type { Hidden, VesselFilter } from '../../../domain/vessels/filters';
import type { Criterion } from './criteria';

/** The ids of the vessels that pass a filter's team fields, or undefined when it names none. */
export type TeamFilter = (
  teamId: string | undefined,
  filter: VesselFilter,
) => Promise<string[] | undefined>;

const FAILS = -1;

/** FAILS, or a bit for each criterion whose value the vessel lacks. */
function judge(criteria: Criterion[], slot: number): number {
  let lacking = 0;
  for (let at = 0; at < criteria.length; at++) {
    const passes = criteria[at].test(slot);
    if (passes === false) return FAILS;
    if (passes === null) lacking |= 1 << at;
  }
  return lacking;
}

export function applyCriteria(criteria: Criterion[], among: number[]) {
  if (criteria.length === 0) return { slots: among, hidden: { count: 0, unknown: [] } };
  const slots: number[] = [];
  let count = 0;
  let lacked = 0;
  for (const slot of among) {
    const verdict = judge(criteria, slot);
    if (verdict === 0) slots.push(slot);
    else if (verdict !== FAILS) {
      count++;
      lacked |= verdict;
    }
  }
  const unknown = criteria.filter((_, at) => lacked & (1 << at)).map(({ label }) => label);
  return { slots, hidden: { count, unknown } satisfies Hidden };
}
