import * as z from 'zod';
import { formatDay } from './format';
import { decimalBetween, idSchema, optionalText, requiredText } from './input';
import { subjectSchema } from './subjects';
import { foldName, formatNumber } from './text';
import { FIELD_PARAM_PREFIX } from './vessels/filters';

export const MOST_FIELDS = 50;
export const MOST_CHOICES = 100;

export const FIELD_TYPE_LABELS = { text: 'Text', number: 'Number', date: 'Date', choice: 'Choice' };
export const fieldTypeSchema = z.enum(['text', 'number', 'date', 'choice']);
export type FieldType = z.infer<typeof fieldTypeSchema>;

export const fieldSubjectTypeSchema = z.enum(['vessel', 'port']);
export type FieldSubjectType = z.infer<typeof fieldSubjectTypeSchema>;

/** Choices that differ only in letter case, accents or spacing are one. "A+" and "A-" are two. */
export const choiceKey = (choice: string): string =>
  choice.replace(/[\p{L}\p{M}]+/gu, foldName).replace(/\s+/g, '');

const choicesSchema = z
  .array(
    requiredText(60, 'A choice cannot be empty').regex(/^[^,]*$/, 'A choice cannot hold a comma'),
  )
  .max(MOST_CHOICES, `Give at most ${MOST_CHOICES} choices`)
  .refine(all => new Set(all.map(choiceKey)).size === all.length, 'Give each choice once');

const name = requiredText(60, 'Enter a name for the field');

export const newFieldSchema = z
  .object({
    subjectType: fieldSubjectTypeSchema,
    name,
    type: fieldTypeSchema,
    choices: choicesSchema.default([]),
  })
  .refine(field => field.type !== 'choice' || field.choices.length > 0, {
    path: ['choices'],
    message: 'Enter at least one choice',
  });
export type NewField = z.output<typeof newFieldSchema>;

export const fieldChangeSchema = z
  .object({ name, choices: choicesSchema.min(1, 'Enter at least one choice') })
  .partial();
export type FieldChange = z.output<typeof fieldChangeSchema>;

export const fieldSchema = z.object({ id: z.string(), ...newFieldSchema.shape });
export type Field = z.infer<typeof fieldSchema>;

export const fieldValueSchema = z.union([z.string(), z.number()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldValuesSchema = z.record(z.string(), fieldValueSchema).describe('By field id');
export type FieldValues = Partial<z.infer<typeof fieldValuesSchema>>;

export const fieldSubjectSchema = subjectSchema.extend({ subjectType: fieldSubjectTypeSchema });

export const valuesChangeSchema = fieldSubjectSchema.extend({
  values: z.record(idSchema, fieldValueSchema.nullable()).describe('By field id. Null clears one'),
});
export type ValuesChange = z.output<typeof valuesChangeSchema>;

const numberValue = fieldValueSchema
  .refine(
    value => !/^[+-]?[1-9]\d{0,2},\d{3}$/.test(String(value).trim()),
    'Leave out the thousands separator, or write decimals with a point',
  )
  .pipe(decimalBetween(-1e15, 1e15, 'Enter a number, such as 24500 or 12.5'));

const FIXED_RULES = {
  text: fieldValueSchema.transform(String).pipe(optionalText(500)),
  number: numberValue,
  date: z.iso.date('Enter a date as YYYY-MM-DD'),
};

/** What a field accepts, in the form in which it is stored. */
export function valueSchemaOf(field: Pick<Field, 'type' | 'choices'>): z.ZodType<FieldValue> {
  if (field.type !== 'choice') return FIXED_RULES[field.type];
  const byKey = new Map(field.choices.map(choice => [choiceKey(choice), choice]));
  return fieldValueSchema
    .transform(value => byKey.get(choiceKey(String(value))))
    .pipe(z.string(`Choose one of: ${field.choices.join(', ')}`));
}

export function formatFieldValue({ type }: Pick<Field, 'type'>, value?: FieldValue | null) {
  if (value == null) return null;
  if (typeof value === 'string') return type === 'date' ? formatDay(value) : value;
  // Four digits may well be a year.
  return Math.abs(value) < 10_000 ? String(value) : formatNumber(value, 6);
}

/** The name of a search parameter: `field.ID` for text and choices, `field.ID.min` for a range. */
export const fieldParam = (fieldId: string, bound?: 'min' | 'max'): string =>
  `${FIELD_PARAM_PREFIX}${fieldId}${bound ? `.${bound}` : ''}`;
