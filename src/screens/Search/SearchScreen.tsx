import { Screen } from '../../components/Screen';

// SCAFFOLD
export function SearchScreen() {
  return <Screen title="Search">{null}</Screen>;
}
