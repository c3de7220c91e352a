import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { type Grade, gradeSchema } from '../../../domain/bunkers/grades';
import { type Burn, consumptionAt, typicalBurn } from '../../../domain/routes/consumption';
import { defaultSpeed, speedSchema } from '../../../domain/routes/figures';
import { PASSAGE_IDS } from '../../../domain/routes/passages';
import { type RouteRequest, routeRequestSchema } from '../../../domain/routes/route';
import { useCostDraft } from '../../components/costs/useCostDraft';
import { useTeamPerformance } from '../../components/costs/useTeamPerformance';
import { useForm } from '../../hooks/useForm';
import { type ScreenParams, useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { usePortQuery } from '../../store/portsApi';
import { useVesselQuery } from '../../store/vesselsApi';

const passagesIn = (text = '') => PASSAGE_IDS.filter(passage => text.split(',').includes(passage));

/** The form as an address holds it. A field that is undefined follows its default. */
const valuesIn = (params: ScreenParams['Route'] = {}) => ({
  imo: params.vesselId,
  fromLocode: params.fromLocode,
  destLocode: params.destLocode,
  lastPortLocode: params.lastPortLocode,
  speedKn: params.speedKn,
  consumptionTPerDay: params.consumptionTPerDay,
  draughtM: params.draughtM,
  grade: gradeSchema.safeParse(params.grade).data,
  avoid: passagesIn(params.avoid),
  allow: passagesIn(params.allow),
});
type Values = ReturnType<typeof valuesIn>;

const paramsOf = ({ imo, avoid, allow, ...rest }: Values) => ({
  ...rest,
  vesselId: imo,
  avoid: avoid.join() || undefined,
  allow: allow.join() || undefined,
});

export const usePort = (locode?: string | null) => usePortQuery(locode ?? skipToken).currentData;

/** The calculator's form, and the request that it last made; none while it is being filled in. */
export function useRoutePlan() {
  const navigation = useScreenNavigation<'Route'>();
  const initialValues = valuesIn(useScreenParams<'Route'>());
  const [request, setRequest] = useState<RouteRequest | undefined>(() =>
    initialValues.speedKn ? routeRequestSchema.safeParse(initialValues).data : undefined,
  );
  const [revising, setRevising] = useState(false);
  const form = useForm({ schema: routeRequestSchema, initialValues, onSubmit: () => calculate() });
  const vessel = useVesselQuery(form.values.imo ?? skipToken).currentData;
  const teams = useTeamPerformance(vessel?.id);

  function withDefaults(values: Values) {
    const usualKn = teams?.speedKn ?? defaultSpeed(vessel?.position?.sogKn);
    const speedKn = values.speedKn ?? String(usualKn);
    const burn: Burn = teams
      ? [teams.consumptionTPerDay, teams.speedKn]
      : typicalBurn(vessel, vessel?.state.loadCondition);
    const typical = consumptionAt(burn, speedSchema.safeParse(speedKn).data ?? usualKn);
    const grade: Grade = values.grade ?? teams?.grade ?? 'VLSFO';
    const consumptionTPerDay = values.consumptionTPerDay ?? String(typical);
    return { ...values, speedKn, consumptionTPerDay, grade };
  }

  function calculate(change?: Partial<Values>): void {
    const values = withDefaults({ ...form.values, ...change });
    setRequest(routeRequestSchema.parse(values));
    setRevising(change !== undefined);
    navigation.setParams(paramsOf(values));
  }

  return {
    form,
    values: withDefaults(form.values),
    vessel,
    costDraft: useCostDraft(vessel?.id),
    usesTeamFigures: !!teams,
    request,
    /** The request was changed from the results, which stay in view until the answer comes. */
    revising,
    edit: () => setRequest(undefined),
    recalculateWith(name: 'speedKn' | 'lastPortLocode', value: string) {
      form.set(name, value);
      calculate({ [name]: value });
    },
  };
}
export type RoutePlan = ReturnType<typeof useRoutePlan>;
