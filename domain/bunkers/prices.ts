import * as z from 'zod';
import { decimalBetween, requiredText } from '../input';
import { pageOf } from '../paging';
import { gradeSchema } from './grades';

/** Outside this range a figure is in another unit, or a slip. */
export const PRICE_RANGE = { min: 50, max: 10_000 };
export const priceSchema = decimalBetween(
  PRICE_RANGE.min,
  PRICE_RANGE.max,
  'Enter a price between 50 and 10,000 USD/t',
);

export const priceDateSchema = z.iso.date('Enter the date of the price');
const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'A month looks like 2027-03');

export const bunkerPriceSchema = z.object({
  locode: z.string(),
  grade: gradeSchema,
  priceUsdT: z.number(),
  date: priceDateSchema,
  source: z.string(),
  previous: z.object({ date: priceDateSchema, priceUsdT: z.number() }).nullable(),
  forward: z.array(z.object({ month: monthSchema, priceUsdT: z.number() })),
  forwardDate: priceDateSchema.nullable().describe('When the forward months were priced'),
});
export type BunkerPrice = z.infer<typeof bunkerPriceSchema>;

export const portPricesSchema = pageOf(bunkerPriceSchema).extend({
  nearest: z
    .object({ locode: z.string(), name: z.string(), distanceNm: z.number() })
    .nullable()
    .describe('For a port without prices: the nearest that has them, in a straight line'),
});
export type PortPrices = z.infer<typeof portPricesSchema>;

export const pastPriceSchema = bunkerPriceSchema.pick({ grade: true, date: true, priceUsdT: true });
export type PastPrice = z.infer<typeof pastPriceSchema>;

export const newPricesSchema = z.object({
  source: requiredText(200, 'Name the source of the prices'),
  items: z
    .array(
      z.object({
        locode: z.string(),
        grade: gradeSchema,
        priceUsdT: priceSchema,
        date: priceDateSchema,
        forward: z.array(z.object({ month: monthSchema, priceUsdT: priceSchema })).default([]),
      }),
    )
    .min(1, 'Send at least one price'),
});
export type NewPrices = z.infer<typeof newPricesSchema>;
