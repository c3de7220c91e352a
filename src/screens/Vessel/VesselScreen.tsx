import { Screen } from '../../components/Screen';

// SCAFFOLD
export function VesselScreen() {
  return <Screen title="Vessel">{null}</Screen>;
}
