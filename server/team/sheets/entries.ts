import type { FieldSubjectType } from '../../../domain/fields';
import type { Candidate, PreviewRow } from '../../../domain/sheets';
import { parseIdentifier } from '../../../domain/vessels/identifiers';

export const NAMING_COLUMNS = ['imo', 'mmsi', 'locode', 'name', 'country'] as const;
export type NamingColumn = (typeof NAMING_COLUMNS)[number];

/** How a sheet names one vessel or port. */
export type Naming = Partial<Record<NamingColumn, string | null>>;

export interface Entry extends Pick<PreviewRow, 'row' | 'values'> {
  naming: Naming;
}

export type Match = Pick<PreviewRow, 'status' | 'candidates' | 'reason'>;

export const MOST_CANDIDATES = 8;

export const matched = (candidate: Candidate): Match => ({
  status: 'matched',
  candidates: [candidate],
});

/** Left for the user to settle or, with no candidate, unknown. */
export const doubtful = (candidates: Candidate[], reason: string): Match => ({
  status: candidates.length > 0 ? 'ambiguous' : 'unknown',
  candidates,
  reason,
});

/** Looking for similar names is slow, so only a sheet's first unknown names get suggestions. */
export function rationed<Found>(search: (name: string) => Found[], times = 200) {
  let left = times;
  return (name: string): Found[] => (left-- > 0 ? search(name) : []);
}

function vesselsNamedIn(text: string): Naming[] {
  const numbers = parseIdentifier(text) ? [text] : text.match(/(?<!\d)(\d{7}|\d{9})(?!\d)/g);
  if (!numbers) return [{ name: text }];
  return numbers.map(number => ({ [parseIdentifier(number)?.kind ?? 'imo']: number }));
}

const LIST_MARK = /^(\d{1,3}[.)]|[-•*]) +/;

/** What one cell names when the sheet has no header, as when a list is pasted from a mail. */
export function namingsIn(cell: string, type: FieldSubjectType): Naming[] {
  const pieces = parseIdentifier(cell) ? [cell] : cell.split(/[,;]/);
  return pieces
    .map(piece => piece.trim().replace(LIST_MARK, ''))
    .filter(piece => /[\p{L}\d]/u.test(piece))
    .flatMap(piece => (type === 'vessel' ? vesselsNamedIn(piece) : { name: piece }));
}
