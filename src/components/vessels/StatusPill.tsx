import { AT_ANCHOR, MOORED, statusLabel } from '../../../domain/vessels/status';
import type { Position } from '../../../domain/vessels/vessel';
import type { Tone } from '../../styles';
import { Pill } from '../common';

const TONES: Record<number, Tone | undefined> = {
  0: 'good',
  [AT_ANCHOR]: 'warning',
  2: 'error',
  3: 'warning',
  4: 'good',
  [MOORED]: 'info',
  6: 'error',
  8: 'good',
  14: 'error',
};

export function StatusPill({ position }: { position: Position | null }) {
  const tone = position && !position.stale ? TONES[position.navStatus ?? -1] : undefined;
  return <Pill label={statusLabel(position)} tone={tone} />;
}
