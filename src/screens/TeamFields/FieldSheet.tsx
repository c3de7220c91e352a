import * as z from 'zod';
import { type Field, newFieldSchema } from '../../../domain/fields';
import { splitChoices } from '../../../domain/vessels/filters';
import { ChoiceChips, TextField } from '../../components/common';
import { FIELD_TYPE_CHOICES, SUBJECT_TYPE_CHOICES } from '../../components/fields/typeChoices';
import { FormSheet } from '../../components/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useChangeFieldMutation, useCreateFieldMutation } from '../../store/fieldsApi';

const formSchema = z.preprocess(
  (typed: { type: string; choices: string }) => ({
    ...typed,
    choices: typed.type === 'choice' ? splitChoices(typed.choices.replaceAll('\n', ',')) : [],
  }),
  newFieldSchema,
);

/** Changes a field or, without one, defines a new one. */
export function FieldSheet({ field, onClose }: { field?: Field; onClose(): void }) {
  const [createField] = useCreateFieldMutation();
  const [changeField] = useChangeFieldMutation();
  const form = useForm({
    schema: formSchema,
    initialValues: {
      name: field?.name ?? '',
      subjectType: field?.subjectType ?? 'vessel',
      type: field?.type ?? 'text',
      choices: field?.choices.join('\n') ?? '',
    },
    async onSubmit(values) {
      const choices = values.type === 'choice' ? values.choices : undefined;
      const saving = field
        ? changeField({ id: field.id, name: values.name, choices })
        : createField(values);
      await saving.unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      title={field ? 'Edit field' : 'New field'}
      submitLabel={field ? 'Save' : 'Create field'}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Name"
        hint="A spreadsheet column with this heading fills the field."
        {...form.field('name')}
      />
      {!field && (
        <>
          <ChoiceChips
            label="For"
            choices={SUBJECT_TYPE_CHOICES}
            value={form.values.subjectType}
            onChange={subjectType => form.set('subjectType', subjectType)}
          />
          <ChoiceChips
            label="Type"
            choices={FIELD_TYPE_CHOICES}
            value={form.values.type}
            onChange={type => form.set('type', type)}
          />
        </>
      )}
      {form.values.type === 'choice' && (
        <TextField
          multiline
          numberOfLines={4}
          label="Choices"
          hint="One on each line."
          {...form.field('choices')}
          onSubmitEditing={undefined}
        />
      )}
    </FormSheet>
  );
}
