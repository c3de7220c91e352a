import { distanceNm, METRES_PER_NM } from '../../../domain/geo';
import type { CallArea } from '../../../domain/ports/calls';
import { MINUTE } from '../../../domain/time';
import { STALE_AFTER_MS } from '../../../domain/vessels/vessel';
import type { Place, PortWaters } from '../ports/waters';
import type { Fix } from '../tracking/liveVessel';
import { CallChange } from './change';
import {
  hasNewStatus,
  isAfterGap,
  isAtRest,
  isLeap,
  isSlow,
  isUnderWay,
  type Leg,
  momentOf,
  placeOf,
  spotOf,
} from './leg';
import type { Arrival, Call, CallState, Spot } from './state';

/** A ship may swing this far from her spot, or out of her area, and still lie there. */
const SWING_NM = 500 / METRES_PER_NM;
/** Where no outline says where a berth or anchorage ends, it ends this far from her spot. */
const REACH_NM: Record<CallArea, number> = { berth: 1, anchorage: 2 };
/** After a berth call, the visit ends at this distance from every area of the port. */
const DEPARTURE_DISTANCE_NM = 5;
const SETTLED_AFTER_MS = 45 * MINUTE;

/** The state during a visit. */
type Visit = CallState & { latest: Call; spot: Spot };

const isVisit = (state: CallState | null): state is Visit => !!state?.latest && !!state.spot;

const arrivalOf = (state: CallState | null, { from }: Leg): Arrival =>
  state?.sighting?.at === from.at
    ? state.sighting
    : { at: from.at, notBefore: null, firstSeen: false };

function atSea(state: CallState | null, leg: Leg): CallChange | undefined {
  const { to, waters } = leg;
  const spot = state?.spot;
  const onSpot = spot !== undefined && distanceNm(spot, to) <= SWING_NM;
  if (!isAtRest(leg)) {
    return spot && !onSpot ? new CallChange(state).note({ spot: undefined }) : undefined;
  }
  const place = placeOf(leg);
  if (!place && onSpot && !hasNewStatus(spot, leg)) return undefined;
  const change = new CallChange(state);
  // Her spot was in no area when she stopped. If it is now, the area came to her.
  if (place && spot?.inOpenWater && waters.placeAt(spot, spot.reported)) {
    change.open(place, { ...arrivalOf(state, leg), firstSeen: true }).withoutFacts();
  } else if (place) {
    change.open(place, arrivalOf(state, leg));
  }
  const rest = spotOf(leg);
  const isOutside = !place && !waters.placeAt(rest, rest.reported);
  return change.restAt(isOutside ? { ...rest, inOpenWater: true } : rest, to.at);
}

/** Tells a real shift between berth and anchorage from a first guess that was wrong. */
function isNewCall({ latest, spot }: Visit, leg: Leg, place: Place, moved: boolean): boolean {
  if (place.locode !== latest.locode || place.outlined) return true;
  const settled = leg.from.at - latest.arrival.at >= SETTLED_AFTER_MS;
  const confirmed = spot.reported === latest.area;
  return [moved, settled, confirmed].filter(Boolean).length >= 2;
}

/** She is at rest within her call's reach, at another spot or with another status. */
function resettle(visit: Visit, leg: Leg, moved: boolean): CallChange {
  const { latest, spot, movedOff } = visit;
  const change = new CallChange(visit);
  const place = placeOf(leg);
  const rest = spotOf(leg);
  // Swinging over a boundary, or towards the shore, changes nothing.
  const hasCause = place?.outlined ? moved : (moved && !!movedOff) || hasNewStatus(spot, leg);
  if (!place || !hasCause || place.area === latest.area) {
    return change.restAt({ ...rest, reported: rest.reported ?? spot.reported }, leg.to.at);
  }
  const arrival = arrivalOf(visit, leg);
  if (isNewCall(visit, leg, place, moved)) {
    change.close(latest, movedOff ?? arrival).open(place, arrival);
  } else {
    change.correct(latest, place);
  }
  return change.restAt(rest, leg.to.at);
}

