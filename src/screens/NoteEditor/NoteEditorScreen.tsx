import { Screen } from '../../components/Screen';

// SCAFFOLD
export function NoteEditorScreen() {
  return <Screen title="NoteEditor">{null}</Screen>;
}
