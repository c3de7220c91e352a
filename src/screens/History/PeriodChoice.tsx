import { useState } from 'react';
import { formatOffset } from '../../../domain/format';
import { Chip, DateField, Inline } from '../../components/common';
import { FormSheet } from '../../components/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useSession';
import { type Period, periodFormSchema, RECENT_DAYS, recentDays } from './period';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

function DatesSheet({ period, onChange, onClose }: Props & { onClose(): void }) {
  const format = useFormat();
  const form = useForm({
    schema: periodFormSchema(format),
    initialValues: {
      from: format.toField(period.from, 'datetime'),
      to: format.toField(period.to, 'datetime'),
    },
    onSubmit(chosen) {
      onChange(chosen);
      onClose();
    },
  });
  const field = (name: 'from' | 'to', label: string) => (
    <DateField
      mode="datetime"
      label={label}
      hint={formatOffset(format.offsetAt(format.fromField(form.values[name]) || period[name]))}
      value={form.values[name]}
      error={form.errorOf(name)}
      onChange={value => form.set(name, value)}
    />
  );
  return (
    <FormSheet title="Choose dates" submitLabel="Show track" form={form} onClose={onClose}>
      {field('from', 'From')}
      {field('to', 'To')}
    </FormSheet>
  );
}

export function PeriodChoice(props: Props) {
  const { period, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Inline wrap role="radiogroup" aria-label="Period">
        {RECENT_DAYS.map(days => (
          <Chip
            key={days}
            role="radio"
            label={days === 1 ? '24 h' : `${days} days`}
            chosen={period.days === days}
            onPress={() => onChange(recentDays(days, Date.now()))}
          />
        ))}
        <Chip role="radio" label="Dates…" chosen={!period.days} onPress={() => setChoosing(true)} />
      </Inline>
      {choosing && <DatesSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
