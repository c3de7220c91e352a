import type { ReactNode } from 'react';
import { Button, Notice, Sheet } from './common';

interface Props {
  title: string;
  submitLabel?: string;
  form: { dirty: boolean; busy: boolean; failure?: string; submit(): void };
  onClose(): void;
  children: ReactNode;
}

/** A sheet around the fields of a `useForm`, with its failure and its button kept in view. */
export function FormSheet({ title, submitLabel = 'Save', form, onClose, children }: Props) {
  const footer = (
    <>
      <Notice tone="error" text={form.failure} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} dirty={form.dirty} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}
