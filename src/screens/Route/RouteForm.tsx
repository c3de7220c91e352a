import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatAgo } from '../../../domain/format';
import { speedSchema } from '../../../domain/routes/figures';
import { type Vessel, vesselTitle } from '../../../domain/vessels/vessel';
import { Button, Inline, Notice, type QueryState, TextField } from '../../components/common';
import { VesselPickerSheet } from '../../components/vessels/VesselPickerSheet';
import { useReachable } from '../../hooks/useSession';
import { isUnreachable, messageOf } from '../../services/failure';
import { PickField } from './PickField';
import { PortField } from './PortField';
import { RouteOptions } from './RouteOptions';
import type { RoutePlan } from './useRoutePlan';

interface Props {
  plan: RoutePlan;
  query: QueryState<unknown>;
}

function whyNoStart({ position }: Vessel): string | undefined {
  const instead = 'Choose a port to start from.';
  if (!position) return `She has no position. ${instead}`;
  if (position.stale) return `Position stale: last reported ${formatAgo(position.ts)}. ${instead}`;
}

function consumptionBasis({ form, vessel, usesTeamFigures }: RoutePlan): string {
  if (form.values.consumptionTPerDay !== undefined) return 'As entered';
  if (usesTeamFigures) return "From your team's figures";
  const kind = vessel?.subSegment ?? vessel?.segment;
  return kind ? `Estimate: ${kind}` : 'Estimate: mid-sized ship';
}

function VesselField({ plan: { form, vessel } }: Pick<Props, 'plan'>) {
  const [picking, setPicking] = useState(false);
  function setVessel(id?: string) {
    form.set('imo', id);
    setPicking(false);
  }
  return (
    <>
      <PickField
        label="Vessel"
        placeholder={form.values.fromLocode ? 'Any ship' : 'Choose a vessel'}
        value={vessel ? vesselTitle(vessel) : form.values.imo && '…'}
        error={form.errorOf('imo')}
        onPress={() => setPicking(true)}
        onClear={setVessel}
      />
      {picking && (
        <VesselPickerSheet
          title="Vessel"
          onPick={({ id }) => setVessel(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function RouteForm({ plan }: Pick<Props, 'plan'>) {
  const { form, values, vessel } = plan;
  // Shown at once, since no further digit mends a speed that is out of range.
  const speedError = values.speedKn
    ? speedSchema.safeParse(values.speedKn).error?.issues[0].message
    : form.errorOf('speedKn');
  const numberField = (name: 'speedKn' | 'consumptionTPerDay') => ({
    ...form.field(name),
    value: values[name],
    inputMode: 'decimal' as const,
    selectTextOnFocus: true,
    style: styles.half,
  });

  return (
    <>
      <VesselField plan={plan} />
      <Notice tone="warning" text={vessel && !values.fromLocode ? whyNoStart(vessel) : undefined} />
      <Inline gap="md" style={styles.pair}>
        <PortField
          half
          optional={!!values.imo}
          form={form}
          name="fromLocode"
          label="From"
          placeholder={values.imo ? 'Live position' : 'Choose a port'}
        />
        <PortField
          half
          form={form}
          name="destLocode"
          label="Destination"
          placeholder="Choose a port"
        />
      </Inline>
      <Inline gap="md" style={styles.pair}>
        <TextField label="Speed" unit="kn" {...numberField('speedKn')} error={speedError} />
        <TextField
          label="Consumption"
          unit="t/day"
          hint={consumptionBasis(plan)}
          {...numberField('consumptionTPerDay')}
        />
      </Inline>
      <RouteOptions plan={plan} />
    </>
  );
}

/** The Calculate button, with the reason for a failure above it. */
export function RouteSubmit({ plan: { form }, query }: Props) {
  const offline = !useReachable() || isUnreachable(query.error);
  const refused = !!query.error && !offline && !query.isFetching;
  return (
    <>
      {offline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text="The route calculator needs a connection."
        />
      )}
      {refused && <Notice tone="error" text={messageOf(query.error)} />}
      <Button label="Calculate" busy={query.isFetching} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
