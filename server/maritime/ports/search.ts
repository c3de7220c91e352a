import { distance } from 'fastest-levenshtein';
import { countryName } from '../../../domain/ports/countries';
import type { Port } from '../../../domain/ports/port';
import { foldName } from '../../../domain/text';

interface Entry {
  port: Port;
  codes: string[];
  /** Folded, each with a space before it; the port's own name first. */
  names: string[];
  country: string;
}

interface Query {
  text: string;
  joined: string;
  words: string[];
}

const PREFIX = /^(?:(?:UN ?)?LOCODE|PORT OF) (?=\S)/;
const join = (text: string) => text.replaceAll(' ', '');

function isMisspelt(name: string, { text }: Query): boolean {
  const allowed = text.length < 6 ? 1 : 2;
  const isClose = (part: string) =>
    Math.abs(part.length - text.length) <= allowed && distance(part, text) <= allowed;
  return text.length >= 4 && (isClose(name.slice(1)) || name.split(' ').some(isClose));
}

/** Ways in which a port can match, best first. */
const MATCHES: ((entry: Entry, query: Query) => boolean)[] = [
  ({ names }, { text }) => names[0] === ` ${text}`,
  ({ codes }, { joined }) => codes.includes(joined),
  ({ names }, { joined }) => names.some(name => name[1] === joined[0] && join(name) === joined),
  ({ names }, { text }) => names[0].startsWith(text, 1),
  ({ names }, { words }) => names.some(name => words.every(word => name.includes(word))),
  ({ codes }, { joined }) => codes.some(code => code.startsWith(joined)),
  ({ names, country }, { words }) =>
    names.some(name => words.every(word => name.includes(word) || country.includes(word))),
  ({ names }, { text }) => text.length >= 3 && names.some(name => name.includes(text)),
];

/** Searches ports by name, code or country. Among equal matches, they keep the order given. */
export function createPortSearch(ports: readonly Port[]): (text: string) => Port[] {
  const entries: Entry[] = ports.map(port => ({
    port,
    codes: [port.locode, ...port.aliasCodes],
    names: [port.name, ...port.aliasNames].map(name => ` ${foldName(name)}`),
    country: ` ${foldName(countryName(port.country))} ${port.country}`,
  }));

  return typed => {
    const text = foldName(typed).replace(PREFIX, '');
    if (text === '') return typed.trim() === '' ? [...ports] : [];
    const query = { text, joined: join(text), words: text.split(' ').map(word => ` ${word}`) };
    const tiers: Port[][] = MATCHES.map(() => []);
    for (const entry of entries) {
      tiers[MATCHES.findIndex(matches => matches(entry, query))]?.push(entry.port);
    }
    const found = tiers.flat();
    if (found.length > 0) return found;
    const errors = ({ names }: Entry) =>
      Math.min(...names.map(name => distance(name.slice(1), text)));
    return entries
      .filter(({ names }) => names.some(name => isMisspelt(name, query)))
      .sort((a, b) => errors(a) - errors(b))
      .map(({ port }) => port);
  };
}
