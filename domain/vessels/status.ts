import type { Position } from './vessel';

export const AT_ANCHOR = 1;
export const MOORED = 5;
export const POSITION_STALE = 'Position stale';

const NAV_STATUSES: Record<number, string | undefined> = {
  0: 'Under way',
  [AT_ANCHOR]: 'At anchor',
  2: 'Not under command',
  3: 'Restricted manoeuvrability',
  4: 'Constrained by draught',
  [MOORED]: 'Moored',
  6: 'Aground',
  7: 'Fishing',
  8: 'Under sail',
  11: 'Towing astern',
  12: 'Pushing or towing alongside',
  14: 'Distress beacon active',
};

export const navStatusLabel = (code: number | null): string =>
  NAV_STATUSES[code ?? -1] ?? 'Status unknown';

export function statusLabel(position: Position | null): string {
  if (position === null) return 'No position';
  return position.stale ? POSITION_STALE : navStatusLabel(position.navStatus);
}
