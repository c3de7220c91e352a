import { Screen } from '../../components/Screen';

// SCAFFOLD
export function TeamSettingsScreen() {
  return <Screen title="TeamSettings">{null}</Screen>;
}
