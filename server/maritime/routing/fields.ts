import { bearingDeg, type LatLon } from '../../../domain/geo';
import { fitsPassage, type ShipSize, SIZE_LIMITED_PASSAGES } from '../../../domain/routes/limits';
import { CLOSED_BY_DEFAULT, type PassageId } from '../../../domain/routes/passages';
import type { Approach } from './approaches';
import { milesToGates, type PassageSet, passageSetOf, passagesIn } from './gates';
import { placeOf, type SeaGraph } from './graph';
import { NO_NODE } from './nearestNode';
import { arcNm, type Point, pointAt } from './sphere';
import { ROOT, type Tree } from './tree';
import { TreeCache } from './treeCache';

/** The way to one place from everywhere. Each answer is null where there is no way by sea. */
export interface DistanceField {
  distanceFrom(position: LatLon, ship?: ShipSize): number | null;
  /** Also the course that the route makes good over its first hours, and what it goes by. */
  wayFrom(
    position: LatLon,
    ship?: ShipSize,
  ): { distanceNm: number; courseDeg: number; via: PassageId[] } | null;
  /** Call when done, so that the field's memory can be reused. */
  release(): void;
}

const FIRST_HOURS_NM = 100;
const ALWAYS_CLOSED = passageSetOf(CLOSED_BY_DEFAULT);
const SIZE_LIMITED = passageSetOf(SIZE_LIMITED_PASSAGES);

/** Closing the passage nearest to the root first leaves only small branches for later closures to regrow. */
function sortPassagesByDistance(passages: PassageSet, root: Point) {
  return passagesIn(passages)
    .map(id => {
      const bit = passageSetOf([id]);
      return { id, bit, distance: milesToGates(root, bit) };
    })
    .sort((a, b) => a.distance - b.distance);
}

export function createFields(graph: SeaGraph, nearestNode: (point: Point) => number) {
  const cache = new TreeCache(graph);

  return (goal: Approach, avoided: PassageSet): DistanceField => {
    const trees = new Map<PassageSet, Tree>();
    const closablePassages = sortPassagesByDistance(SIZE_LIMITED | avoided, goal.point);

    function treeWith(closed: PassageSet, from?: Tree): Tree {
      let tree = trees.get(closed);
      if (tree) return tree;
      const key = `${goal.point.lat} ${goal.point.lon} ${closed}`;
      tree = cache.acquire(key, blank => blank.grow(goal.links, closed, from));
      trees.set(closed, tree);
      return tree;
    }

    /** Closes only the passages that stand in this ship's way, so that most ships share a tree. */
    function findTreeForShip(
      node: number,
      ship: ShipSize,
      closed: number,
      from?: Tree,
    ): Tree | null {
      const tree = treeWith(closed, from);
      if (tree.costs[node] === Infinity) return null;
      const usedPassages = tree.passages[node];
      for (const { id, bit } of closablePassages) {
        if (!(usedPassages & bit)) continue;
        if (avoided & bit || !fitsPassage(id, ship))
          return findTreeForShip(node, ship, closed | bit, tree);
      }
      return tree;
    }

    const placeOrGoal = (node: number) => (node === ROOT ? goal.point : placeOf(graph, node));

    function join(position: LatLon, ship: ShipSize = {}) {
      const point = pointAt(position);
      const node = nearestNode(point);
      const tree = node === NO_NODE ? null : findTreeForShip(node, ship, ALWAYS_CLOSED);
      if (!tree) return null;
      // She need not touch her nearest node: she steers for the one after it.
      const aim = placeOrGoal(tree.next[node]);
      const distanceNm = tree.getMiles(node) - arcNm(placeOf(graph, node), aim) + arcNm(point, aim);
      return { point, node, tree, distanceNm };
    }

    return {
      distanceFrom: (position, ship) => join(position, ship)?.distanceNm ?? null,
      wayFrom(position, ship) {
        const way = join(position, ship);
        if (!way) return null;
        const { point, node, tree, distanceNm } = way;
        let ahead = tree.next[node];
        while (ahead !== ROOT && distanceNm - tree.getMiles(ahead) < FIRST_HOURS_NM) {
          ahead = tree.next[ahead];
        }
        const courseDeg = bearingDeg(point, placeOrGoal(ahead));
        return { distanceNm, courseDeg, via: passagesIn(tree.passages[node]) };
      },
      release() {
        trees.forEach(tree => cache.release(tree));
        trees.clear();
      },
    };
  };
}
