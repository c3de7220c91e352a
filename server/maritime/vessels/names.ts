import { foldName } from '../../../domain/text';

/** Crews and clerks place spaces as they please, so names are compared without them. */
export const closeUp = (folded: string): string => folded.replaceAll(' ', '');

export const nameKey = (name: string): string => closeUp(foldName(name));

export const sameName = (one: string, other: string): boolean => nameKey(one) === nameKey(other);

export const withoutShipPrefix = (folded: string): string =>
  folded.replace(/^(M ?[VTSY]|S ?S|F ?V) /, '');
