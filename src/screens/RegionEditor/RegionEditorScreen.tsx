import { Screen } from '../../components/Screen';

// SCAFFOLD
export function RegionEditorScreen() {
  return <Screen title="RegionEditor">{null}</Screen>;
}
