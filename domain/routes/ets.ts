import * as z from 'zod';
import type { Vessel } from '../vessels/vessel';
import { type EtsPort, isInEea, isOutermostLink, isPassedOver } from './etsPorts';

const outcomeSchema = z.object({
  when: z.string().nullable().describe('What this outcome supposes of a port that is not known'),
  share: z.number().describe('1 between EU/EEA ports, 0.5 with one end outside, otherwise 0'),
  owedShare: z.number().describe('The share of CO₂e owed in allowances, after exemptions'),
});
export type EtsOutcome = z.infer<typeof outcomeSchema>;

export const etsSchema = z.object({
  outcomes: z.array(outcomeSchema).describe('One, unless a port that matters is not known'),
  reasons: z.array(z.string()).describe('Why what is owed differs from the share'),
});
export type Ets = z.infer<typeof etsSchema>;

type Ship = Pick<Vessel, 'segment' | 'subSegment' | 'gt'>;

export interface EtsVoyage {
  lastPort?: EtsPort;
  destination?: EtsPort;
  /** Where she called before the last port, which counts when that one is passed over. */
  portBefore?: EtsPort;
  ship?: Ship;
  departAt: number;
}

const LEAST_GT = 5000;
const OUTERMOST_EXEMPTION_ENDS = Date.UTC(2031, 0, 1);

/** One end of the voyage: whether it is in the EU/EEA as the share sees it, and as the law does. */
interface End {
  inEea: boolean;
  charged: boolean;
  supposing?: string;
}

function readingsOf(port: EtsPort | undefined, role: string) {
  if (port) return [{ charged: isInEea(port) }];
  return [
    { charged: true, supposing: `${role} is in the EU/EEA` },
    { charged: false, supposing: `${role} is outside the EU/EEA` },
  ];
}

/** `counted` is the port that the law takes as this end. An unknown one is read both ways. */
const endsAt = (port: EtsPort | undefined, counted: EtsPort | undefined, role: string): End[] =>
  readingsOf(counted, role).map(end => ({ ...end, inEea: port ? isInEea(port) : end.charged }));

const halfEach = (from: boolean, to: boolean) => (Number(from) + Number(to)) / 2;

function outcomeOf(from: End, to: End): EtsOutcome {
  const supposed = [from.supposing, to.supposing].filter(Boolean).join(' and ');
  return {
    when: supposed ? `If ${supposed}` : null,
    share: halfEach(from.inEea, to.inEea),
    owedShare: halfEach(from.charged, to.charged),
  };
}

function shipExemption({ segment, subSegment, gt }: Ship): string | undefined {
  if (segment === 'Fishing' || segment === 'Pleasure craft' || subSegment === 'Patrol and rescue') {
    return 'Fishing, private and government vessels are outside the scheme.';
  }
  return gt !== null && gt < LEAST_GT ? 'Ships under 5,000 GT owe no allowances.' : undefined;
}

function voyageExemption(departAt: number, from?: EtsPort, to?: EtsPort): string | undefined {
  return from && to && isOutermostLink(from, to) && departAt < OUTERMOST_EXEMPTION_ENDS
    ? 'Until the end of 2030 nothing is owed between an outermost region and its own member state.'
    : undefined;
}

export function etsOf({ lastPort, destination, portBefore, ship, departAt }: EtsVoyage): Ets {
  const [stopBehind, stopAhead] = [lastPort, destination].map(port =>
    isPassedOver(port?.locode, ship?.segment) ? port : undefined,
  );
  const from = stopBehind ? portBefore : lastPort;
  const to = stopAhead ? undefined : destination;
  const fromRole = stopBehind ? `the port before ${stopBehind.name}` : 'the last port';
  const toRole = stopAhead ? `the port after ${stopAhead.name}` : 'the destination';
  const outcomes = endsAt(lastPort, from, fromRole).flatMap(start =>
    endsAt(destination, to, toRole).map(end => outcomeOf(start, end)),
  );
  if (outcomes.every(({ share, owedShare }) => !share && !owedShare)) {
    return { outcomes, reasons: [] };
  }

  const exemption = (ship && shipExemption(ship)) ?? voyageExemption(departAt, from, to);
  if (exemption) {
    return { outcomes: outcomes.map(each => ({ ...each, owedShare: 0 })), reasons: [exemption] };
  }
  const reasons = ['Allowances are in CO₂e, which adds methane and nitrous oxide.'];
  for (const stop of [stopBehind, stopAhead]) {
    if (stop) reasons.push(`A container ship's stop at ${stop.name} does not end her voyage.`);
  }
  if (ship?.gt == null) reasons.push('A ship of 5,000 GT or more is assumed.');
  return { outcomes, reasons };
}

/** A share, if it is the same whatever the unknown ports turn out to be. */
export function certainShare({ outcomes }: Ets, which: 'share' | 'owedShare'): number | null {
  const share = outcomes[0][which];
  return outcomes.every(outcome => outcome[which] === share) ? share : null;
}
