import type { VesselState } from '../../../domain/voyage/state';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';

export function describeState(_services: Services, vessel: LiveVessel): VesselState {
  // SCAFFOLD
  return {
    imo: vessel.imo,
    lastPortLocode: vessel.call?.lastLocode ?? null,
    reportedDestLocode: null,
    predictedDestLocode: null,
    loadCondition: 'unknown',
    etaPredicted: null,
  };
}
