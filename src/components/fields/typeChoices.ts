import { FIELD_TYPE_LABELS, type FieldSubjectType, fieldTypeSchema } from '../../../domain/fields';
import type { Choice } from '../common';

export const SUBJECT_TYPE_CHOICES: Choice<FieldSubjectType>[] = [
  { value: 'vessel', label: 'Vessels' },
  { value: 'port', label: 'Ports' },
];

export const FIELD_TYPE_CHOICES = fieldTypeSchema.options.map(value => ({
  value,
  label: FIELD_TYPE_LABELS[value],
}));
