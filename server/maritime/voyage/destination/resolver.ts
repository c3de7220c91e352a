import { LRUCache } from 'lru-cache';
import { bearingDeg, distanceNm } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import type { PortDirectory } from '../../ports/directory';
import type { Fix } from '../../tracking/liveVessel';
import { offCourseDeg } from '../way';
import { Gazetteer } from './gazetteer';
import { type ParsedDestination, parseDestination } from './parse';

const TEXTS_KEPT = 100_000;
const NEARBY_NM = 250;
/** A namesake one rank smaller is chosen only when it is this many times nearer. */
const RANK_WORTH = 3;

/** The port that a typed destination names; for a terminal, its parent port. */
export type DestinationResolver = (text: string | null, fix: Fix | null) => Port | undefined;

function choose({ candidates, shuttle }: ParsedDestination, fix: Fix | null): Port | undefined {
  const [{ port: first, withinNm }] = candidates;
  if (candidates.length === 1 && withinNm === Infinity && !shuttle) return first;
  const awayNm = (port: Port) => (fix ? distanceNm(fix, port) : NEARBY_NM);
  const isAstern = (port: Port) => !!fix && (offCourseDeg(fix, bearingDeg(fix, port)) ?? 0) > 90;
  const unlikelihood = (port: Port) => (awayNm(port) + NEARBY_NM / 10) * RANK_WORTH ** port.rank;

  const ports = candidates
    .filter(candidate => awayNm(candidate.port) < candidate.withinNm)
    .map(({ port }) => port);
  if (!shuttle) return ports.sort((a, b) => unlikelihood(a) - unlikelihood(b)).at(0);
  return ports.findLast(port => !isAstern(port));
}

export function createResolver(ports: Pick<PortDirectory, 'all'>): DestinationResolver {
  const parsedTexts = new LRUCache<string, ParsedDestination>({ max: TEXTS_KEPT });
  let gazetteer = new Gazetteer([]);

  return (text, fix) => {
    if (!text) return undefined;
    if (gazetteer.ports !== ports.all()) {
      gazetteer = new Gazetteer(ports.all());
      parsedTexts.clear();
    }
    let parsed = parsedTexts.get(text);
    if (!parsed) parsedTexts.set(text, (parsed = parseDestination(gazetteer, text)));
    const port = parsed.candidates.length > 0 ? choose(parsed, fix) : undefined;
    return port?.parentLocode ? (gazetteer.byCode(port.parentLocode) ?? port) : port;
  };
}
