import { useState } from 'react';
import type { ListType } from '../../../domain/lists';
import type { PreviewQuery, SheetPreview } from '../../../domain/sheets';
import { usePreviewSheetMutation } from '../../store/sheetsApi';

/** A sheet, and all that the user has said about how to read it. */
export interface Reading extends Pick<PreviewQuery, 'fileName' | 'dates' | 'decimal'> {
  content: ArrayBuffer | string;
  /** What each column fills, by its place. */
  uses?: Record<number, string>;
}

/** A reading that fails leaves the last good preview in place, and can be amended and tried again. */
export function useSheetPreview(type: ListType) {
  const [previewSheet, { isLoading, error, reset }] = usePreviewSheetMutation();
  const [shown, setShown] = useState<{ reading: Reading; preview: SheetPreview }>();
  const [tried, setTried] = useState<Reading>();

  async function read(reading: Reading) {
    const { content, uses = {}, ...given } = reading;
    const pairs = Object.entries(uses).map(pair => pair.join(':'));
    setTried(reading);
    const { data } = await previewSheet({ content, query: { ...given, type, uses: pairs.join() } });
    if (data) setShown({ reading, preview: data });
  }

  return {
    ...shown,
    busy: isLoading,
    error,
    read,
    amend: (change: Partial<Reading>) => tried && read({ ...tried, ...change }),
    assignColumn: (place: number, use: string) =>
      shown && read({ ...shown.reading, uses: { ...shown.reading.uses, [place]: use } }),
    startAgain() {
      reset();
      setShown(undefined);
    },
  };
}
export type SheetState = ReturnType<typeof useSheetPreview>;
