import type { Hidden, VesselFilter } from '../../../domain/vessels/filters';
import { type Identifier, parseIdentifier } from '../../../domain/vessels/identifiers';
import type { Services } from '../services';
import type { Fleet } from '../tracking/fleet';
import { criteriaOf } from './criteria';
import { applyCriteria } from './filter';
import { searchNames } from './nameSearch';

type Sources = Pick<Services, 'fleet' | 'vesselIndex' | 'teamFilter'>;

export interface Selection {
  slots: number[];
  /** By slot, when a name was searched for. */
  ranks?: Uint8Array;
  hidden: Hidden;
}

export const identifiedBy = (fleet: Fleet, { kind, number }: Identifier) =>
  kind === 'imo' ? fleet.byImo(number) : fleet.byMmsi(number);

function answering({ fleet, vesselIndex }: Sources, text: string): Omit<Selection, 'hidden'> {
  const identifier = parseIdentifier(text);
  if (!identifier) return searchNames(vesselIndex, text);
  const slot = vesselIndex.slotOf(identifiedBy(fleet, identifier)?.id ?? '');
  return { slots: slot === undefined ? [] : [slot] };
}

export async function selectSlots(
  sources: Sources,
  teamId: string | undefined,
  filter: VesselFilter,
): Promise<Selection> {
  const { vesselIndex: index, teamFilter } = sources;
  const ofTeam = (await teamFilter(teamId, filter))?.flatMap(id => index.slotOf(id) ?? []);
  const named = filter.q ? answering(sources, filter.q) : undefined;
  const allowed = named && ofTeam && new Set(ofTeam);
  const among = allowed ? named.slots.filter(slot => allowed.has(slot)) : (named?.slots ?? ofTeam);
  const passing = applyCriteria(criteriaOf(index, filter), among ?? index.slotsInUse);
  return { ...passing, ranks: named?.ranks };
}

/** The vessels that pass a caller's filter, in no order. */
export async function selectVessels(
  sources: Sources,
  teamId: string | undefined,
  filter: VesselFilter,
) {
  const { slots, hidden } = await selectSlots(sources, teamId, filter);
  return { vessels: slots.map(slot => sources.vesselIndex.vessels[slot]), hidden };
}
