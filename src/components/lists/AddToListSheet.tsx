import type { NamedSubject } from '../../../domain/subjects';

// SCAFFOLD
export function AddToListSheet(_props: { subject: NamedSubject; onClose(): void }) {
  return null;
}
