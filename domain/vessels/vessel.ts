import * as z from 'zod';
import { timeSchema } from '../input';
import { countryName } from '../ports/countries';
import { HOUR } from '../time';
import { type LoadCondition, vesselStateSchema } from '../voyage/state';

export const STALE_AFTER_MS = 48 * HOUR;

const maybeNumber = z.number().nullable();
const maybeText = z.string().nullable();

export const positionSchema = z.object({
  mmsi: maybeNumber,
  ts: timeSchema,
  lat: z.number(),
  lon: z.number(),
  sogKn: maybeNumber,
  cogDeg: maybeNumber,
  headingDeg: maybeNumber,
  navStatus: maybeNumber,
  reportedDest: maybeText,
  reportedEta: timeSchema.nullable(),
  draughtM: maybeNumber,
  stale: z.boolean().describe('No position within 48 hours'),
});
export type Position = z.infer<typeof positionSchema>;

export const vesselSchema = z.object({
  id: z.string(),
  imo: maybeNumber,
  mmsi: maybeNumber,
  name: maybeText,
  callSign: maybeText,
  flag: maybeText,
  segment: maybeText,
  subSegment: maybeText,
  subSegmentEstimated: z.boolean(),
  loaM: maybeNumber,
  beamM: maybeNumber,
  draftM: maybeNumber.describe('Maximum draught'),
  draftBasis: z.enum(['register', 'observed', 'typical']).nullable(),
  yearBuilt: maybeNumber,
  dwt: maybeNumber,
  gt: maybeNumber,
  position: positionSchema.nullable(),
});
export type Vessel = z.infer<typeof vesselSchema>;

export const vesselDetailSchema = vesselSchema.extend({
  broadcastName: maybeText.describe("The name that she sends, when it is not the register's"),
  formerNames: z.array(z.string()),
  state: vesselStateSchema,
  source: maybeText.describe('Where positions come from, when the operator names it'),
});
export type VesselDetail = z.infer<typeof vesselDetailSchema>;

export const vesselParamsSchema = z.object({
  imo: z.string().max(64).describe("An IMO, an MMSI or the vessel's id"),
});

export const loadLabel = (condition: LoadCondition = 'unknown'): string | null =>
  ({ ballast: 'Ballast', laden: 'Laden', unknown: null })[condition];

export const formatMmsi = (mmsi: number): string => String(mmsi).padStart(9, '0');

/** "IMO 9632820", or her MMSI when she has none. */
export function vesselNumber({ imo, mmsi }: Pick<Vessel, 'imo' | 'mmsi'>): string | null {
  if (imo !== null) return `IMO ${imo}`;
  return mmsi === null ? null : `MMSI ${formatMmsi(mmsi)}`;
}

/** A ship may be heard long before she sends her name. */
export const vesselTitle = (vessel: Pick<Vessel, 'name' | 'imo' | 'mmsi'>): string =>
  vessel.name ?? vesselNumber(vessel) ?? 'Unnamed vessel';

/** "IMO 9632820 · MMSI 229474000 · Malta". */
export const vesselIdentity = ({ imo, mmsi, flag }: Vessel): string =>
  [imo && `IMO ${imo}`, mmsi && `MMSI ${formatMmsi(mmsi)}`, flag && countryName(flag)]
    .filter(Boolean)
    .join(' · ');
