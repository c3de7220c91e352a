import { useState } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { type Field, type FieldValues, valueSchemaOf } from '../../../domain/fields';
import type { NamedSubject } from '../../../domain/subjects';
import { unlessBlank } from '../../../domain/vessels/filters';
import { useForm } from '../../hooks/useForm';
import { useFillFieldsMutation } from '../../store/fieldsApi';
import { ChoiceChips, Column, DateField, IconButton, Inline, TextField, Txt } from '../common';
import { FormSheet } from '../FormSheet';
import { asChoices } from '../vessels/filterControls';

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

interface InputProps {
  field: Field;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

function FieldInput({ field, ...input }: InputProps) {
  const { value, error, onChangeText: onChange } = input;
  const label = field.name;
  switch (field.type) {
    case 'text':
      return <TextField label={label} {...input} />;
    case 'number':
      return <TextField label={label} keyboardType={SIGNED_KEYPAD} {...input} />;
    case 'choice': {
      const choices = [{ value: '', label: 'Not set' }, ...asChoices(field.choices)];
      return <ChoiceChips {...{ label, choices, value, onChange }} />;
    }
    case 'date':
      return (
        <Inline style={{ alignItems: 'flex-end' }}>
          <Column fill>
            <DateField mode="date" {...{ label, value, error, onChange }} />
          </Column>
          {!!value && (
            <IconButton label={`Clear ${label}`} icon="close" onPress={() => onChange('')} />
          )}
        </Inline>
      );
  }
}

interface Props {
  subject: NamedSubject;
  fields: Field[];
  values: FieldValues;
  onClose(): void;
}

export function ValuesSheet({ subject, fields, values, onClose }: Props) {
  const [fill] = useFillFieldsMutation();
  const [initialValues] = useState(() =>
    Object.fromEntries(fields.map(({ id }) => [id, String(values[id] ?? '')])),
  );
  const form = useForm({
    schema: z.object(
      Object.fromEntries(fields.map(field => [field.id, unlessBlank(valueSchemaOf(field))])),
    ),
    initialValues,
    async onSubmit(typed) {
      // Only what was changed here is sent, so that a colleague's edit of another field stands.
      const changed = fields
        .filter(({ id }) => String(typed[id] ?? '') !== (initialValues[id] ?? ''))
        .map(({ id }) => [id, typed[id] ?? null]);
      await fill({ ...subject, values: Object.fromEntries(changed) }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet title={subject.subjectName} form={form} onClose={onClose}>
      <Txt variant="small" quiet>
        Only your team sees these values.
      </Txt>
      {fields.map(field => (
        <FieldInput key={field.id} field={field} {...form.field(field.id)} />
      ))}
    </FormSheet>
  );
}
