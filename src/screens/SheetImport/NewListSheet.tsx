import { LIST_COLOURS, type ListType, type NewList, newListSchema } from '../../../domain/lists';
import { TextField } from '../../components/common';
import { FormSheet } from '../../components/FormSheet';
import { ColourChoice } from '../../components/lists/ColourChoice';
import { useForm } from '../../hooks/useForm';

interface Props {
  type: ListType;
  fileName: string;
  onSave(list: NewList): Promise<void>;
  onClose(): void;
}

export function NewListSheet({ type, fileName, onSave, onClose }: Props) {
  const [, name = ''] = /^(.+)\.\w+$/.exec(fileName) ?? [];
  const form = useForm({
    schema: newListSchema,
    initialValues: { type, name, colour: LIST_COLOURS.Orange },
    onSubmit: onSave,
  });
  return (
    <FormSheet title="New list" submitLabel="Create and import" form={form} onClose={onClose}>
      <TextField autoFocus label="Name" {...form.field('name')} />
      <ColourChoice value={form.values.colour} onChange={colour => form.set('colour', colour)} />
    </FormSheet>
  );
}
