import { ANY_PORT } from '../../../../domain/alerts/rules';
import type { PortDirectory } from '../../../maritime/ports/directory';

/** A rule's port. It is looked up each time, since an import can give a port another code. */
export class PortTarget {
  constructor(
    private readonly ports: PortDirectory,
    private readonly code: string,
  ) {}

  is(locode: string): boolean {
    return this.code === ANY_PORT || this.ports.find(this.code)?.locode === locode;
  }

  isTerminal(locode: string): boolean {
    return this.code !== ANY_PORT && this.is(locode);
  }

  /** Whether it is this port or one of its terminals. */
  belongsTo(locode: string): boolean {
    return this.is(locode) || this.ports.find(this.code)?.parentLocode === locode;
  }

  nameOf(locode: string): string {
    return this.ports.find(locode)?.name ?? locode;
  }
}
