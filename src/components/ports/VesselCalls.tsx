import type { VesselDetail } from '../../../domain/vessels/vessel';

// SCAFFOLD
export function VesselCalls(_props: { vessel: VesselDetail }) {
  return null;
}
