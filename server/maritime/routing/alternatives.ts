import { misfitOf, type ShipSize } from '../../../domain/routes/limits';
import { PASSAGE_IDS, PASSAGE_NAMES, type PassageId } from '../../../domain/routes/passages';
import { Refusal } from '../../core/errors';
import { type Approach, MOST_INLAND_NM } from './approaches';
import { type PassageSet, passageSetOf } from './gates';
import type { Orders, Pilot, SeaRoute } from './pilot';
import { arcNm } from './sphere';

export interface Alternatives {
  /** One to three, shortest first. */
  routes: SeaRoute[];
  /** The passages that would have served, had the ship fitted them. */
  leftOut: { passage: PassageId; reason: string }[];
}

interface Voyage {
  from: Approach;
  to: Approach;
  closed: PassageSet;
  ship: ShipSize;
}

const MOST_ROUTES = 3;
const MOST_TRIES = 5;
const SAME_PLACE_NM = 0.1;

// How many more miles a way round may be, given the length of the route through.
const roundContinent = (nm: number) => 1.75 * nm;
const roundPeninsula = (nm: number) => Math.min(1.75 * nm, 600);
const byOtherOcean = (nm: number) => 0.3 * nm;
const roundIsland = (nm: number) => Math.min(0.3 * nm, 900);
const roundBritain = (nm: number) => Math.min(0.1 * nm, 400);

/** The passages that have a way round. */
const DETOURS: Partial<Record<PassageId, (nm: number) => number>> = {
  suez: roundContinent,
  panama: roundContinent,
  'northern-sea-route': roundContinent,
  'northwest-passage': roundContinent,
  kiel: roundPeninsula,
  corinth: roundPeninsula,
  canso: roundPeninsula,
  'little-belt': roundPeninsula,
  'cape-of-good-hope': byOtherOcean,
  'cape-horn': byOtherOcean,
  magellan: byOtherOcean,
  'cape-leeuwin': roundIsland,
  malacca: roundIsland,
  sunda: roundIsland,
  torres: roundIsland,
  sound: roundIsland,
  'great-belt': roundIsland,
  dover: roundBritain,
};

export const unroutable = (code: string, message: string) => new Refusal(422, code, message);

function checkEnds({ from, to }: Voyage) {
  const inland = `is inland, more than ${MOST_INLAND_NM} nm from water that seagoing ships can reach`;
  if (from.links.length === 0) throw unroutable('start_inland', `The start ${inland}`);
  if (to.links.length === 0) throw unroutable('destination_inland', `The destination ${inland}`);
  if (arcNm(from.point, to.point) < SAME_PLACE_NM) {
    throw unroutable('same_place', 'The start and the destination are the same place');
  }
}

function noRoute(leftOut: Alternatives['leftOut']): Refusal {
  const reasons = leftOut.map(({ passage, reason }) => `${PASSAGE_NAMES[passage]}: ${reason}`);
  return unroutable('no_route', ['No route with these restrictions', ...reasons].join('. '));
}

/** Finds the shortest route, then others by closing the passages of those found, one by one. */
export function findAlternatives(pilot: Pilot, voyage: Voyage): Alternatives {
  checkEnds(voyage);
  const leftOut: Alternatives['leftOut'] = [];

  // A passage is closed for her size only once a route wants it, so that each reason given matters.
  function routeThatFits(orders: Orders): SeaRoute | null {
    const closed = orders.closed | passageSetOf(leftOut.map(({ passage }) => passage));
    const route = pilot(voyage.from, voyage.to, { ...orders, closed });
    const misfits = (route?.via ?? []).flatMap(passage => {
      const reason = misfitOf(passage, voyage.ship);
      return reason ? [{ passage, reason }] : [];
    });
    if (misfits.length === 0) return route;
    leftOut.push(...misfits);
    return routeThatFits({ ...orders, inTheWay: passageSetOf([misfits[0].passage]) });
  }

  const shortest = routeThatFits({ closed: voyage.closed });
  if (!shortest) throw noRoute(leftOut);
  const found = [{ route: shortest, closed: voyage.closed }];
  const longestNm = shortest.distanceNm + roundContinent(shortest.distanceNm);
  let tries = 0;
  for (const known of found) {
    for (const passage of PASSAGE_IDS.filter(id => known.route.via.includes(id))) {
      const detour = DETOURS[passage];
      if (!detour || found.length === MOST_ROUTES || tries++ >= MOST_TRIES) continue;
      const inTheWay = passageSetOf([passage]);
      const closed = known.closed | inTheWay;
      const mostNm = Math.min(known.route.distanceNm + detour(known.route.distanceNm), longestNm);
      const route = routeThatFits({ closed, inTheWay, mostNm });
      if (
        route &&
        found.every(other => passageSetOf(other.route.via) !== passageSetOf(route.via))
      ) {
        found.push({ route, closed });
      }
    }
  }
  const routes = found.map(({ route }) => route).sort((a, b) => a.distanceNm - b.distanceNm);
  return { routes, leftOut };
}
