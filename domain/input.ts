import * as z from 'zod';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a typed number. Many keypads offer only a comma as the decimal mark. */
export function parseDecimal(text: string): number {
  const trimmed = text.trim();
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** A number in a range, given as a number or as typed text. */
export const decimalBetween = (min: number, max: number, message: string) =>
  z
    .union([z.number(), z.string()], message)
    .transform(value => (typeof value === 'string' ? parseDecimal(value) : value))
    .pipe(z.number(message).min(min, message).max(max, message));

export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en')} characters`);

export const requiredText = (max: number, whenEmpty: string) => optionalText(max).min(1, whenEmpty);

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .pipe(z.email('Enter a valid e-mail address'));

export const timeSchema = z.iso.datetime({ offset: true });

export const idSchema = z.guid('Not a valid id');
export const idParamsSchema = z.object({ id: idSchema });