function lying(visit: Visit, leg: Leg): CallChange | undefined {
  const { latest, spot, movedOff } = visit;
  const { to, waters } = leg;
  const offNm = distanceNm(spot, to);
  const moved = offNm > SWING_NM;
  if (!moved && !movedOff && !isUnderWay(to) && !hasNewStatus(spot, leg)) return undefined;

  const harbour = waters.harbour(latest.locode);
  const outlined = harbour?.outlines(latest.area, spot, SWING_NM);
  const margin = isUnderWay(to) ? 0 : SWING_NM;
  const gone = outlined
    ? !harbour?.outlines(latest.area, to, margin)
    : offNm > REACH_NM[latest.area] || (moved && !harbour?.holds(to, margin));
  if (gone && !isLeap(leg)) return new CallChange(visit).close(latest, movedOff ?? momentOf(leg));
  if (isAtRest(leg)) return resettle(visit, leg, moved);
  const mayBeLeaving = gone || (moved && !outlined);
  if (!mayBeLeaving || movedOff) return undefined;
  return new CallChange(visit).note({ movedOff: momentOf(leg) });
}

function hasLeftPort({ latest, spot }: Visit, leg: Leg): boolean {
  const { from, to, waters } = leg;
  const harbour = waters.harbour(latest.locode);
  if (!harbour || to.at - from.at > STALE_AFTER_MS) return true;
  const isWithinPort =
    latest.area === 'anchorage'
      ? harbour.surrounds(to) || harbour.isNearer(to, spot)
      : harbour.surrounds(to) && harbour.holds(to, DEPARTURE_DISTANCE_NM);
  return !isWithinPort && !isLeap(leg);
}

/** `begun` is the change that closed her call on this same report. */
function shifting(visit: Visit, leg: Leg, begun?: CallChange): CallChange | undefined {
  const change = () => begun ?? new CallChange(visit);
  const leftBefore = (visit.latest.departure?.at ?? 0) <= leg.from.at;
  const place = leftBefore && isAtRest(leg) && placeOf(leg);
  if (place) return change().open(place, arrivalOf(visit, leg)).restAt(spotOf(leg), leg.to.at);
  return hasLeftPort(visit, leg) ? change().endVisit(momentOf(leg)) : begun;
}

/**
 * | State    | Report                                   | Next     | Facts                  |
 * | -------- | ---------------------------------------- | -------- | ---------------------- |
 * | at sea   | the second slow one in an area           | lying    | visitBegan, callOpened |
 * | lying    | clear of her berth or anchorage          | shifting | callClosed             |
 * | lying    | the second slow one in the other kind    | lying    | callClosed, callOpened |
 * | shifting | the second slow one in an area           | lying    | callOpened             |
 * | shifting | clear of the port, and not on her way in | at sea   | visitEnded             |
 */
function advance(state: CallState | null, leg: Leg): CallChange | undefined {
  if (!isVisit(state)) return atSea(state, leg);
  if (state.area === null) return shifting(state, leg);
  const change = lying(state, leg);
  const closed = change?.state.area === null;
  return closed && isVisit(change.state) ? shifting(change.state, leg, change) : change;
}

/** What a vessel's next position does to her port calls; undefined when nothing changes. Pure. */
export function stepCall(
  state: CallState | null,
  from: Fix | null,
  to: Fix,
  waters: PortWaters,
): CallChange | undefined {
  if (!state?.spot && !isSlow(to)) return undefined;
  const change = from ? advance(state, { from, to, waters }) : undefined;
  if (!isSlow(to) || (from && !isAfterGap(from, to))) return change;

  const after = change?.state ?? state;
  const mayArrive = !after?.area || after.movedOff !== undefined;
  if (!mayArrive || waters.at(to).length === 0) return change;
  const sighting = { at: to.at, notBefore: from?.at ?? null, firstSeen: from === null };
  return (change ?? new CallChange(state)).note({ sighting });
}
