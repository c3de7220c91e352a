import { useState } from 'react';
import type { ListType } from '../../../domain/lists';
import { SHEET_LIMIT_MB } from '../../../domain/sheets';
import { Button, EmptyState, Notice, Spinner, TextField } from '../../components/common';
import { usePlatform } from '../../services/platform';
import { ReadingFailure } from './ReadingFailure';
import type { SheetState } from './useSheetPreview';

const WORDS = {
  vessel: {
    label: 'Paste IMOs or names',
    heading: 'IMO, MMSI or Name',
    example: '9632820\nSeasmile',
  },
  port: { label: 'Paste locodes or names', heading: 'Locode or Port', example: 'NLRTM\nSingapore' },
};

interface Props {
  type: ListType;
  sheet: SheetState;
  pasted: string;
  onPaste(text: string): void;
}

export function SourceStep({ type, sheet, pasted, onPaste }: Props) {
  const { files } = usePlatform();
  const [fileError, setFileError] = useState<string>();
  const { label, heading, example } = WORDS[type];

  async function chooseFile() {
    setFileError(undefined);
    try {
      const file = await files.pickSpreadsheet();
      if (!file) return;
      if (file.sizeBytes > SHEET_LIMIT_MB * 2 ** 20) {
        setFileError(`${file.name} is over the limit of ${SHEET_LIMIT_MB} MB.`);
        return;
      }
      await sheet.read({ fileName: file.name, content: await file.readBytes() });
    } catch {
      setFileError('The file could not be opened. Save it on this device and choose it again.');
    }
  }

  if (sheet.busy) return <Spinner />;
  return (
    <>
      <Notice tone="error" text={fileError} />
      <ReadingFailure sheet={sheet} />
      <EmptyState
        icon="file-table-outline"
        title="Upload CSV or XLSX"
        text={`It needs a column headed ${heading}. Its other columns can fill your team's fields.`}
        action={{ label: 'Choose a file', onPress: chooseFile }}
      />
      <TextField
        multiline
        numberOfLines={6}
        label={label}
        placeholder={example}
        hint="One on each line, or cells copied with their header row. You see a preview before anything is saved."
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={onPaste}
      />
      <Button
        kind="secondary"
        label="Preview"
        disabled={pasted.trim() === ''}
        onPress={() => sheet.read({ fileName: 'Pasted text', content: pasted })}
      />
    </>
  );
}
