import type { LatLon } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import type { Core } from '../../core/services';

export interface PortDirectory {
  /** The same array until the ports change, so that an index over it can be cached by identity. */
  all(): readonly Port[];
  /** By any of its codes, in any letter case, with or without a space. */
  find(code: string): Port | undefined;
  /** By name or code, best match first. */
  search(text: string): Port[];
  nearest(point: LatLon, count: number, accept?: (port: Port) => boolean): Port[];
}

export async function openPorts(_core: Core): Promise<PortDirectory> {
  // SCAFFOLD
  return { all: () => [], find: () => undefined, search: () => [], nearest: () => [] };
}
