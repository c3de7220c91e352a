import { Screen } from '../../components/Screen';

// SCAFFOLD
export function TeamFieldsScreen() {
  return <Screen title="TeamFields">{null}</Screen>;
}
