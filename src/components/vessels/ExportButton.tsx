import { useState } from 'react';
import { useCsvExport } from '../../hooks/useCsvExport';
import { Button } from '../common';

interface Props {
  path: string;
  /** Of the file, without its ending. */
  name: string;
  params?: Record<string, string | undefined>;
  kind?: 'secondary' | 'plain';
}

export function ExportButton({ path, name, params, kind = 'secondary' }: Props) {
  const exportCsv = useCsvExport();
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    await exportCsv(path, name, params);
    setBusy(false);
  }
  return (
    <Button
      kind={kind}
      icon="tray-arrow-down"
      label="Export"
      aria-label="Export CSV"
      busy={busy}
      onPress={run}
    />
  );
}
