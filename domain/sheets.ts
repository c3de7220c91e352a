import * as z from 'zod';
import {
  fieldSchema,
  fieldSubjectTypeSchema,
  fieldValueSchema,
  MOST_FIELDS,
  newFieldSchema,
} from './fields';
import { idSchema } from './input';
import { newListSchema } from './lists';
import { subjectSchema } from './subjects';
import { formatNumber } from './text';

export const SHEET_LIMIT_MB = 10;
export const MOST_SHEET_ROWS = 50_000;
export const TOO_MANY_ROWS = `A sheet can have at most ${formatNumber(MOST_SHEET_ROWS)} rows. Split it, and import the parts into the same list.`;

/** The headings of the columns that say which vessel or port a row is about. */
export const IDENTIFYING_HEADINGS = {
  vessel: {
    imo: [
      'IMO',
      'IMO number',
      'IMO no',
      'IMO nr',
      'Vessel IMO',
      'LRIMO',
      'LR/IMO ship no',
      'IMO/LR/IHS no',
    ],
    mmsi: ['MMSI', 'MMSI number', 'MMSI no'],
    name: [
      'Vessel name',
      'Ship name',
      'Name of ship',
      'Name of vessel',
      'Vessel',
      'Vessels',
      'Ship',
      'Ships',
      'Name',
    ],
  },
  port: {
    locode: ['Locode', 'UN/LOCODE', 'Port code', 'Code'],
    name: ['Port name', 'Main port name', 'Port', 'Ports', 'Name'],
    country: ['Country', 'Country code'],
  },
};

export const SKIP_COLUMN = 'skip';

export const previewQuerySchema = z.object({
  type: fieldSubjectTypeSchema.default('vessel'),
  fileName: z.string().max(255).default('The sheet'),
  dates: z.enum(['day-first', 'month-first']).optional(),
  decimal: z.enum(['point', 'comma']).optional(),
  uses: z
    .string()
    .max(5000)
    .optional()
    .describe(
      'What columns fill, as "2:ID,3:date,4:skip": a place from 0, then a field\'s id, the type of a new field, or skip. Other columns fill the field of their name',
    ),
});
export type PreviewQuery = z.output<typeof previewQuerySchema>;

const valuesSchema = z
  .array(fieldValueSchema.nullable())
  .max(MOST_FIELDS)
  .describe('One for each of `fields`. Null leaves the stored value as it is');

const candidateSchema = z.object({ id: z.string(), name: z.string(), caption: z.string() });
export type Candidate = z.infer<typeof candidateSchema>;

const previewRowSchema = z.object({
  row: z.number(),
  text: z.string().describe('How the sheet names her'),
  status: z.enum(['matched', 'ambiguous', 'unknown']),
  candidates: z.array(candidateSchema),
  reason: z.string().optional().describe('Why the row is not matched'),
  values: valuesSchema,
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const problemSchema = z.object({
  row: z.number(),
  column: z.string().nullable(),
  message: z.string(),
});
export type SheetProblem = z.infer<typeof problemSchema>;

const sheetFieldSchema = fieldSchema.partial({ id: true }).extend({ place: z.number() });
export type SheetField = z.infer<typeof sheetFieldSchema>;

export const sheetPreviewSchema = z.object({
  columns: z
    .array(z.object({ place: z.number(), heading: z.string() }))
    .describe('The columns that could fill a field'),
  fields: z.array(sheetFieldSchema).describe('The fields that are filled. A new one has no id'),
  rows: z.array(previewRowSchema),
  problems: z.array(problemSchema).describe('Cells and rows that cannot be used'),
  notes: z.array(z.string()),
});
export type SheetPreview = z.infer<typeof sheetPreviewSchema>;

const existing = z.object({ id: idSchema });

export const sheetImportSchema = z.object({
  list: z.union([existing, newListSchema]),
  fields: z
    .array(z.union([existing, newFieldSchema]))
    .max(MOST_FIELDS)
    .default([]),
  rows: z
    .array(
      z.object({
        row: z.int().optional().describe('Its number in the sheet, for messages'),
        subjectId: subjectSchema.shape.subjectId,
        values: valuesSchema.default([]),
      }),
    )
    .max(MOST_SHEET_ROWS, TOO_MANY_ROWS),
});
export type SheetImport = z.output<typeof sheetImportSchema>;

/** The id chosen for each ambiguous row, by the row's place in the preview. */
export type Picks = Record<number, string | undefined>;

export const rowsToImport = (preview: SheetPreview, picks: Picks = {}): SheetImport['rows'] =>
  preview.rows.flatMap(({ row, status, candidates, values }, at) => {
    const subjectId = status === 'matched' ? candidates[0].id : picks[at];
    return subjectId ? { row, subjectId, values } : [];
  });
