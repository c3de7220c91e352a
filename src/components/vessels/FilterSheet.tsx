import { type Field, fieldParam } from '../../../domain/fields';
import { type FilterParams, RANGES, splitChoices } from '../../../domain/vessels/filters';
import { SEGMENTS, subSegmentsOf } from '../../../domain/vessels/segments';
import { useFields } from '../../hooks/useFields';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useSession';
import {
  Button,
  Column,
  DateField,
  Inline,
  Notice,
  Section,
  Sheet,
  TextField,
  Txt,
} from '../common';
import { asChoices, FlagChips, ManyChips, NumberRange } from './filterControls';
import { filterFormSchema, formName, LOAD_CHOICES, toFormValues } from './filterForm';

type Form = ReturnType<typeof useForm<FilterParams, FilterParams>>;

interface Props {
  filters: FilterParams;
  onChange(filters: FilterParams): void;
  onClose(): void;
}

const bind = (form: Form, name: string) => ({
  value: form.values[name] ?? '',
  onChange: (value: string) => form.set(name, value),
});

function SegmentChips({ form }: { form: Form }) {
  const chosen = splitChoices(form.values.subSegment);
  const offered = [...new Set([...subSegmentsOf(splitChoices(form.values.segment)), ...chosen])];

  function chooseSegments(segments: string) {
    const possible: string[] = subSegmentsOf(splitChoices(segments));
    form.set('segment', segments);
    form.set('subSegment', chosen.filter(name => possible.includes(name)).join(','));
  }

  return (
    <>
      <ManyChips
        label="Segment"
        choices={asChoices(SEGMENTS)}
        value={form.values.segment}
        onChange={chooseSegments}
      />
      <ManyChips label="Sub-segment" choices={asChoices(offered)} {...bind(form, 'subSegment')}>
        {offered.length === 0 && (
          <Txt variant="small" quiet>
            Choose a segment, such as Tanker, to see its sizes.
          </Txt>
        )}
      </ManyChips>
    </>
  );
}

function FieldFilter({ field, form }: { field: Field; form: Form }) {
  const name = (bound?: 'min' | 'max') => formName(fieldParam(field.id, bound));
  const label = field.name;
  switch (field.type) {
    case 'text':
      return <TextField label={label} placeholder="Contains" {...form.field(name())} />;
    case 'choice':
      return <ManyChips label={label} choices={asChoices(field.choices)} {...bind(form, name())} />;
    case 'number':
      return (
        <NumberRange label={label} min={form.field(name('min'))} max={form.field(name('max'))} />
      );
    case 'date':
      return (
        <Inline style={{ alignItems: 'flex-end' }}>
          <Column fill>
            <DateField mode="date" label={`${label} from`} {...bind(form, name('min'))} />
          </Column>
          <Column fill>
            <DateField mode="date" label={`${label} to`} {...bind(form, name('max'))} />
          </Column>
        </Inline>
      );
  }
}

export function FilterSheet({ filters, onChange, onClose }: Props) {
  const format = useFormat();
  const fields = useFields('vessel');

  function apply(chosen: FilterParams) {
    onChange(chosen);
    onClose();
  }
  const form = useForm({
    schema: filterFormSchema(fields, format),
    initialValues: toFormValues(filters, format),
    onSubmit: apply,
  });

  const buttons = (
    <Inline>
      <Button kind="plain" label="Clear all" onPress={() => apply({})} />
      <Column fill>
        <Button label="Apply filters" onPress={form.submit} />
      </Column>
    </Inline>
  );
  const firstError = Object.keys(form.values).map(form.errorOf).find(Boolean);
  const footer = (
    <>
      <Notice tone="error" text={firstError && 'Check the filter marked in red.'} />
      {buttons}
    </>
  );

  return (
    <Sheet title="Filters" dirty={form.dirty} footer={footer} onClose={onClose}>
      <SegmentChips form={form} />
      {RANGES.map(({ stem, label, isLength }) => (
        <NumberRange
          key={stem}
          label={label}
          unit={isLength ? format.lengthUnit : stem === 'dwt' ? 't' : undefined}
          min={form.field(`${stem}Min`)}
          max={form.field(`${stem}Max`)}
        />
      ))}
      <FlagChips typed={form.field('typedFlag')} {...bind(form, 'flag')} />
      <ManyChips label="Load (estimated)" choices={LOAD_CHOICES} {...bind(form, 'load')} />
      {fields.length > 0 && (
        <Section title="Team fields">
          <Column gap="gutter">
            {fields.map(field => (
              <FieldFilter key={field.id} field={field} form={form} />
            ))}
          </Column>
        </Section>
      )}
    </Sheet>
  );
}
