import { distanceNm } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import { type Gazetteer, isWellKnown } from './gazetteer';
import { findMentions, type Mention } from './mentions';
import { territoriesBeginning, territoriesNamed } from './territories';
import { AT_SEA, isStrange, NAME_OPENERS, wordsOf } from './words';

/** AIS allows 20 characters; imported tables may hold a few more. */
const LONGEST_TEXT = 60;
const TELLING_LENGTH = 7;
const SAME_PLACE_NM = 30;
export const NEARBY_NM = 250;
const FERRY_RUN_NM = 500;
const SAME_SEAS_NM = 3000;
/** By the port's rank: the busier it is, the likelier that it is meant. */
const DOUBTS_FORGIVEN = [2, 1, 0, 0];

const ARROW = /[-=<]*>+|\bTO\b/;
const BOTH_WAYS = /<[-=\s]*>|></;
const DASH = /[-=]+/;
const WAYPOINT = /\bVIA\b[^>]*/;

export interface Candidate {
  port: Port;
  /** The weaker the match, the nearer the ship must be for it to be believed. */
  withinNm: number;
}

const isWeak = ({ withinNm }: Candidate) => withinNm <= NEARBY_NM;

/** The namesakes of each end that she may be bound for: one end, or all those of "A<>B". */
export type ParsedDestination = Candidate[][];

function isDoubtful(port: Port, { by, confirmed, start, end }: Mention, words: string[]): boolean {
  const [before, after] = [words.slice(0, start), words.slice(end)];
  if (!before.some(isStrange) && (by === 'code' || (confirmed && start === 0))) return false;
  const { length } = words.slice(start, end).join('');
  // A long name of a port that ships use is seldom there by chance.
  const isTelling = length >= TELLING_LENGTH && isWellKnown(port);
  const doubts = [
    length <= 3,
    by === 'guess' && length <= TELLING_LENGTH,
    [...before, ...after].some(isStrange) && !isTelling,
    before.some(isStrange) || (before.length > 0 && !isWellKnown(port)),
    NAME_OPENERS.has(words[start - 1]),
    NAME_OPENERS.has(words[start - 1]) && !isTelling,
  ];
  return doubts.filter(Boolean).length > DOUBTS_FORGIVEN[port.rank - 1];
}

function reachOf(port: Port, mention: Mention, words: string[]): number {
  if (isDoubtful(port, mention, words)) return NEARBY_NM;
  const mayHaveNamesake = mention.by === 'name' && !mention.confirmed && !isWellKnown(port);
  return mayHaveNamesake ? SAME_SEAS_NM : Infinity;
}

/** Of "Rotterdam Botlek" the first; of "SG SIN / NL RTM" the last. */
function finalMention(mentions: Mention[]): Mention | undefined {
  const [first, last] = [mentions.at(0), mentions.at(-1)];
  const isNearFirst = (port: Port) =>
    first?.ports.some(other => distanceNm(port, other) < SAME_PLACE_NM);
  const isNextPort = (port: Port) => last?.by === 'code' || isWellKnown(port);
  return last?.ports.some(isNextPort) && !last.ports.some(isNearFirst) ? last : first;
}

function readPlace(gazetteer: Gazetteer, text: string): Candidate[] {
  const words = wordsOf(text);
  const mention = finalMention(findMentions(gazetteer, words));
  if (!mention)
    return gazetteer.byShortCode(words.join(' ')).map(port => ({ port, withinNm: NEARBY_NM }));
  const others = words.toSpliced(mention.start, mention.end - mention.start);
  if (others.some(word => AT_SEA.has(word))) return [];
  return mention.ports.map(port => ({ port, withinNm: reachOf(port, mention, words) }));
}

/** A dash may join a name ("Ust-Luga"), a berth or a country to it, or part the ends of a voyage. */
function readLeg(gazetteer: Gazetteer, text: string): Candidate[] {
  const parts = text.split(DASH).filter(part => wordsOf(part).length > 0);
  if (parts.length < 2) return readPlace(gazetteer, text);

  const words = wordsOf(text);
  const lastPart = parts[parts.length - 1];
  const lastWords = wordsOf(lastPart);
  const dash = words.length - lastWords.length;
  const joins = findMentions(gazetteer, words).some(({ start, end }) => start < dash && end > dash);
  if (joins) return readPlace(gazetteer, text);
  const onward = readPlace(gazetteer, lastPart).map(({ port, withinNm }) => ({
    port,
    withinNm: isWellKnown(port) ? withinNm : Math.min(withinNm, FERRY_RUN_NM),
  }));
  return !onward.every(isWeak) || lastWords.some(isStrange) ? onward : readPlace(gazetteer, text);
}

/** The ports that a typed destination may mean, wherever the ship is. */
export function parseDestination(gazetteer: Gazetteer, typed: string): ParsedDestination {
  const text = typed.slice(0, LONGEST_TEXT).toUpperCase().replaceAll('_', ' ');
  const legs = text
    .replace(WAYPOINT, '')
    .split(ARROW)
    .filter(leg => wordsOf(leg).length > 0);
  if (BOTH_WAYS.test(text)) return legs.map(leg => readLeg(gazetteer, leg));
  // "NLRTM>" and "NLRTM>???" tell only where she came from.
  if (/\w.*>\W*$/.test(text) && !text.includes('<') && legs.length === 1) legs.pop();

  const last = legs.at(-1) ?? '';
  let candidates = readLeg(gazetteer, last);
  // In "BEIRA>MOZAMBIQUE" and "AU>NTL" the arrow is only a separator.
  const isOnePlace = () =>
    territoriesBeginning(wordsOf(last)) ?? territoriesNamed(wordsOf(legs[0]));
  if (candidates.every(isWeak) && legs.length === 2 && isOnePlace()) {
    const words = wordsOf(text);
    const whole = findMentions(gazetteer, words).some(
      ({ start, end }) => end - start === words.length,
    );
    if (whole) candidates = readPlace(gazetteer, text);
  }
  return [candidates];
}
