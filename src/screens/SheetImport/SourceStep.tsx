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
  const [oversize, setOversize] = useState<string>();
  const { label, heading, example } = WORDS[type];

  async function chooseFile() {
    const file = await files.pick?.('.csv,.tsv,.txt,.xlsx');
    if (!file) return;
    const fits = file.sizeBytes <= SHEET_LIMIT_MB * 2 ** 20;
    setOversize(fits ? undefined : `${file.name} is over the limit of ${SHEET_LIMIT_MB} MB.`);
    if (fits) await sheet.read({ fileName: file.name, content: file.content });
  }

  if (sheet.busy) return <Spinner />;
  return (
    <>
      <Notice tone="error" text={oversize} />
      <ReadingFailure sheet={sheet} />
      {files.pick && (
        <EmptyState
          icon="file-table-outline"
          title="Upload CSV or XLSX"
          text={`It needs a column headed ${heading}. Its other columns can fill your team's fields.`}
          action={{ label: 'Choose a file', onPress: chooseFile }}
        />
      )}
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
        kind={files.pick ? 'secondary' : 'primary'}
        label="Preview"
        disabled={pasted.trim() === ''}
        onPress={() => sheet.read({ fileName: 'Pasted text', content: pasted })}
      />
    </>
  );
}
