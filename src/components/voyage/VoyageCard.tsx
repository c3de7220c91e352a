import type { VesselDetail } from '../../../domain/vessels/vessel';

// SCAFFOLD
export function VoyageCard(_props: { vessel: VesselDetail }) {
  return null;
}
