import type { PortCall } from '../../../domain/ports/calls';
import type { PortDirectory } from '../ports/directory';
import type { LiveVessel } from '../tracking/liveVessel';
import type { StoredCall } from './queries';

export function describeCall(
  ports: PortDirectory,
  vessel: LiveVessel,
  { vesselKey: _key, terminal, ...call }: StoredCall,
): PortCall {
  const port = ports.find(call.locode);
  return {
    ...call,
    vesselId: vessel.id,
    imo: vessel.imo,
    portName: port?.name ?? call.locode,
    terminalName: terminal && (ports.find(terminal)?.name ?? terminal),
    timeZone: port?.timeZone ?? 'UTC',
  };
}
