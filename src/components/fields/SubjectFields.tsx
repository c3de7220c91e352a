import { useState } from 'react';
import { type Field, formatFieldValue } from '../../../domain/fields';
import type { NamedSubject } from '../../../domain/subjects';
import { useFields } from '../../hooks/useFields';
import { useFieldValuesQuery } from '../../store/fieldsApi';
import { Card, DetailRow, IconButton, Loaded, Section, Txt } from '../common';
import { ValuesSheet } from './ValuesSheet';

function Values({ subject, fields }: { subject: NamedSubject; fields: Field[] }) {
  const query = useFieldValuesQuery(subject);
  const [editing, setEditing] = useState(false);
  const edit = query.currentData && (
    <IconButton label="Edit team fields" icon="pencil-outline" onPress={() => setEditing(true)} />
  );
  const notSet = (
    <Txt variant="small" quiet>
      Not set
    </Txt>
  );

  return (
    <Section title="Team fields" action={edit}>
      <Loaded query={query} what="This">
        {({ values }) => (
          <Card>
            {fields.map(field => (
              <DetailRow
                key={field.id}
                label={field.name}
                value={formatFieldValue(field, values[field.id])}
              >
                {field.id in values ? undefined : notSet}
              </DetailRow>
            ))}
            {editing && (
              <ValuesSheet {...{ subject, fields, values }} onClose={() => setEditing(false)} />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

/** The team's own fields of a vessel or port. Nothing shows until an admin has defined one. */
export function SubjectFields({ subject }: { subject: NamedSubject }) {
  const fields = useFields(subject.subjectType);
  return fields.length > 0 && <Values subject={subject} fields={fields} />;
}
