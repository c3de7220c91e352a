import * as z from 'zod';
import { idSchema, timeSchema } from '../input';
import { PAGE_SIZE } from '../paging';
import { triggerSchema } from './rules';

export const alertEventSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  ruleId: z.string().describe('The event stays when its rule is deleted'),
  vesselId: z.string(),
  vesselName: z.string(),
  imo: z.number().nullable(),
  trigger: triggerSchema,
  occurredAt: timeSchema,
  detail: z.string(),
  read: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const markReadSchema = z.object({
  ids: z.array(idSchema).max(PAGE_SIZE).optional().describe('Left out, it means every event'),
});
export type MarkRead = z.infer<typeof markReadSchema>;

export const ALERTS_PATH = '/app/alerts';

/** Where the app shows the event's vessel. */
export const eventPath = ({ vesselId }: Pick<AlertEvent, 'vesselId'>): string =>
  `${ALERTS_PATH}/vessels/${vesselId}`;
