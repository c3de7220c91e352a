import type { Vessel } from '../../../domain/vessels/vessel';

// SCAFFOLD
export function VesselPickerSheet(_props: {
  title: string;
  onPick(vessel: Vessel): void;
  onClose(): void;
}) {
  return null;
}
