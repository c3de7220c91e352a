import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function SubjectContacts(_props: { subject: NamedSubject }) {
  return null;
}
