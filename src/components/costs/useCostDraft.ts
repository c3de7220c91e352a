import { useState } from 'react';

interface Typed {
  /** By the field's label. */
  figures: Partial<Record<string, string>>;
  mgoInEcas: boolean;
}

const NOTHING_TYPED: Typed = { figures: {}, mgoInEcas: true };

/**
 * What the user has typed into `RouteCosts`. The screen holds it, so that it outlasts a new
 * calculation; each ship has her own, since hire and dues differ.
 */
export function useCostDraft(vesselId = '') {
  const [drafts, setDrafts] = useState<Partial<Record<string, Typed>>>({});
  const typed = drafts[vesselId] ?? NOTHING_TYPED;
  const change = (part: Partial<Typed>) =>
    setDrafts({ ...drafts, [vesselId]: { ...typed, ...part } });
  return { ...typed, change };
}
export type CostDraft = ReturnType<typeof useCostDraft>;
