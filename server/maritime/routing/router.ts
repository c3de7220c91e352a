import type { LatLon } from '../../../domain/geo';
import type { ShipSize } from '../../../domain/routes/limits';
import type { PassageId } from '../../../domain/routes/passages';
import type { Log } from '../../core/log';

export interface Restrictions {
  avoid?: readonly PassageId[];
  /** Opens passages that are closed by default. */
  allow?: readonly PassageId[];
  ship?: ShipSize;
}

export interface SeaRoute {
  /** From start to end, close enough together to be drawn with straight lines. */
  points: LatLon[];
  distanceNm: number;
  /** In the order sailed. */
  via: PassageId[];
}

export interface Alternatives {
  /** One to three, shortest first. */
  routes: SeaRoute[];
  /** The passages that would have served, had the ship fitted them. */
  leftOut: { passage: PassageId; reason: string }[];
}

/** The way to one place from everywhere. Each answer is null where there is no way by sea. */
export interface DistanceField {
  /** About a microsecond. */
  distanceFrom(position: LatLon, ship?: ShipSize): number | null;
  /** Also the course that the route makes good over its first hours, and what it goes by. */
  wayFrom(
    position: LatLon,
    ship?: ShipSize,
  ): { distanceNm: number; courseDeg: number; via: PassageId[] } | null;
}

export interface SeaRouter {
  /** The shortest route, or null when there is none. */
  route(from: LatLon, to: LatLon, restrictions?: Restrictions): SeaRoute | null;
  /** Throws a refusal that says why when there is no route. */
  alternatives(from: LatLon, to: LatLon, restrictions?: Restrictions): Alternatives;
  /** One search for each set of passages that ships fit; recent searches are kept. */
  fieldTo(to: LatLon, avoid?: readonly PassageId[]): DistanceField;
}

/** Loads the sea graph from the cache folder, building it first if it is missing or outdated. */
export async function openRouter(_cacheDir: string, _log: Pick<Log, 'info'>): Promise<SeaRouter> {
  // SCAFFOLD
  return {
    route: () => null,
    alternatives: () => ({ routes: [], leftOut: [] }),
    fieldTo: () => ({ distanceFrom: () => null, wayFrom: () => null }),
  };
}
