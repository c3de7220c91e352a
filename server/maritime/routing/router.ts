import { resolve } from 'node:path';
import type { LatLon } from '../../../domain/geo';
import { fitsPassage, type ShipSize } from '../../../domain/routes/limits';
import { CLOSED_BY_DEFAULT, PASSAGE_IDS, type PassageId } from '../../../domain/routes/passages';
import type { Log } from '../../core/log';
import { type Alternatives, findAlternatives } from './alternatives';
import { createApproaches } from './approaches';
import { loadGraph } from './cache';
import { createFields, type DistanceField } from './fields';
import { passageSetOf } from './gates';
import type { SeaGraph } from './graph';
import { createLookout } from './lookout';
import { createNearestNode } from './nearestNode';
import { createPilot, type SeaRoute } from './pilot';

export type { DistanceField, SeaRoute };

export interface Restrictions {
  avoid?: readonly PassageId[];
  /** Opens passages that are closed by default. */
  allow?: readonly PassageId[];
  ship?: ShipSize;
}

export interface SeaRouter {
  /** The best route, or null when there is none. */
  route(from: LatLon, to: LatLon, restrictions?: Restrictions): SeaRoute | null;
  /** Throws a refusal that says why when there is no route. */
  alternatives(from: LatLon, to: LatLon, restrictions?: Restrictions): Alternatives;
  /** One search serves every position. Recent searches are cached, so release a field after one request. */
  fieldTo(to: LatLon, avoid?: readonly PassageId[]): DistanceField;
}

const closedBy = ({ avoid = [], allow = [] }: Restrictions) =>
  (passageSetOf(CLOSED_BY_DEFAULT) & ~passageSetOf(allow)) | passageSetOf(avoid);

function createRouter(graph: SeaGraph): SeaRouter {
  const lookout = createLookout(graph, graph);
  const approaches = createApproaches(graph, lookout);
  const pilot = createPilot(graph, approaches);
  const fields = createFields(graph, createNearestNode(graph, lookout, approaches));

  return {
    route(from, to, { ship = {}, ...choices } = {}) {
      const tooSmall = passageSetOf(PASSAGE_IDS.filter(passage => !fitsPassage(passage, ship)));
      const closed = closedBy(choices) | tooSmall;
      return pilot(approaches.to(from), approaches.to(to), { closed });
    },
    alternatives: (from, to, { ship = {}, ...choices } = {}) =>
      findAlternatives(pilot, {
        from: approaches.to(from),
        to: approaches.to(to),
        closed: closedBy(choices),
        ship,
      }),
    fieldTo: (to, avoid = []) => fields(approaches.to(to), passageSetOf(avoid)),
  };
}

const opened = new Map<string, Promise<SeaRouter>>();

/** Loads the sea graph once for the process, building it first if it is missing or outdated. */
export function openRouter(cacheDir: string, log: Pick<Log, 'info'>): Promise<SeaRouter> {
  const folder = resolve(cacheDir);
  const router = opened.get(folder) ?? loadGraph(folder, log).then(createRouter);
  opened.set(folder, router);
  return router;
}
