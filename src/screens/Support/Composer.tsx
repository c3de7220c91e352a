import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { type NewSupportMessage, newSupportMessageSchema } from '../../../domain/support';
import { Button, Inline, Notice, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useWriteToSupportMutation } from '../../store/supportApi';

export function Composer() {
  const [write] = useWriteToSupportMutation();
  const unconfirmed = useRef<NewSupportMessage>(undefined);
  const form = useForm({
    schema: newSupportMessageSchema,
    initialValues: { text: '' },
    async onSubmit({ text }) {
      // The same text keeps its id, so that trying again after a lost reply sends it once.
      if (unconfirmed.current?.text !== text) unconfirmed.current = { id: uuid(), text };
      await write(unconfirmed.current).unwrap();
      unconfirmed.current = undefined;
      form.reset();
    },
  });

  return (
    <>
      <Notice tone="error" text={form.failure} />
      <Inline>
        <TextField
          hideLabel
          multiline
          numberOfLines={2}
          label="Message"
          placeholder="Write a message"
          {...form.field('text')}
          onSubmitEditing={undefined}
          style={styles.field}
        />
        <Button label="Send" busy={form.busy} onPress={form.submit} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
