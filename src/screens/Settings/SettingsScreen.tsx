import { Screen } from '../../components/Screen';

// SCAFFOLD
export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
