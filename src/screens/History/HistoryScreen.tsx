import { Screen } from '../../components/Screen';

// SCAFFOLD
export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
