import { Screen } from '../../components/Screen';

// SCAFFOLD
export function TasksScreen() {
  return <Screen title="Tasks">{null}</Screen>;
}
