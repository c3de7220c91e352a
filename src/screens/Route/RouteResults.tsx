import { certainShare } from '../../../domain/routes/ets';
import { CANALS, PASSAGE_NAMES } from '../../../domain/routes/passages';
import type { RouteResult } from '../../../domain/routes/route';
import {
  describeSailing,
  namePassages,
  NOT_FOR_NAVIGATION,
  routeNote,
  formatVariantTitle,
} from '../../../domain/routes/wording';
import { Button, Column, Inline, Notice, Txt } from '../../components/common';
import { RouteCosts } from '../../components/costs/RouteCosts';
import { RouteWarnings } from '../../components/layers/RouteWarnings';
import { useFormat } from '../../hooks/useSession';
import { usePalette } from '../../styles';
import { ArriveBy } from './ArriveBy';
import { EtsLine } from './EtsLine';
import { variantColour } from './routeShapes';
import { SaveToNote } from './SaveToNote';
import type { RoutePlan } from './useRoutePlan';
import { VariantChoice } from './VariantChoice';
import { VariantFigures } from './VariantFigures';

interface Props {
  plan: RoutePlan;
  result: RouteResult;
  /** "Rotterdam to Singapore". */
  heading?: string;
  chosen: number;
  onChoose(index: number): void;
}

const toBeCosted = ({ variants, ets }: RouteResult) =>
  variants.map(variant => ({
    ...variant,
    name: formatVariantTitle(variant, variants, 1),
    allowanceShare: certainShare(ets, 'owedShare'),
    canals: variant.via.filter(passage => CANALS.includes(passage)).map(id => PASSAGE_NAMES[id]),
  }));

export function RouteResults({ plan, result, heading = 'Route', chosen, onChoose }: Props) {
  const format = useFormat();
  const colour = variantColour(chosen, usePalette());
  const variant = result.variants[chosen];
  const shown = { result, variant };

  return (
    <>
      <Inline>
        <Column fill gap="none">
          <Txt variant="row">{describeSailing(result, format)}</Txt>
          <Txt variant="caption" quiet>
            Leaving {format.dateTime(result.departUtc)}
          </Txt>
        </Column>
        <Button kind="secondary" label="Change" onPress={plan.edit} />
      </Inline>
      <VariantChoice variants={result.variants} chosen={chosen} onChoose={onChoose} />
      {result.leftOut.map(({ passage, reason }) => (
        <Notice key={passage} title={`${PASSAGE_NAMES[passage]} left out`} text={reason} />
      ))}
      <VariantFigures {...shown} colour={colour} />
      {variant.via.length > 0 && (
        <Txt variant="small" quiet>
          By way of {namePassages(variant.via)}
        </Txt>
      )}
      <EtsLine {...shown} onLastPort={locode => plan.recalculateWith('lastPortLocode', locode)} />
      <RouteWarnings warnings={variant.warnings} />
      <ArriveBy {...shown} onSpeed={speedKn => plan.recalculateWith('speedKn', String(speedKn))} />
      {plan.vessel && (
        <SaveToNote vessel={plan.vessel} text={routeNote(heading, result, variant, format)} />
      )}
      <RouteCosts
        draft={plan.costDraft}
        grade={result.grade}
        priceLocodes={[result.fromLocode, result.destLocode].filter(locode => locode !== null)}
        variants={toBeCosted(result)}
      />
      <Txt variant="caption" quiet>
        {NOT_FOR_NAVIGATION}
      </Txt>
    </>
  );
}
