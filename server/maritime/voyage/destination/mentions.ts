import { distanceNm } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import { type Gazetteer, isWellKnown } from './gazetteer';
import { liesIn, territoriesBeginning, territoriesNamed, type Territory } from './territories';
import { isCommon, OTHER_FEATURE } from './words';

const MOST_WORDS_IN_A_NAME = 5;

/** Words that name a port, with the country or state typed beside them. */
export interface Mention {
  /** More than one when there are namesakes. */
  ports: Port[];
  start: number;
  end: number;
  by: 'name' | 'code' | 'guess';
  /** The country or state beside it agrees. */
  confirmed?: boolean;
}

/** "NLRTM", "NL RTM" and "NLD RTM", also with a berth number run on or a key struck twice. */
function byCode(gazetteer: Gazetteer, words: string[]): Port[] {
  const text = words.join(' ');
  const isStruckTwice = /^[A-Z]{6}$/.test(text);
  const [, country, place] =
    /^([A-Z]{2}|[A-Z]{2,3}(?= )) ?([A-Z][A-Z2-9]{2})(?:(?:\d|XX)\w*)?$/.exec(
      isStruckTwice ? text.replace(/([A-Z])\1/, '$1') : text,
    ) ?? [];
  if (!country) return [];
  const prefix = territoriesNamed([country])?.find(({ centre }) => !centre)?.country ?? country;
  const port = gazetteer.byCode(prefix + place);
  return port && (isWellKnown(port) || (!isStruckTwice && !words.some(isCommon))) ? [port] : [];
}

function byCodeEitherWay(gazetteer: Gazetteer, words: string[]): Port[] {
  const found = byCode(gazetteer, words);
  if (found.length > 0 || words.length !== 2 || words.some(isCommon)) return found;
  return byCode(gazetteer, words.toReversed()).filter(isWellKnown);
}

function byName(words: string[], find: (words: string[]) => Port[]): Port[] {
  const found = find(words).filter(port => isWellKnown(port) || !words.every(isCommon));
  // "Singapore" is a port, but "Holland" is not the one in Michigan.
  const lands = territoriesNamed(words);
  return lands
    ? found.filter(port => isWellKnown(port) && lands.some(land => liesIn(port, land)))
    : found;
}

/** Keeps the ports in any of the territories: of a state's, the one nearest its middle. */
function within(ports: Port[], territories: Territory[]): Port[] {
  return territories.flatMap(territory => {
    const { centre } = territory;
    const inside = ports.filter(port => liesIn(port, territory));
    if (!centre) return inside;
    return inside.sort((a, b) => distanceNm(a, centre) - distanceNm(b, centre)).slice(0, 1);
  });
}

/** Takes in a country or state beside the name. One that contradicts it leaves no ports. */
function withTerritory(mention: Mention, words: string[]): Mention | undefined {
  const { ports, start, end } = mention;
  for (let last = words.length; last > end; last--) {
    const beside = words.slice(end, last);
    const mayBeMisspelt = last === words.length && beside.length === 1 && beside[0].length > 6;
    const named =
      territoriesBeginning(beside) ??
      (mayBeMisspelt ? territoriesBeginning([beside[0].slice(0, 3)]) : []);
    const inside = within(ports, named ?? []);
    if (inside.length > 0) return { ...mention, ports: inside, end: last, confirmed: true };
  }
  const before = territoriesBeginning(words.slice(0, start));
  const inside = within(ports, before ?? []);
  if (inside.length > 0) return { ...mention, ports: inside, start: 0, confirmed: true };

  // "Anchorage" is a port only with "Alaska".
  if (end - start === 1 && isCommon(words[start])) return undefined;
  const after = words.slice(end);
  if (mention.by === 'code' || after.every(isCommon) || !territoriesNamed(after)) return mention;
  return { ...mention, ports: [] };
}

function mentionAt(words: string[], start: number, read: Reading): Mention | undefined {
  for (let end = Math.min(words.length, start + MOST_WORDS_IN_A_NAME); end > start; end--) {
    const found = read(words.slice(start, end));
    if (found.ports.length === 0) continue;
    const ports = OTHER_FEATURE.has(words[end]) && words[end + 1] !== 'BUOY' ? [] : found.ports;
    return withTerritory({ by: found.by, ports, start, end }, words);
  }
  return undefined;
}

type Reading = (words: string[]) => Pick<Mention, 'ports' | 'by'>;

function scan(words: string[], read: Reading): Mention[] {
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length;) {
    const mention = mentionAt(words, start, read);
    if (mention) mentions.push(mention);
    start = mention?.end ?? start + 1;
  }
  return mentions;
}

/** Every port that the words name, in order. Misspellings are tried only when nothing is exact. */
export function findMentions(gazetteer: Gazetteer, words: string[]): Mention[] {
  const exact = scan(words, span => {
    const named = byName(span, name => gazetteer.byName(name));
    const coded = named.some(isWellKnown) ? [] : byCodeEitherWay(gazetteer, span);
    const isCode = coded.length > 0 && !territoriesNamed(span);
    return isCode ? { by: 'code', ports: coded } : { by: 'name', ports: named };
  });
  const guess: Reading = span => {
    const isKnown = territoriesNamed(span) || span.every(isCommon) || gazetteer.byName(span).length;
    return { by: 'guess', ports: isKnown ? [] : gazetteer.byNearName(span) };
  };
  return (exact.length > 0 ? exact : scan(words, guess)).filter(({ ports }) => ports.length > 0);
}
