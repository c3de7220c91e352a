import { useState } from 'react';
import { Confirm, IconButton } from '../common';

interface Props {
  verb?: 'Delete' | 'Discard';
  /** "note", "task". */
  noun: string;
  /** Tells it from its neighbours for a screen reader. */
  name?: string;
  /** What will be lost. */
  warning: string;
  onConfirm(): unknown;
}

/** A bin that asks first. */
export function DeleteButton({ verb = 'Delete', noun, name = noun, warning, onConfirm }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        label={`${verb} ${name}`}
        icon="trash-can-outline"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`${verb} this ${noun}?`}
          text={warning}
          confirmLabel={verb}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
