import * as z from 'zod';
import { decimalBetween } from '../input';

/** The particulars that take a range, by the stem of their `Min` and `Max` parameters. */
export const RANGES = [
  { stem: 'loa', property: 'loaM', label: 'Length overall', isLength: true },
  { stem: 'beam', property: 'beamM', label: 'Beam', isLength: true },
  { stem: 'draft', property: 'draftM', label: 'Maximum draught', isLength: true },
  { stem: 'year', property: 'yearBuilt', label: 'Year built', isLength: false },
  { stem: 'dwt', property: 'dwt', label: 'Deadweight', isLength: false },
] as const;

/** A parameter that is left empty sets no filter. */
export const unlessBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      value => (typeof value === 'string' && value.trim() === '' ? undefined : value),
      schema.optional(),
    )
    .optional();

const length = unlessBlank(decimalBetween(0, 1e6, 'Enter a length, such as 180'));
const year = unlessBlank(decimalBetween(0, 9999, 'Enter a year, such as 2015'));
const tonnes = unlessBlank(
  z.preprocess(
    value => String(value).replace(/(?<=^\d{1,3})[., ](?=\d{3}$)/, ''),
    decimalBetween(0, 1e9, 'Enter tonnes, such as 50000'),
  ),
);

export const splitChoices = (text = ''): string[] =>
  text
    .split(',')
    .map(choice => choice.trim())
    .filter(Boolean);

const anyOf = (description: string) =>
  unlessBlank(
    z
      .union([z.string().max(1000), z.array(z.string().max(100)).max(250)])
      .transform(given => splitChoices(String(given))),
  ).describe(`${description}; several are separated by commas`);

/** Further parameters, named `field.…`, filter by the team's own fields. */
export const vesselFilterSchema = z
  .looseObject({
    q: z
      .string()
      .trim()
      .max(200, 'Search for at most 200 characters')
      .optional()
      .describe('A name, former name, IMO or MMSI'),
    loaMin: length,
    loaMax: length,
    beamMin: length,
    beamMax: length,
    draftMin: length,
    draftMax: length,
    yearMin: year,
    yearMax: year,
    dwtMin: tonnes,
    dwtMax: tonnes,
    segment: anyOf('A segment'),
    subSegment: anyOf('A sub-segment'),
    flag: anyOf("A country's code or name"),
    load: anyOf('ballast, laden or unknown'),
  })
  .superRefine((filter, context) => {
    for (const { stem, label } of RANGES) {
      if ((filter[`${stem}Min`] ?? 0) > (filter[`${stem}Max`] ?? Infinity)) {
        const message = `${label}: the minimum is above the maximum`;
        context.addIssue({ code: 'custom', path: [`${stem}Max`], message });
      }
    }
  });
export type VesselFilter = z.output<typeof vesselFilterSchema>;

/** Filters as they stand in an address: all text, lengths in metres. */
export type FilterParams = Record<string, string | undefined>;

export const FIELD_PARAM_PREFIX = 'field.';

const isFilterParam = (name: string) =>
  name.startsWith(FIELD_PARAM_PREFIX) || (name !== 'q' && name in vesselFilterSchema.shape);

/** The filters among a screen's parameters. */
export const filtersIn = (params: FilterParams = {}): FilterParams =>
  Object.fromEntries(
    Object.entries(params).filter(([name, value]) => value && isFilterParam(name)),
  );

/** What to merge into a screen's parameters so that `next` replaces its filters. */
export const replaceFilters = (current: FilterParams, next: FilterParams): FilterParams => ({
  ...Object.fromEntries(Object.keys(current).map(name => [name, undefined])),
  ...next,
});

export const hiddenSchema = z
  .object({ count: z.number(), unknown: z.array(z.string()) })
  .describe('Vessels that fail no filter but lack a filtered value, and which values those are');
export type Hidden = z.infer<typeof hiddenSchema>;
