import { formatDuration } from '../format';
import { HOUR } from '../time';
import type { AlertRule } from './rules';

export type WordedRule = Pick<
  AlertRule,
  | 'subjectType'
  | 'subjectName'
  | 'trigger'
  | 'targetType'
  | 'targetName'
  | 'hours'
  | 'includePredicted'
>;

function placeOf({ targetType, targetName }: WordedRule): string {
  if (targetType === 'region') return targetName ?? 'the drawn area';
  if (targetType === 'anchorage') return `${targetName ?? 'any'} anchorage`;
  return targetName ?? 'any port';
}

/** "arrives at Rotterdam". */
export function ruleCondition(rule: WordedRule): string {
  const place = placeOf(rule);
  const port = rule.targetName ?? 'any port';
  const time = rule.hours ? formatDuration(rule.hours * HOUR) : '…';
  const destination = rule.targetName ? `${port} as her destination` : 'a new destination';
  return {
    arrive: `${rule.targetType === 'region' ? 'enters' : 'arrives at'} ${place}`,
    depart: `leaves ${place}`,
    destSet: `sets ${destination}${rule.includePredicted ? ', reported or predicted' : ''}`,
    lineCross: 'crosses the line',
    etaSlip: `falls more than ${time} behind her calculated ETA at ${port}`,
    anchorWait: `has waited ${time} at anchor off ${port}`,
    silent: `has been silent for ${time}`,
  }[rule.trigger];
}

export function ruleSentence(rule: WordedRule): string {
  const who = rule.subjectType === 'list' ? `a vessel in ${rule.subjectName}` : rule.subjectName;
  return `Alert me when ${who} ${ruleCondition(rule)}`.replace(/[^…]$/, '$&.');
}
