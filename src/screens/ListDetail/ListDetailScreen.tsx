import { Screen } from '../../components/Screen';

// SCAFFOLD
export function ListDetailScreen() {
  return <Screen title="ListDetail">{null}</Screen>;
}
