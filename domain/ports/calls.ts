import * as z from 'zod';
import { timeSchema } from '../input';

export const callAreaSchema = z.enum(['berth', 'anchorage']);
export type CallArea = z.infer<typeof callAreaSchema>;

const notBefore = timeSchema.nullable().describe('After a gap in reports, the earliest it can be');

export const portCallSchema = z.object({
  vesselId: z.string(),
  imo: z.number().nullable(),
  locode: z.string(),
  portName: z.string(),
  terminalName: z.string().nullable(),
  timeZone: z.string(),
  area: callAreaSchema,
  visitAt: timeSchema.describe('When the visit began. Its calls share this time'),
  arrivedAt: timeSchema,
  arrivedNotBefore: notBefore,
  departedAt: timeSchema.nullable(),
  departedNotBefore: notBefore,
  firstSeenInPort: z.boolean(),
});
export type PortCall = z.infer<typeof portCallSchema>;
