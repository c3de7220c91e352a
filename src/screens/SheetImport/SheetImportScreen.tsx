import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { ListType } from '../../../domain/lists';
import { ChoiceChips, Waiting } from '../../components/common';
import { SUBJECT_TYPE_CHOICES } from '../../components/fields/typeChoices';
import { Screen } from '../../components/Screen';
import { useScreenParams } from '../../hooks/useScreen';
import { useListQuery } from '../../store/listsApi';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useSheetPreview } from './useSheetPreview';

const TITLE = 'Import a spreadsheet';

export function SheetImportScreen() {
  const listId = useScreenParams<'SheetImport'>()?.listId;
  const listQuery = useListQuery(listId ?? skipToken);
  const list = listQuery.currentData;
  const [chosenType, setType] = useState<ListType>('vessel');
  const [pasted, setPasted] = useState('');
  const type = list?.type ?? chosenType;
  const sheet = useSheetPreview(type);

  if (sheet.preview) return <PreviewStep {...{ list, type, sheet }} preview={sheet.preview} />;
  if (listId && !list) {
    return (
      <Screen title={TITLE}>
        <Waiting query={listQuery} what="This list" />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle={`Into ${list?.name ?? 'a new list'}`}>
      {!list && (
        <ChoiceChips
          label="A list of"
          choices={SUBJECT_TYPE_CHOICES}
          value={type}
          onChange={setType}
        />
      )}
      <SourceStep {...{ type, sheet, pasted }} onPaste={setPasted} />
    </Screen>
  );
}
