import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function SubjectNotes(_props: { subject: NamedSubject }) {
  return null;
}
