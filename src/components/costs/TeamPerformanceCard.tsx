import { useState } from 'react';
import { GRADES } from '../../../domain/bunkers/grades';
import { newPerformanceSchema, type Performance } from '../../../domain/costs/teamFigures';
import { formatNumber } from '../../../domain/text';
import type { Vessel } from '../../../domain/vessels/vessel';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useSession';
import { useDeletePerformanceMutation, useSavePerformanceMutation } from '../../store/costsApi';
import { Confirm, IconButton, Row, TextField, Txt } from '../common';
import { FormSheet } from '../FormSheet';
import { GradeChips } from './GradeChips';
import { useTeamPerformance } from './useTeamPerformance';

const TITLE = 'Our speed and consumption';

interface SheetProps {
  vesselId: string;
  performance: Performance | null;
  onClose(): void;
}

function PerformanceSheet({ vesselId, performance, onClose }: SheetProps) {
  const [save] = useSavePerformanceMutation();
  const form = useForm({
    schema: newPerformanceSchema,
    initialValues: {
      speedKn: '',
      consumptionTPerDay: '',
      grade: GRADES[0],
      basis: '',
      ...performance,
    },
    onSubmit: values =>
      save({ ...values, vesselId })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormSheet title={TITLE} form={form} onClose={onClose}>
      <Txt variant="small" quiet>
        Only your team sees these. The route calculator starts from them for this ship.
      </Txt>
      <TextField label="Speed" unit="kn" inputMode="decimal" {...form.field('speedKn')} />
      <TextField
        label="Consumption at that speed"
        unit="t/day"
        inputMode="decimal"
        {...form.field('consumptionTPerDay')}
      />
      <GradeChips value={form.values.grade} onChange={grade => form.set('grade', grade)} />
      <TextField
        label="Basis (optional)"
        hint="For example: charter party, laden"
        {...form.field('basis')}
      />
    </FormSheet>
  );
}

export function TeamPerformanceCard({ vessel }: { vessel: Pick<Vessel, 'id'> }) {
  const format = useFormat();
  const performance = useTeamPerformance(vessel.id);
  const [remove] = useDeletePerformanceMutation();
  const [open, setOpen] = useState<'form' | 'removal'>();
  const close = () => setOpen(undefined);
  if (performance === undefined) return null;

  const describe = ({ speedKn, consumptionTPerDay, grade, basis, updatedAt }: Performance) =>
    `${format.speed(speedKn)} on ${formatNumber(consumptionTPerDay, 1)} t/day of ${grade}\n` +
    [basis, format.date(updatedAt)].filter(Boolean).join(' · ');
  const removeButton = (
    <IconButton
      label="Remove our figures"
      icon="delete-outline"
      onPress={() => setOpen('removal')}
    />
  );
  return (
    <>
      <Row
        icon="speedometer"
        title={TITLE}
        caption={performance ? describe(performance) : 'Not set. Routes use typical figures.'}
        controls={performance && removeButton}
        onPress={() => setOpen('form')}
      />
      {open === 'form' && (
        <PerformanceSheet vesselId={vessel.id} performance={performance} onClose={close} />
      )}
      {open === 'removal' && (
        <Confirm
          title="Remove our figures?"
          text="Routes for this ship will start from typical figures again."
          confirmLabel="Remove"
          onConfirm={() => remove(vessel.id).unwrap()}
          onClose={close}
        />
      )}
    </>
  );
}
