import { LRUCache } from 'lru-cache';
import { bearingDeg, distanceNm } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import type { PortDirectory } from '../../ports/directory';
import type { Fix } from '../../tracking/liveVessel';
import { offCourseDeg } from '../way';
import { Gazetteer } from './gazetteer';
import { type Candidate, NEARBY_NM, type ParsedDestination, parseDestination } from './parse';

const TEXTS_KEPT = 100_000;
/** A namesake one rank smaller is chosen only when it is this many times nearer. */
const RANK_WORTH = 3;

/** The port that a typed destination names; for a terminal, its parent port. */
export type DestinationResolver = (text: string | null, fix: Fix | null) => Port | undefined;

function likeliestOf(namesakes: Candidate[], fix: Fix | null): Port | undefined {
  if (namesakes.length === 1 && namesakes[0].withinNm === Infinity) return namesakes[0].port;
  const awayNm = (port: Port) => (fix ? distanceNm(fix, port) : NEARBY_NM);
  const unlikelihood = (port: Port) => (awayNm(port) + NEARBY_NM / 10) * RANK_WORTH ** port.rank;
  return namesakes
    .flatMap(({ port, withinNm }) => (awayNm(port) < withinNm ? port : []))
    .sort((a, b) => unlikelihood(a) - unlikelihood(b))
    .at(0);
}

function choose(ends: ParsedDestination, fix: Fix | null): Port | undefined {
  if (ends.length === 1) return likeliestOf(ends[0], fix);
  const isAstern = (port: Port) => !!fix && (offCourseDeg(fix, bearingDeg(fix, port)) ?? 0) > 90;
  return ends.map(end => likeliestOf(end, fix)).findLast(port => port && !isAstern(port));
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
    const port = choose(parsed, fix);
    return port?.parentLocode ? (gazetteer.byCode(port.parentLocode) ?? port) : port;
  };
}
