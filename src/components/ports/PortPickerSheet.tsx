import type { Port } from '../../../domain/ports/port';

// SCAFFOLD
export function PortPickerSheet(_props: {
  title: string;
  onPick(port: Port): void;
  onClose(): void;
}) {
  return null;
}
