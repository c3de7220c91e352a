import { useState } from 'react';
import { formatPrice } from '../../../domain/bunkers/format';
import { type Grade, GRADES, gradeSchema } from '../../../domain/bunkers/grades';
import { newQuoteSchema, type Quote } from '../../../domain/costs/teamFigures';
import { formatDay } from '../../../domain/format';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useSession';
import { useDeleteQuoteMutation, useSaveQuoteMutation } from '../../store/costsApi';
import { Button, Confirm, DateField, IconButton, Row, Section, TextField, Txt } from '../common';
import { FormSheet } from '../FormSheet';
import { GradeChips } from './GradeChips';

interface Props {
  locode: string;
  quotes: Quote[];
}

function QuoteSheet({ locode, quotes, grade, onClose }: Props & { grade: Grade; onClose(): void }) {
  const [saveQuote] = useSaveQuoteMutation();
  const today = useFormat().toField(Date.now(), 'date');
  const quote = quotes.find(known => known.grade === grade);
  const form = useForm({
    schema: newQuoteSchema.extend({ grade: gradeSchema }),
    initialValues: { grade, priceUsdT: '', date: today, supplier: '', ...quote },
    onSubmit: values =>
      saveQuote({ ...values, locode })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormSheet title={quote ? `Our ${grade} quote` : 'Add a quote'} form={form} onClose={onClose}>
      {!quote && (
        <GradeChips value={form.values.grade} onChange={next => form.set('grade', next)} />
      )}
      <TextField label="Price" unit="USD/t" inputMode="decimal" {...form.field('priceUsdT')} />
      <DateField
        label="Quoted on"
        mode="date"
        max={today}
        value={form.values.date}
        error={form.errorOf('date')}
        onChange={date => form.set('date', date)}
      />
      <TextField label="Supplier (optional)" {...form.field('supplier')} />
    </FormSheet>
  );
}

export function TeamQuotes({ locode, quotes }: Props) {
  const [deleteQuote] = useDeleteQuoteMutation();
  const [editing, setEditing] = useState<Grade>();
  const [removing, setRemoving] = useState<Grade>();
  const unquoted = GRADES.find(grade => quotes.every(quote => quote.grade !== grade));
  return (
    <Section title="Our quotes">
      <Txt variant="small" quiet>
        Only your team sees its quotes. They replace the market price here and in route costs.
      </Txt>
      {quotes.map(({ grade, priceUsdT, date, supplier }) => (
        <Row
          key={grade}
          title={`${grade} at ${formatPrice(priceUsdT)} USD/t`}
          caption={[supplier, formatDay(date)].filter(Boolean).join(' · ')}
          onPress={() => setEditing(grade)}
          controls={
            <IconButton
              label={`Remove the ${grade} quote`}
              icon="delete-outline"
              onPress={() => setRemoving(grade)}
            />
          }
        />
      ))}
      {unquoted && (
        <Button
          kind="secondary"
          icon="plus"
          label="Add a quote"
          onPress={() => setEditing(unquoted)}
        />
      )}
      {editing && (
        <QuoteSheet {...{ locode, quotes }} grade={editing} onClose={() => setEditing(undefined)} />
      )}
      {removing && (
        <Confirm
          title={`Remove the ${removing} quote?`}
          text="Your team will see the market price again, if there is one."
          confirmLabel="Remove"
          onConfirm={() => deleteQuote({ locode, grade: removing }).unwrap()}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
