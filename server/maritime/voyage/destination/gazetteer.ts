import { distance as editDistance } from 'fastest-levenshtein';
import { MINOR_RANK, type Port, trafficLocode } from '../../../../domain/ports/port';
import { builtIn } from '../../ports/builtIn';
import { isCommon, nameKey, wordsOf } from './words';

/** Names shorter than this differ from other real places by a single letter. */
const SHORTEST_MISSPELT = 7;
const TWO_SLIPS_FROM = 9;
const SHORTEST_CUT = 6;
const SHORTEST_BARE = 5;

const TITLE = /^(PORT OF|PORT DE|PUERTO DE|PORTO DE|PORTO DI|PORT|PUERTO|MINA|AL|EL|LA|LE) /;
const DESCRIPTION = / (PORT|PT|HARBOU?R|(OIL |MARINE )?TERMINAL|KO|GANG|HANG|BAY)$/;

export const isWellKnown = ({ rank }: Port): boolean => rank < MINOR_RANK;

function addTo<Item>(index: Map<string, Item[]>, key: string, item: Item): void {
  const items = index.get(key);
  if (!items) index.set(key, [item]);
  else if (!items.includes(item)) items.push(item);
}

const lettersOf = (key: string) => [...key].sort().join('');

/** Two letters in each other's place are one slip. */
function slipsBetween(typed: string, name: string): number {
  const edits = editDistance(typed, name);
  return edits === 2 && lettersOf(typed) === lettersOf(name) ? 1 : edits;
}

/** The ports, by every way of writing them. */
export class Gazetteer {
  private readonly codes = new Map<string, Port>();
  private readonly shortCodes = new Map<string, Port[]>();
  private readonly names = new Map<string, Port[]>();
  /** Without "Port", "Harbour" and the like. */
  private readonly bareNames = new Map<string, Port[]>();
  /** Only well-known built-in ports are guessed at, so an import adds no guesses. */
  private readonly guessableByInitial = new Map<string, { key: string; port: Port }[]>();

  constructor(readonly ports: readonly Port[]) {
    const curated = new Map(builtIn().ports.map(port => [port.locode, port.aliasNames]));
    for (const port of ports) {
      for (const code of port.aliasCodes) this.codes.set(code, port);
      if (isWellKnown(port)) addTo(this.shortCodes, port.locode.slice(2), port);
      this.addName(port.name, port, curated.has(port.locode));
      // An imported alias is some suburb or jetty, and has only the standing of one.
      const outlier = { ...port, rank: MINOR_RANK, parentLocode: trafficLocode(port) };
      for (const alias of port.aliasNames) {
        const isCurated = curated.get(port.locode)?.includes(alias) ?? false;
        this.addName(alias, isCurated ? port : outlier, isCurated);
      }
    }
    for (const port of ports) this.codes.set(port.locode, port);
  }

  byCode(code: string): Port | undefined {
    return this.codes.get(code);
  }

  /** By the last three letters of a code. */
  byShortCode(letters: string): Port[] {
    return this.shortCodes.get(letters) ?? [];
  }

  byName(words: string[]): Port[] {
    const key = nameKey(words);
    return [...(this.names.get(key) ?? []), ...(this.bareNames.get(key) ?? [])];
  }

  /** The ports whose name this is nearest to, if it is misspelt or cut short. */
  byNearName(words: string[]): Port[] {
    const typed = nameKey(words);
    if (typed.length < SHORTEST_CUT) return [];
    const allowed = typed.length < TWO_SLIPS_FROM ? 1 : 2;
    const bySlips: Port[][] = [[], [], []];
    for (const { key, port } of this.guessableByInitial.get(typed[0]) ?? []) {
      if (key.startsWith(typed) && typed.length >= Math.min(0.66 * key.length, 9))
        bySlips[1].push(port);
      else if (Math.abs(key.length - typed.length) <= allowed) {
        const slips = slipsBetween(typed, key);
        if (slips <= allowed) bySlips[slips].push(port);
      }
    }
    return bySlips.find(ports => ports.length > 0) ?? [];
  }

  private addName(name: string, port: Port, isCurated: boolean): void {
    for (const part of new Set([name, name.split(/[(,/]/)[0]])) {
      const words = wordsOf(part);
      addTo(this.names, nameKey(words), port);
      if (isCurated && isWellKnown(port) && !isCommon(words.join(' ')))
        this.addLoosely(words, port);
    }
  }

  private addLoosely(words: string[], port: Port): void {
    const key = nameKey(words);
    const bare = nameKey(words.join(' ').replace(TITLE, '').replace(DESCRIPTION, '').split(' '));
    if (bare !== key && bare.length >= SHORTEST_BARE) addTo(this.bareNames, bare, port);
    if (words.join('').length >= SHORTEST_MISSPELT) {
      addTo(this.guessableByInitial, key[0], { key, port });
    }
  }
}
