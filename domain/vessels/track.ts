import * as z from 'zod';
import { timeSchema } from '../input';

export const MAX_TRACK_DAYS = 30;

const maybeNumber = z.number().nullable();

export const trackPointSchema = z.object({
  ts: timeSchema,
  lat: z.number(),
  lon: z.number(),
  sogKn: maybeNumber,
  cogDeg: maybeNumber,
  navStatus: maybeNumber,
  draughtM: maybeNumber,
  gap: z.boolean().describe('Nothing was heard for over an hour before this point'),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.object({ items: z.array(trackPointSchema) });
export type Track = z.infer<typeof trackSchema>;
