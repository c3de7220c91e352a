import { Screen } from '../../components/Screen';

// SCAFFOLD
export function PortScreen() {
  return <Screen title="Port">{null}</Screen>;
}
