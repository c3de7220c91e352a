import { bearingDeg, distanceNm, type LatLon, wrapDegrees } from '../../../domain/geo';
import type { ShipSize } from '../../../domain/routes/limits';
import type { PassageId } from '../../../domain/routes/passages';
import type { DistanceField, SeaRouter } from '../routing/router';
import type { Fix } from '../tracking/liveVessel';

/** Below this she is drifting or manoeuvring, and her course and speed say nothing of her voyage. */
const UNDER_WAY_KN = 3;
const FIRST_HOURS_NM = 60;
/** The passages that a master may choose to go round. */
const AVOIDABLE: readonly PassageId[] = ['suez', 'panama', 'kiel', 'malacca', 'torres'];
const MOST_DETOURS = 3;
const LONGEST_DETOUR = 2.5;
const ON_COURSE_DEG = 20;
/** A detour is believed when she steers within this of it, and clearly nearer than to the shortest. */
const DETOUR_WITHIN_DEG = 30;
const CLEARLY_NEARER_DEG = 15;

export interface Way {
  distanceNm: number;
  /** Made good over the first hours. */
  courseDeg: number;
  via: PassageId[];
}

export type WayFinder = (
  from: LatLon,
  to: LatLon,
  ship: ShipSize,
  avoid: PassageId[],
) => Way | null;

export const isUnderWay = (fix: Fix): fix is Fix & { sogKn: number } =>
  fix.sogKn !== null && fix.sogKn >= UNDER_WAY_KN;

/** How far she steers from a course, 0..180; null when she has no course. */
export const offCourseDeg = (fix: Fix, courseDeg: number): number | null =>
  isUnderWay(fix) && fix.cogDeg !== null ? Math.abs(wrapDegrees(fix.cogDeg - courseDeg)) : null;

/** Exact, and the cheaper for one ship. */
export const byRoute =
  (router: SeaRouter): WayFinder =>
  (from, to, ship, avoid) => {
    const route = router.route(from, to, { ship, avoid });
    if (!route) return null;
    const ahead = route.points.find(point => distanceNm(from, point) > FIRST_HOURS_NM) ?? to;
    return { distanceNm: route.distanceNm, courseDeg: bearingDeg(from, ahead), via: route.via };
  };

/** Runs `work` with a finder that is cheaper than `byRoute` for many ships bound for `destination`. */
export function withFieldWayFinder<Result>(
  router: SeaRouter,
  destination: LatLon,
  work: (finder: WayFinder) => Result,
): Result {
  const fieldsByAvoided = new Map<string, DistanceField>();
  const result = work((from, _to, ship, avoid) => {
    const key = avoid.join();
    const field = fieldsByAvoided.get(key) ?? router.fieldTo(destination, avoid);
    fieldsByAvoided.set(key, field);
    return field.wayFrom(from, ship);
  });
  fieldsByAvoided.forEach(field => field.release());
  return result;
}

/** The shortest way, unless her course shows that she is going round a canal or strait. */
export function likeliestWay(find: WayFinder, fix: Fix, to: LatLon, ship: ShipSize): Way | null {
  // A mistyped draught must not shut her out of a sea that has only one entrance.
  const shortest = find(fix, to, ship, []) ?? find(fix, to, {}, []);
  const off = (way: Way) => offCourseDeg(fix, way.courseDeg) ?? 0;
  if (!shortest || off(shortest) <= ON_COURSE_DEG) return shortest;

  const closings = (way: Way, closed: PassageId[]) =>
    AVOIDABLE.filter(passage => way.via.includes(passage)).map(passage => [...closed, passage]);
  const believable = Math.min(DETOUR_WITHIN_DEG, off(shortest) - CLEARLY_NEARER_DEG);
  const trials = closings(shortest, []);
  for (let tried = 0; tried < Math.min(trials.length, MOST_DETOURS); tried++) {
    const detour = find(fix, to, ship, trials[tried]);
    if (!detour || detour.distanceNm > LONGEST_DETOUR * shortest.distanceNm) continue;
    if (off(detour) <= believable) return detour;
    trials.push(...closings(detour, trials[tried]));
  }
  return shortest;
}
