import type { VesselDetail } from '../../../domain/vessels/vessel';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import { describeState } from '../voyage/describe';
import { describeVessel } from './describe';
import { sameName } from './names';

export function describeDetail(services: Services, vessel: LiveVessel): VesselDetail {
  const isOther = (name: string) => !sameName(name, vessel.particulars.name ?? '');
  return {
    ...describeVessel(vessel, services.now()),
    broadcastName: vessel.name !== null && isOther(vessel.name) ? vessel.name : null,
    formerNames: vessel.formerNames.filter(isOther),
    state: describeState(services, vessel),
    source: services.settings.AIS_SOURCE ?? null,
  };
}
