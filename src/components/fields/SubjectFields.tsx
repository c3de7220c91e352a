import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function SubjectFields(_props: { subject: NamedSubject }) {
  return null;
}
