import { Screen } from '../../components/Screen';

// SCAFFOLD
export function SupportScreen() {
  return <Screen title="Support">{null}</Screen>;
}
