import { type List, LIST_COLOURS, type ListType, newListSchema } from '../../../domain/lists';
import { useForm } from '../../hooks/useForm';
import { useChangeListMutation, useCreateListMutation } from '../../store/listsApi';
import { type Choice, ChoiceChips, TextField } from '../common';
import { FormSheet } from '../FormSheet';
import { ColourChoice } from './ColourChoice';

const TYPES: Choice<ListType>[] = [
  { value: 'vessel', label: 'Vessels' },
  { value: 'port', label: 'Ports' },
];

interface Props {
  /** The list to rename. Without it, a new one is made. */
  list?: List;
  /** What a new list starts with. */
  content?: { type: ListType; name?: string; itemIds(): string[] | Promise<string[]> };
  onSaved?(list: List): void;
  onClose(): void;
}

export function ListSheet({ list, content, onSaved, onClose }: Props) {
  const [createList] = useCreateListMutation();
  const [changeList] = useChangeListMutation();
  const given = list ?? content;
  const form = useForm({
    schema: newListSchema,
    initialValues: {
      name: given?.name ?? '',
      type: given?.type ?? 'vessel',
      colour: list?.colour ?? LIST_COLOURS.Orange,
    },
    async onSubmit(values) {
      const saving = list
        ? changeList({ id: list.id, name: values.name, colour: values.colour })
        : createList({ ...values, itemIds: (await content?.itemIds()) ?? [] });
      const saved = await saving.unwrap();
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <FormSheet
      title={list ? 'Edit list' : 'New list'}
      submitLabel={list ? 'Save' : 'Create list'}
      form={form}
      onClose={onClose}
    >
      <TextField autoFocus label="Name" {...form.field('name')} />
      {!given && (
        <ChoiceChips
          label="Type"
          choices={TYPES}
          value={form.values.type}
          onChange={type => form.set('type', type)}
        />
      )}
      <ColourChoice value={form.values.colour} onChange={colour => form.set('colour', colour)} />
    </FormSheet>
  );
}
