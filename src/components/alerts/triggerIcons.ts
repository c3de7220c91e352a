import type { Trigger } from '../../../domain/alerts/rules';
import type { IconName } from '../common';

export const TRIGGER_ICONS: Record<Trigger, IconName> = {
  arrive: 'location-enter',
  depart: 'location-exit',
  destSet: 'flag-outline',
  lineCross: 'vector-line',
  etaSlip: 'clock-alert-outline',
  anchorWait: 'anchor',
  silent: 'access-point-off',
};
