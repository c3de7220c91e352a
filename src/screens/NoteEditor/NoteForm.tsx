import { useMemo, useState } from 'react';
import * as z from 'zod';
import { EMPTY_NOTE, MAX_NOTE_CHARS, noteTextSchema } from '../../../domain/notes';
import { formatNumber } from '../../../domain/text';
import { Button, Confirm, Notice, TextField } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useScreenNavigation } from '../../hooks/useScreen';
import type { DraftTarget } from '../../services/unsentNotes';
import { PhotoSection } from './PhotoSection';
import { type NoteContent, useDraftKeeping } from './useDraftKeeping';
import { useDraftPhotos } from './useDraftPhotos';
import { usePublish } from './usePublish';

interface Props {
  title: string;
  target: DraftTarget;
  /** What there is without any draft: nothing, or the note that is being edited. */
  original: NoteContent;
  initial: NoteContent;
}

export function NoteForm({ title, target, original, initial }: Props) {
  const { goBack } = useScreenNavigation();
  const publish = usePublish();
  const attached = useDraftPhotos(initial.photos);
  const { photos } = attached;
  const [discarding, setDiscarding] = useState(false);
  const needsText = photos.length === 0 && !target.taskId;

  const form = useForm({
    schema: z.object({ text: needsText ? noteTextSchema.min(1, EMPTY_NOTE) : noteTextSchema }),
    initialValues: { text: initial.text },
    async onSubmit({ text }): Promise<void> {
      await publish({ ...target, text, photos });
      await leave();
    },
  });
  const { text } = form.values;
  const content = useMemo(() => ({ ...target, text, photos }), [target, text, photos]);
  const draft = useDraftKeeping(content, original);
  const leave = (): Promise<void> => draft.forget().then(goBack);

  const footer = (
    <>
      <Notice tone="error" text={form.failure} />
      <Button
        label={target.noteId ? 'Save' : target.taskId ? 'Mark as done' : 'Post'}
        busy={form.busy}
        disabled={attached.preparing > 0}
        onPress={form.submit}
      />
    </>
  );
  const discard = {
    label: 'Discard draft',
    icon: 'trash-can-outline',
    onPress: () => setDiscarding(true),
  } as const;
  const count = `${formatNumber(text.length)} of ${formatNumber(MAX_NOTE_CHARS)}`;
  const tooLong = noteTextSchema.safeParse(text).error?.issues[0].message;

  return (
    <Screen
      title={title}
      subtitle={target.subjectName}
      actions={[draft.changed && discard]}
      footer={footer}
    >
      <Notice icon="clipboard-check-outline" title="Task" text={target.taskTitle} />
      <Notice tone="warning" text={draft.failure} />
      <TextField
        {...form.field('text')}
        multiline
        numberOfLines={7}
        label={target.taskId ? 'Note (optional)' : 'Note'}
        placeholder="What should the team know?"
        hint={draft.changed && !draft.failure ? `${count} · Draft saved on this device` : count}
        error={
          tooLong ? `${tooLong}. This has ${formatNumber(text.length)}.` : form.errorOf('text')
        }
        onSubmitEditing={undefined}
      />
      <PhotoSection {...attached} />
      {discarding && (
        <Confirm
          title="Discard this draft?"
          text="What you have written and attached here will be removed from this device."
          confirmLabel="Discard"
          onConfirm={leave}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
