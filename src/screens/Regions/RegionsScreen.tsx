import { Screen } from '../../components/Screen';

// SCAFFOLD
export function RegionsScreen() {
  return <Screen title="Regions">{null}</Screen>;
}
