import { Screen } from '../../components/Screen';

// SCAFFOLD
export function AlertsScreen() {
  return <Screen title="Alerts">{null}</Screen>;
}
