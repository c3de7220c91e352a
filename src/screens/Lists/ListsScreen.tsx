import { Screen } from '../../components/Screen';

// SCAFFOLD
export function ListsScreen() {
  return <Screen title="Lists">{null}</Screen>;
}
