import { Screen } from '../../components/Screen';

// SCAFFOLD
export function RuleEditorScreen() {
  return <Screen title="RuleEditor">{null}</Screen>;
}
