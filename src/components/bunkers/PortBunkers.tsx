import type { Port } from '../../../domain/ports/port';

// SCAFFOLD
export function PortBunkers(_props: { port: Port }) {
  return null;
}
