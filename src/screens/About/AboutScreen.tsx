import { Screen } from '../../components/Screen';

// SCAFFOLD
export function AboutScreen() {
  return <Screen title="About">{null}</Screen>;
}
