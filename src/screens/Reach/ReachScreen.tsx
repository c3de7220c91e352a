import { Screen } from '../../components/Screen';

// SCAFFOLD
export function ReachScreen() {
  return <Screen title="Reach">{null}</Screen>;
}
