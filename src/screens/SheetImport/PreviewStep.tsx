import { useState } from 'react';
import type { List, ListType } from '../../../domain/lists';
import {
  type Picks,
  rowsToImport,
  type SheetImport,
  type SheetPreview,
} from '../../../domain/sheets';
import { countOf } from '../../../domain/text';
import { Button, Notice } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useBanner } from '../../hooks/useBanner';
import { useScreenNavigation } from '../../hooks/useScreen';
import { messageOf } from '../../services/failure';
import { useImportSheetMutation } from '../../store/sheetsApi';
import { ColumnUses } from './ColumnUses';
import { NewListSheet } from './NewListSheet';
import { PreviewRows } from './PreviewRows';
import { Problems } from './Problems';
import { ReadingFailure } from './ReadingFailure';
import type { SheetState } from './useSheetPreview';

interface Props {
  list: List | undefined;
  type: ListType;
  sheet: SheetState;
  preview: SheetPreview;
}

export function PreviewStep({ list, type, sheet, preview }: Props) {
  const navigation = useScreenNavigation();
  const showBanner = useBanner();
  const [importSheet, { isLoading, error }] = useImportSheetMutation();
  const [picks, setPicks] = useState<Picks>({});
  const [accepted, setAccepted] = useState<SheetPreview>();
  const [naming, setNaming] = useState(false);

  const fileName = sheet.reading?.fileName ?? '';
  const rows = rowsToImport(preview, picks);
  const imported = countOf(new Set(rows.map(row => row.subjectId)).size, type);
  const blocked = preview.problems.length > 0 && accepted !== preview;

  async function save(target: SheetImport['list']) {
    const { id } = await importSheet({ list: target, fields: preview.fields, rows }).unwrap();
    showBanner({ icon: 'check', title: `${imported} imported` });
    navigation.popTo('ListDetail', { id });
  }

  const footer = (
    <>
      <ReadingFailure sheet={sheet} />
      <Notice tone="error" text={list && error && messageOf(error)} />
      <Button
        label={`Import ${imported}`}
        busy={isLoading || sheet.busy}
        disabled={blocked || rows.length === 0}
        onPress={() => (list ? save({ id: list.id }).catch(() => {}) : setNaming(true))}
      />
    </>
  );

  return (
    <Screen
      title="Preview"
      subtitle={`${fileName} · nothing is saved yet`}
      actions={[{ label: 'Start again', icon: 'restart', onPress: sheet.startAgain }]}
      footer={footer}
    >
      {preview.notes.map(note => (
        <Notice key={note} text={note} />
      ))}
      {preview.problems.length > 0 && (
        <Problems
          problems={preview.problems}
          accepted={!blocked}
          onAccept={yes => setAccepted(yes ? preview : undefined)}
        />
      )}
      {preview.columns.length > 0 && (
        <ColumnUses type={type} preview={preview} onChoose={sheet.assignColumn} busy={sheet.busy} />
      )}
      <PreviewRows preview={preview} picks={picks} onPick={setPicks} />
      {naming && (
        <NewListSheet
          type={type}
          fileName={fileName}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
