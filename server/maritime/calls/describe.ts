import type { PortCall } from '../../../domain/ports/calls';
import type { PortDirectory } from '../ports/directory';
import type { LiveVessel } from '../tracking/liveVessel';
import type { StoredCall } from './queries';

// Spreading `call` instead would create a hidden class for each result.
export function describeCall(ports: PortDirectory, vessel: LiveVessel, call: StoredCall): PortCall {
  const { locode, terminal } = call;
  const port = ports.find(locode);
  return {
    vesselId: vessel.id,
    imo: vessel.imo,
    locode,
    portName: port?.name ?? locode,
    terminalName: terminal && (ports.find(terminal)?.name ?? terminal),
    timeZone: port?.timeZone ?? 'UTC',
    area: call.area,
    visitAt: call.visitAt,
    arrivedAt: call.arrivedAt,
    arrivedNotBefore: call.arrivedNotBefore,
    departedAt: call.departedAt,
    departedNotBefore: call.departedNotBefore,
    firstSeenInPort: call.firstSeenInPort,
  };
}
