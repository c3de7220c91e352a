import { Screen } from '../../components/Screen';

// SCAFFOLD
export function MoreScreen() {
  return <Screen title="More">{null}</Screen>;
}
