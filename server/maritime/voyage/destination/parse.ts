import { distanceNm } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import { type Gazetteer, isWellKnown } from './gazetteer';
import { findMentions, type Mention } from './mentions';
import { territoriesBeginning, territoriesNamed } from './territories';
import { AT_SEA, FILLER, NO_PLACE, wordsOf } from './words';

/** AIS allows 20 characters; imported tables may hold a few more. */
const LONGEST_TEXT = 60;
const SAME_PLACE_NM = 30;
/** By the port's rank: the busier it is, the likelier that it is meant. */
const DOUBTS_FORGIVEN = [2, 1, 0, 0];

const ARROW = /[-=<]*>+|\bTO\b/;
const BOTH_WAYS = /<[-=\s]*>|></;
const DASH = /[-=]+/;
const WAYPOINT = /\bVIA\b[^>]*/;

export interface Candidate {
  port: Port;
  /** Too weak a match to believe unless the ship is near. */
  doubtful: boolean;
}

export interface ParsedDestination {
  candidates: Candidate[];
  /** "A<>B": she plies between the candidates. */
  shuttle: boolean;
}

/** A word that could be the name of some place that we do not know. */
const isStrange = (word: string) =>
  /^[A-Z]{4,}$/.test(word) && !FILLER.has(word) && !NO_PLACE.has(word);

function isDoubtful({ rank }: Port, { by, start, end }: Mention, words: string[]): boolean {
  const before = words.slice(0, start);
  const hasStrangers = before.some(isStrange) || words.slice(end).some(isStrange);
  // "New Plymouth" and "San Lorenzo" are not Plymouth and Lorenzo.
  const mayEndLongerName = by !== 'code' && /^[A-Z]+$/.test(before.at(-1) ?? '');
  const isShort = words.slice(start, end).join('').length <= 3;
  const doubts = [by === 'guess', hasStrangers, mayEndLongerName, isShort].filter(Boolean).length;
  return doubts > DOUBTS_FORGIVEN[rank - 1];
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
  if (!mention) return [];
  const others = words.toSpliced(mention.start, mention.end - mention.start);
  if (others.some(word => AT_SEA.has(word))) return [];
  return mention.ports.map(port => ({ port, doubtful: isDoubtful(port, mention, words) }));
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
  const onward = readPlace(gazetteer, lastPart);
  return onward.length > 0 || lastWords.some(isStrange) ? onward : readPlace(gazetteer, text);
}

/** The ports that a typed destination may mean, wherever the ship is. */
export function parseDestination(gazetteer: Gazetteer, typed: string): ParsedDestination {
  const text = typed.slice(0, LONGEST_TEXT).toUpperCase().replaceAll('_', ' ');
  const legs = text
    .replace(WAYPOINT, '')
    .split(ARROW)
    .filter(leg => wordsOf(leg).length > 0);
  if (BOTH_WAYS.test(text)) {
    const ends = legs.map(leg => readLeg(gazetteer, leg));
    return { candidates: ends.flat(), shuttle: legs.length > 1 };
  }
  // "NLRTM>" and "NLRTM>???" tell only where she came from.
  if (/\w.*>\W*$/.test(text) && !text.includes('<') && legs.length === 1) legs.pop();

  const last = legs.at(-1) ?? '';
  let candidates = readLeg(gazetteer, last);
  // In "BEIRA>MOZAMBIQUE" and "AU>NTL" the arrow is only a separator.
  const isOnePlace = () =>
    territoriesBeginning(wordsOf(last)) ?? territoriesNamed(wordsOf(legs[0]));
  if (candidates.length === 0 && legs.length === 2 && isOnePlace()) {
    const words = wordsOf(text);
    const whole = findMentions(gazetteer, words).some(
      ({ start, end }) => end - start === words.length,
    );
    if (whole) candidates = readPlace(gazetteer, text);
  }
  return { candidates, shuttle: false };
}
