import { DAY } from '../../../domain/time';
import { OperatorError, tooLarge } from '../../core/errors';
import { parseTime } from '../../core/tables/times';

const MAX_FILE_MB = 250;

export function checkFileSize(name: string, bytes: number): void {
  if (bytes > MAX_FILE_MB * 2 ** 20)
    throw tooLarge(`${name} is over the limit of ${MAX_FILE_MB} MB.`);
}

/** East of Greenwich it may already be tomorrow. */
export const isInFuture = (time: number, now: number): boolean => time > now + DAY;

/** The value of an import's `date` option. */
export function dateOption(text: string | undefined, now: number): number | undefined {
  if (text === undefined) return undefined;
  const time = /^\d{4}-/.test(text) ? parseTime(text, 'day-first') : NaN;
  if (Number.isNaN(time) || isInFuture(time, now)) {
    throw new OperatorError('The date must look like 2027-01-07, and not lie in the future.');
  }
  return time;
}
