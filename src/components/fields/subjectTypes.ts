import type { FieldSubjectType } from '../../../domain/fields';
import type { Choice } from '../common';

export const SUBJECT_TYPE_CHOICES: Choice<FieldSubjectType>[] = [
  { value: 'vessel', label: 'Vessels' },
  { value: 'port', label: 'Ports' },
];
