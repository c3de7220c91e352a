import { useState } from 'react';
import { type Field, FIELD_TYPE_LABELS, type FieldType } from '../../../domain/fields';
import {
  Button,
  Confirm,
  EmptyState,
  IconButton,
  type IconName,
  Loaded,
  Row,
  Section,
  Txt,
} from '../../components/common';
import { SUBJECT_TYPE_CHOICES } from '../../components/fields/typeChoices';
import { Screen } from '../../components/Screen';
import { useWorkspace } from '../../hooks/useSession';
import { useDeleteFieldMutation, useFieldsQuery } from '../../store/fieldsApi';
import { FieldSheet } from './FieldSheet';

const ICONS: Record<FieldType, IconName> = {
  text: 'format-text',
  number: 'pound',
  date: 'calendar-outline',
  choice: 'format-list-checks',
};

type Dialog = { kind: 'edit'; field?: Field } | { kind: 'delete'; field: Field };

function FieldRow({ field, onOpen }: { field: Field; onOpen(dialog: Dialog): void }) {
  const { name, type, choices } = field;
  const controls = useWorkspace().isAdmin && (
    <>
      <IconButton
        label={`Edit ${name}`}
        icon="pencil-outline"
        onPress={() => onOpen({ kind: 'edit', field })}
      />
      <IconButton
        label={`Delete ${name}`}
        icon="delete-outline"
        onPress={() => onOpen({ kind: 'delete', field })}
      />
    </>
  );
  const caption = type === 'choice' ? choices.join(', ') : FIELD_TYPE_LABELS[type];
  return <Row icon={ICONS[type]} title={name} caption={caption} controls={controls} />;
}

function FieldGroups({ fields, onOpen }: { fields: Field[]; onOpen(dialog: Dialog): void }) {
  return SUBJECT_TYPE_CHOICES.map(({ value, label }) => {
    const group = fields.filter(field => field.subjectType === value);
    return (
      group.length > 0 && (
        <Section key={value} title={label}>
          {group.map(field => (
            <FieldRow key={field.id} field={field} onOpen={onOpen} />
          ))}
        </Section>
      )
    );
  });
}

export function TeamFieldsScreen() {
  const { team, isAdmin } = useWorkspace();
  const query = useFieldsQuery();
  const [deleteField] = useDeleteFieldMutation();
  const [dialog, setDialog] = useState<Dialog>();
  const close = () => setDialog(undefined);
  const create = { label: 'New field', onPress: () => setDialog({ kind: 'edit' }) };

  return (
    <Screen
      title="Team fields"
      subtitle={`Private to ${team.name}`}
      footer={isAdmin && !!query.currentData?.length && <Button icon="plus" {...create} />}
    >
      <Loaded query={query} what="This page">
        {fields =>
          fields.length === 0 ? (
            <EmptyState
              icon="table-column-plus-after"
              title="No team fields yet"
              text="An admin can add your own facts to vessels and ports, such as owner, charterer or open date."
              action={isAdmin ? create : undefined}
            />
          ) : (
            <>
              <Txt variant="small" quiet>
                Members fill these in on a vessel or port, or from a spreadsheet. They filter
                Search, and are columns in lists and exports.
              </Txt>
              <FieldGroups fields={fields} onOpen={setDialog} />
            </>
          )
        }
      </Loaded>
      {dialog?.kind === 'edit' && <FieldSheet field={dialog.field} onClose={close} />}
      {dialog?.kind === 'delete' && (
        <Confirm
          title={`Delete ${dialog.field.name}?`}
          text={`Its value on every ${dialog.field.subjectType} goes too, for the whole team. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteField(dialog.field.id).unwrap()}
          onClose={close}
        />
      )}
    </Screen>
  );
}
