import { Screen } from '../../components/Screen';

// SCAFFOLD
export function SheetImportScreen() {
  return <Screen title="SheetImport">{null}</Screen>;
}
