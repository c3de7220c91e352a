import * as z from 'zod';
import { type Field, fieldParam, formatFieldValue, valueSchemaOf } from '../../../domain/fields';
import type { Formatter } from '../../../domain/format';
import { countryName } from '../../../domain/ports/countries';
import { formatNumber } from '../../../domain/text';
import {
  type FilterParams,
  filtersIn,
  RANGES,
  splitChoices,
  vesselFilterSchema,
} from '../../../domain/vessels/filters';
import { countriesLike } from './countriesLike';

const BOUNDS = ['Min', 'Max'] as const;
const FIELD_BOUNDS = ['min', 'max'] as const;

export const LOAD_CHOICES = [
  { value: 'ballast', label: 'Ballast' },
  { value: 'laden', label: 'Laden' },
];

/** A parameter's name in the form, where a dot would mean nesting. */
export const formName = (param: string): string => param.replaceAll('.', '_');
const paramName = (name: string) => name.replaceAll('_', '.');

const renamed = (values: FilterParams, rename: (name: string) => string): FilterParams =>
  Object.fromEntries(Object.entries(values).map(([name, text]) => [rename(name), text?.trim()]));

const rounded = (value: number, decimals: number) => String(Number(value.toFixed(decimals)));

/** The filters as the form shows them, in the user's units. */
export function toFormValues(filters: FilterParams, format: Formatter): FilterParams {
  const values = renamed(filters, formName);
  for (const { stem } of RANGES.filter(range => range.isLength)) {
    for (const name of BOUNDS.map(bound => stem + bound)) {
      values[name] &&= rounded(format.toLength(Number(values[name])), 2);
    }
  }
  return values;
}

/** Checks the form by the server's own rules, and gives its filters with lengths in metres. */
export const filterFormSchema = (fields: Field[], format: Formatter) =>
  z.record(z.string(), z.string().optional()).transform((values, context) => {
    const filters = filtersIn(renamed(values, paramName));
    const refuse = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [formName(name)], message });

    if (values.typedFlag?.trim()) {
      const [flag] = countriesLike(values.typedFlag);
      if (flag) filters.flag = [...new Set([...splitChoices(filters.flag), flag])].join(',');
      else refuse('typedFlag', 'No country has that name');
    }
    const { data, error } = vesselFilterSchema.safeParse(filters);
    error?.issues.forEach(({ path, message }) => refuse(String(path[0]), message));
    for (const { stem, isLength } of RANGES) {
      for (const name of BOUNDS.map(bound => `${stem}${bound}` as const)) {
        const typed = data?.[name];
        if (typed !== undefined)
          filters[name] = rounded(isLength ? format.toMetres(typed) : typed, 4);
      }
    }
    for (const field of fields) {
      for (const name of FIELD_BOUNDS.map(bound => fieldParam(field.id, bound))) {
        if (!filters[name]) continue;
        const checked = valueSchemaOf(field).safeParse(filters[name]);
        if (checked.success) filters[name] = String(checked.data);
        else refuse(name, checked.error.issues[0].message);
      }
    }
    return filters;
  });

export interface FilterSummary {
  text: string;
  params: string[];
}

/** The filters that are set, each in a few words. */
export function summarise(filters: FilterParams, fields: Field[], format: Formatter) {
  function range(label: string, params: string[], show: (text: string) => string | null) {
    const [min, max] = params.map(name => filters[name] && show(filters[name]));
    if (!min && !max) return [];
    const span = min && max ? `${min} to ${max}` : min ? `from ${min}` : `up to ${max}`;
    return [{ text: `${label} ${span}`, params }];
  }
  function choices(param: string, prefix = '', show = (choice: string) => choice) {
    const chosen = splitChoices(filters[param]).map(show).join(', ');
    return chosen ? [{ text: prefix + chosen, params: [param] }] : [];
  }

  const summaries: FilterSummary[][] = [
    choices('segment'),
    choices('subSegment'),
    ...RANGES.map(({ stem, label, isLength }) =>
      range(label, [`${stem}Min`, `${stem}Max`], text => {
        if (isLength) return format.length(Number(text));
        return stem === 'dwt' ? `${formatNumber(Number(text))} t` : text;
      }),
    ),
    choices('flag', 'Flag: ', countryName),
    choices('load', 'Load: '),
    ...fields.map(field => [
      ...choices(fieldParam(field.id), `${field.name}: `),
      ...range(
        field.name,
        FIELD_BOUNDS.map(bound => fieldParam(field.id, bound)),
        text => formatFieldValue(field, field.type === 'number' ? Number(text) : text),
      ),
    ]),
  ];
  const told = summaries.flat();
  const rest = Object.keys(filters).filter(
    name => !told.some(({ params }) => params.includes(name)),
  );
  return rest.length > 0 ? [...told, { text: 'Team field', params: rest }] : told;
}
