import { formatAgo } from '../../../domain/format';
import type { LatLon } from '../../../domain/geo';
import { type Port, trafficLocode } from '../../../domain/ports/port';
import { consumptionAt, typicalBurn } from '../../../domain/routes/consumption';
import { isPassedOver } from '../../../domain/routes/etsPorts';
import { defaultSpeed, type Sailing } from '../../../domain/routes/figures';
import type { ShipSize } from '../../../domain/routes/limits';
import type { RouteRequest } from '../../../domain/routes/route';
import { notFound } from '../../core/errors';
import { listCalls } from '../calls/queries';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { isStale, requireVessel } from '../vessels/describe';
import { loadConditionOf } from '../voyage/load';
import { unroutable } from './alternatives';

/** A request with its names looked up and its blanks filled in. */
export interface Voyage extends Sailing {
  vessel?: LiveVessel;
  ship: ShipSize;
  from: LatLon;
  to: LatLon;
  origin?: Port;
  destination?: Port;
  lastPort?: Port;
  portBefore?: Port;
}

function livePosition(vessel: LiveVessel | undefined, now: number): LatLon {
  const instead = 'Start from a port instead';
  if (!vessel?.fix) throw unroutable('no_position', `This vessel has no position. ${instead}`);
  if (!isStale(vessel.fix, now)) return vessel.fix;
  const heard = formatAgo(vessel.fix.at, now);
  throw unroutable('position_stale', `Position stale: last reported ${heard}. ${instead}`);
}

/** A ship in port sails from that port, unless it is the one that she is still to enter. */
function lastCallOf(vessel: LiveVessel | undefined, destination?: Port) {
  const { locode, lastLocode } = vessel?.call ?? {};
  return locode && locode !== (destination && trafficLocode(destination)) ? locode : lastLocode;
}

async function callBefore({ db, ports }: Services, vessel?: LiveVessel, lastPort?: Port) {
  const passedOver = (locode?: string) => isPassedOver(locode, vessel?.particulars.segment);
  if (!vessel || !passedOver(lastPort?.locode)) return undefined;
  const calls = await listCalls(db, vessel.key);
  const call = calls.find(({ locode, area }) => area === 'berth' && !passedOver(locode));
  return call && ports.find(call.locode);
}

export async function resolveVoyage(services: Services, request: RouteRequest): Promise<Voyage> {
  const { fleet, ports } = services;
  function portNamed(code: string | undefined) {
    const port = code ? ports.find(code) : undefined;
    if (code && !port) throw notFound(`Port ${code}`);
    return port;
  }

  const departAt = services.now();
  const vessel = request.imo ? requireVessel(fleet, request.imo) : undefined;
  const origin = portNamed(request.fromLocode);
  const destination = portNamed(request.destLocode);
  const to = destination ?? request.to;
  if (!to) throw notFound('Destination');
  const lastPort =
    portNamed(request.lastPortLocode) ??
    origin ??
    ports.find(lastCallOf(vessel, destination) ?? '');
  const speedKn = request.speedKn ?? defaultSpeed(vessel?.fix?.sogKn);
  const burn = typicalBurn(vessel?.particulars, vessel && loadConditionOf(vessel));
  return {
    vessel,
    ship: {
      loaM: request.loaM ?? vessel?.particulars.loaM,
      beamM: request.beamM ?? vessel?.particulars.beamM,
      draughtM: request.draughtM ?? vessel?.draughtM,
    },
    from: origin ?? request.from ?? livePosition(vessel, departAt),
    to,
    origin,
    destination,
    lastPort,
    portBefore:
      portNamed(request.portBeforeLocode) ?? (await callBefore(services, vessel, lastPort)),
    departAt,
    speedKn,
    consumptionTPerDay: request.consumptionTPerDay ?? consumptionAt(burn, speedKn),
    grade: request.grade,
  };
}
