import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function SubjectTasks(_props: { subject: NamedSubject }) {
  return null;
}
