import type { LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { Watch } from './watches';

export type Visit = [vessel: LiveVessel, watch: Watch];

export function* visitsTo(watches: Iterable<Watch>, wanted: (watch: Watch) => boolean) {
  for (const watch of watches) {
    if (wanted(watch)) for (const vessel of watch.vessels) yield [vessel, watch] satisfies Visit;
  }
}

/** Makes visits until the time is up, and answers whether any are left. */
export function visitFor(ms: number, visits: Iterator<Visit>, visit: (...visit: Visit) => void) {
  const deadline = performance.now() + ms;
  do {
    const next = visits.next();
    if (next.done) return false;
    visit(...next.value);
  } while (performance.now() < deadline);
  return true;
}

/** Gives a function that goes on with a round for a while, beginning the next if that has ended. */
export function inRounds(
  ms: number,
  begin: () => Iterator<Visit>,
  visit: (...visit: Visit) => void,
) {
  let round: Iterator<Visit> | undefined;
  return () => {
    round ??= begin();
    if (!visitFor(ms, round, visit)) round = undefined;
  };
}
