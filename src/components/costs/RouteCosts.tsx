import { StyleSheet } from 'react-native';
import type { Grade } from '../../../domain/bunkers/grades';
import { newRatesSchema } from '../../../domain/costs/teamFigures';
import { type CostedRoute, voyageCost } from '../../../domain/costs/voyageCost';
import { useFailureBanner } from '../../hooks/useBanner';
import { useSaveRatesMutation } from '../../store/costsApi';
import { usePalette } from '../../styles';
import { Button, Card, Inline, Notice, Row, Section, TextField, Toggle, Txt } from '../common';
import { CostTable } from './CostTable';
import { useAssumptions } from './useAssumptions';
import type { CostDraft } from './useCostDraft';

interface Props {
  grade: Grade;
  /** The ports whose prices fill the fields. The first that has a grade's price gives it. */
  priceLocodes: readonly string[];
  variants: readonly CostedRoute[];
  draft: CostDraft;
}

export function RouteCosts({ grade, priceLocodes, variants, draft }: Props) {
  const { assumptions, figures } = useAssumptions(grade, priceLocodes, draft);
  const [saveRates, saving] = useSaveRatesMutation();
  const showFailure = useFailureBanner();
  const { price, allowance, euro, hire, dues } = figures;

  const routes = variants.map(variant => ({ ...variant, ...voyageCost(variant, assumptions) }));
  const needed = [
    routes.some(({ fuelOilT }) => fuelOilT > 0) ? price(grade) : [],
    routes.some(({ mgoT }) => mgoT > 0) ? price('MGO') : [],
    routes.some(({ allowances }) => allowances !== 0) ? [allowance, euro] : [],
    hire,
    [...new Set(routes.flatMap(({ canals }) => canals))].map(dues),
  ].flat();
  const missing = needed.filter(({ amount }) => amount === null).map(({ field }) => field.label);
  if (routes.some(({ allowances }) => allowances === null)) missing.push('Last port of call');
  const rates = newRatesSchema.safeParse({
    allowanceEur: allowance.amount,
    usdPerEur: euro.amount,
  }).data;

  return (
    <Section title="Routes in money">
      <Inline wrap gap="md" style={styles.fields}>
        {needed.map(({ field }) => (
          <TextField key={field.label} {...field} inputMode="decimal" style={styles.field} />
        ))}
      </Inline>
      {rates && (allowance.changed || euro.changed) && (
        <Button
          kind="plain"
          label="Keep the allowance price and rate for the team"
          busy={saving.isLoading}
          onPress={() => saveRates(rates).unwrap().catch(showFailure)}
        />
      )}
      {grade !== 'MGO' && routes.some(({ ecaNm }) => ecaNm > 0) && (
        <Row
          title="MGO inside ECAs"
          caption="Turn off for a ship that runs a scrubber."
          controls={
            <Toggle
              label="MGO inside ECAs"
              value={assumptions.mgoInEcas}
              onChange={mgoInEcas => draft.change({ mgoInEcas })}
            />
          }
        />
      )}
      {missing.length > 0 && <Notice title="Needed for a total" text={missing.join(', ')} />}
      <Card style={{ backgroundColor: usePalette().page }}>
        <CostTable grade={grade} routes={routes} />
        <Txt variant="caption" quiet>
          Port costs and extra insurance are left out.
        </Txt>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: '40%', minWidth: 140 },
});
