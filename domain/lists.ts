import * as z from 'zod';
import { fieldValuesSchema } from './fields';
import { requiredText, timeSchema } from './input';
import { pageQuerySchema } from './paging';
import { portSchema } from './ports/port';
import { subjectSchema } from './subjects';
import { sortOrderSchema, VESSEL_SORTS } from './vessels/search';
import { vesselSchema } from './vessels/vessel';
import { vesselStateSchema } from './voyage/state';

export const LIST_COLOURS = {
  Orange: '#E65100',
  Purple: '#6A1B9A',
  Teal: '#00695C',
  Pink: '#D81B60',
  Indigo: '#283593',
  Black: '#212121',
};

const listTypeSchema = z.enum(['vessel', 'port']);
export type ListType = z.infer<typeof listTypeSchema>;

const editable = {
  name: requiredText(60, 'Enter a name for the list'),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'Give the colour as #RRGGBB'),
};

export const listSchema = z.object({
  ...editable,
  id: z.string(),
  teamId: z.string(),
  type: listTypeSchema,
  itemCount: z.number(),
  itemIds: z.array(z.string()).optional().describe('Left out with ?items=false'),
  createdBy: z.string(),
  showOnMap: z.boolean(),
  updatedAt: timeSchema,
});
export type List = z.infer<typeof listSchema>;

export const listItemIdsSchema = z.object({ itemIds: z.array(subjectSchema.shape.subjectId) });

export const newListSchema = z.object({
  ...editable,
  type: listTypeSchema,
  showOnMap: z.boolean().default(false),
  itemIds: listItemIdsSchema.shape.itemIds.default([]),
});
export type NewList = z.output<typeof newListSchema>;

export const listChangeSchema = z.object({ ...editable, showOnMap: z.boolean() }).partial();
export type ListChange = z.output<typeof listChangeSchema>;

export const listItemSchema = z.object({
  id: z.string(),
  vessel: vesselSchema.optional(),
  ...vesselStateSchema
    .pick({ predictedDestLocode: true, etaPredicted: true, loadCondition: true })
    .partial().shape,
  predictedDestName: z.string().nullish(),
  port: portSchema.optional(),
  fields: fieldValuesSchema,
});
export type ListItem = z.infer<typeof listItemSchema>;

export const listOrderSchema = z.object({
  sort: z
    .enum([...VESSEL_SORTS, 'destination', 'eta', 'load', 'locode', 'country'])
    .or(z.string().regex(/^field\.[0-9a-f-]{36}$/))
    .optional()
    .describe('Without it, items are in the order added'),
  order: sortOrderSchema,
});

export const listItemsQuerySchema = listOrderSchema.extend({
  ...pageQuerySchema.shape,
  forecast: z.stringbool().default(false).describe("Adds each vessel's predicted port and ETA"),
});
export type ListItemsQuery = z.output<typeof listItemsQuerySchema>;
