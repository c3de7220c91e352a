import { useState } from 'react';
import { messageOf } from '../../services/failure';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  /** A failure is shown and keeps the question open. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function Confirm({ title, text, confirmLabel, onConfirm, onClose }: Props) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function confirm() {
    setBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
      setBusy(false);
    }
  }

  const buttons = (
    <>
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={confirm} />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Txt>{text}</Txt>
      <Notice tone="error" text={failure} />
    </Sheet>
  );
}
