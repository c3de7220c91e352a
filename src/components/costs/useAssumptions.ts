import { skipToken } from '@reduxjs/toolkit/query';
import type * as z from 'zod';
import type { Grade } from '../../../domain/bunkers/grades';
import { priceSchema } from '../../../domain/bunkers/prices';
import { newRatesSchema } from '../../../domain/costs/teamFigures';
import { type Assumptions, dollarsSchema } from '../../../domain/costs/voyageCost';
import { formatDay } from '../../../domain/format';
import { usePortPricesQuery } from '../../store/bunkersApi';
import { useQuotesQuery, useRatesQuery } from '../../store/costsApi';
import type { CostDraft } from './useCostDraft';

/** A figure that somebody has given, and who and when that was. */
interface Known {
  amount: number;
  basis: string;
}

/** The prices known at a port, the team's own first. */
function usePricesAt(locode: string | undefined): (Known & { grade: Grade })[] {
  const quotes = useQuotesQuery(locode ?? skipToken).currentData?.items ?? [];
  const market = usePortPricesQuery(locode ?? skipToken).currentData?.items ?? [];
  return [...quotes.map(quote => ({ ...quote, source: 'Our quote' })), ...market].map(price => ({
    grade: price.grade,
    amount: price.priceUsdT,
    basis: `${price.source} at ${price.locode}, ${formatDay(price.date)}`,
  }));
}

/** Every figure behind a route's cost: what the user typed, else what is known, else nothing. */
export function useAssumptions(grade: Grade, priceLocodes: readonly string[], draft: CostDraft) {
  const prices = [...usePricesAt(priceLocodes[0]), ...usePricesAt(priceLocodes[1])];
  const rates = useRatesQuery().currentData?.rates;

  function figure(label: string, unit: string, schema: z.ZodType<number>, known?: Known | null) {
    const text = draft.figures[label] ?? String(known?.amount ?? '');
    const read = text.trim() ? schema.safeParse(text) : undefined;
    const amount = read?.data ?? null;
    return {
      amount,
      changed: amount !== known?.amount,
      /** Props for a TextField. */
      field: {
        label,
        unit,
        value: text,
        error: read?.error?.issues[0].message,
        hint: amount === known?.amount ? known.basis : undefined,
        onChangeText: (next: string) =>
          draft.change({ figures: { ...draft.figures, [label]: next } }),
      },
    };
  }

  const rate = (label: string, unit: string, name: keyof typeof newRatesSchema.shape) =>
    figure(
      label,
      unit,
      newRatesSchema.shape[name],
      rates && {
        amount: rates[name],
        basis: `Our figure of ${formatDay(rates.updatedAt)}`,
      },
    );
  const figures = {
    price: (of: Grade) =>
      figure(
        `${of} price`,
        'USD/t',
        priceSchema,
        prices.find(price => price.grade === of),
      ),
    dues: (canal: string) => figure(`${canal} dues`, 'USD', dollarsSchema),
    hire: figure('Hire', 'USD/day', dollarsSchema),
    allowance: rate('EU allowance price', 'EUR/t', 'allowanceEur'),
    euro: rate('Exchange rate', 'USD/EUR', 'usdPerEur'),
  };
  const assumptions: Assumptions = {
    grade,
    mgoInEcas: draft.mgoInEcas,
    priceUsdT: of => figures.price(of).amount,
    duesUsd: canal => figures.dues(canal).amount,
    hireUsdPerDay: figures.hire.amount,
    allowanceEur: figures.allowance.amount,
    usdPerEur: figures.euro.amount,
  };
  return { assumptions, figures };
}
