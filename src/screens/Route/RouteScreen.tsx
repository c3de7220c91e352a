import { Screen } from '../../components/Screen';

// SCAFFOLD
export function RouteScreen() {
  return <Screen title="Route">{null}</Screen>;
}
