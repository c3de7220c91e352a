import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function SubjectDocuments(_props: { subject: NamedSubject }) {
  return null;
}
