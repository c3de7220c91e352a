import * as z from 'zod';
import { gradeSchema } from '../bunkers/grades';
import { priceDateSchema, priceSchema } from '../bunkers/prices';
import { decimalBetween, optionalText, timeSchema } from '../input';
import { consumptionSchema, speedSchema } from '../routes/figures';

export const newQuoteSchema = z.object({
  priceUsdT: priceSchema,
  date: priceDateSchema,
  supplier: optionalText(80).default(''),
});

export const quoteSchema = z.object({
  locode: z.string(),
  grade: gradeSchema,
  priceUsdT: z.number(),
  date: priceDateSchema,
  supplier: z.string(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const newPerformanceSchema = z.object({
  speedKn: speedSchema,
  consumptionTPerDay: consumptionSchema,
  grade: gradeSchema.default('VLSFO'),
  basis: optionalText(120).default(''),
});
export type NewPerformance = z.infer<typeof newPerformanceSchema>;

export const performanceSchema = z.object({
  speedKn: z.number(),
  consumptionTPerDay: z.number().describe('At that speed'),
  grade: gradeSchema,
  basis: z.string().describe('Where the figures come from'),
  updatedAt: timeSchema,
});
export type Performance = z.infer<typeof performanceSchema>;

export const newRatesSchema = z.object({
  allowanceEur: decimalBetween(0, 1000, 'Enter a price between 0 and 1,000 EUR'),
  usdPerEur: decimalBetween(0.5, 2, 'Enter a rate between 0.5 and 2'),
});
export type NewRates = z.infer<typeof newRatesSchema>;

export const ratesSchema = z.object({
  allowanceEur: z.number().describe('The price of an EU allowance for one tonne'),
  usdPerEur: z.number(),
  updatedAt: timeSchema,
});
export type Rates = z.infer<typeof ratesSchema>;
