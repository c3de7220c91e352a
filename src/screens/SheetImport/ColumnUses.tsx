import { useState } from 'react';
import type { ListType } from '../../../domain/lists';
import { type SheetField, type SheetPreview, SKIP_COLUMN } from '../../../domain/sheets';
import { ChoiceChips, Row, Section, Sheet, Txt } from '../../components/common';
import { FIELD_TYPE_CHOICES } from '../../components/fields/typeChoices';
import { useFields } from '../../hooks/useFields';
import { useWorkspace } from '../../hooks/useSession';
import { FirstFew } from './FirstFew';

function describeUse(field: SheetField | undefined): string {
  if (!field) return 'Not imported';
  return field.id
    ? `Fills the ${field.type} field "${field.name}"`
    : `Becomes a new ${field.type} field`;
}

interface Props {
  type: ListType;
  preview: SheetPreview;
  /** The sheet is being read again. */
  busy: boolean;
  onChoose(place: number, use: string): void;
}

export function ColumnUses({ type, preview, busy, onChoose }: Props) {
  const fields = useFields(type).map(({ id, name }) => ({ value: id, label: name }));
  const { isAdmin } = useWorkspace();
  const [open, setOpen] = useState<SheetPreview['columns'][number]>();
  const fieldAt = (place?: number) => preview.fields.find(field => field.place === place);
  const current = fieldAt(open?.place);
  const choosing = {
    value: current?.id ?? current?.type ?? SKIP_COLUMN,
    onChange(use: string) {
      if (open) onChoose(open.place, use);
      setOpen(undefined);
    },
  };

  return (
    <Section title="Columns">
      <FirstFew items={preview.columns} atFirst={6}>
        {column => (
          <Row
            key={column.place}
            icon={fieldAt(column.place) ? 'check-circle' : 'circle-outline'}
            title={column.heading}
            caption={describeUse(fieldAt(column.place))}
            onPress={() => setOpen(column)}
          />
        )}
      </FirstFew>
      {open && !busy && (
        <Sheet title={open.heading} onClose={() => setOpen(undefined)}>
          <ChoiceChips
            label="This column fills"
            choices={[{ value: SKIP_COLUMN, label: 'Nothing' }, ...fields]}
            {...choosing}
          />
          {isAdmin ? (
            <ChoiceChips<string>
              label="Or becomes a new team field"
              choices={FIELD_TYPE_CHOICES}
              {...choosing}
            />
          ) : (
            <Txt variant="small" quiet>
              A team admin can add a field for it.
            </Txt>
          )}
        </Sheet>
      )}
    </Section>
  );
}
