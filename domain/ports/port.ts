import * as z from 'zod';

export const portSchema = z.object({
  locode: z.string(),
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  aliasCodes: z.array(z.string()),
  aliasNames: z.array(z.string()),
});
export type Port = z.infer<typeof portSchema>;
