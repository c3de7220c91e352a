import * as z from 'zod';
import type { Area } from '../../../domain/alerts/geometry';
import {
  type AlertRule,
  ANY_PORT,
  newRuleSchema,
  type RuleInput,
  TRIGGERS,
} from '../../../domain/alerts/rules';
import { ruleSentence } from '../../../domain/alerts/sentence';
import { parseDecimal } from '../../../domain/input';
import type { Points } from '../../components/alerts/drawing';
import type { useForm } from '../../hooks/useForm';

export interface Named {
  id: string;
  name: string;
}

/** The editor's values. Each kind of subject and target is kept while another is tried. */
export interface Draft extends Pick<
  AlertRule,
  'subjectType' | 'trigger' | 'targetType' | 'includePredicted' | 'email'
> {
  vessel: Named | null;
  list: Named | null;
  /** Null for any port. */
  port: Named | null;
  region: { target: string | Area; name: string | null } | null;
  line: Points;
  hours: string;
}

export type RuleForm = ReturnType<typeof useForm<Draft, unknown>>;

export const BLANK_DRAFT: Draft = {
  subjectType: 'vessel',
  trigger: 'arrive',
  targetType: 'port',
  includePredicted: false,
  email: false,
  vessel: null,
  list: null,
  port: null,
  region: null,
  line: [],
  hours: '',
};

function targetDraft({ target, targetType, targetName: name }: AlertRule): Partial<Draft> {
  if (typeof target !== 'string') {
    return target.type === 'LineString'
      ? { line: target.coordinates }
      : { region: { target, name } };
  }
  if (targetType === 'region') return { region: { target, name } };
  return { port: name ? { id: target, name } : null };
}

export function draftOf(rule: AlertRule): Draft {
  const { subjectType, trigger, targetType, includePredicted, email } = rule;
  return {
    ...BLANK_DRAFT,
    ...{ subjectType, trigger, targetType, includePredicted, email },
    ...targetDraft(rule),
    [subjectType]: { id: rule.subjectId, name: rule.subjectName },
    hours: String(rule.hours ?? ''),
  };
}

function targetOf({ trigger, targetType, port, region, line }: Draft): RuleInput['target'] {
  if (targetType === 'line') return { type: 'LineString', coordinates: line };
  if (targetType === 'region') return region?.target;
  return port && trigger !== 'silent' ? port.id : ANY_PORT;
}

export const draftSchema = z.preprocess(
  (draft: Draft): RuleInput => ({
    ...draft,
    subjectId: draft[draft.subjectType]?.id ?? '',
    target: targetOf(draft),
    hours: TRIGGERS[draft.trigger].defaultHours ? draft.hours : null,
  }),
  newRuleSchema,
);

export function sentenceOf(draft: Draft): string {
  const { subjectType, targetType, region, port } = draft;
  const regionName = region ? region.name : '…';
  return ruleSentence({
    ...draft,
    subjectName: draft[subjectType]?.name ?? '…',
    targetName: targetType === 'region' ? regionName : (port?.name ?? null),
    hours: parseDecimal(draft.hours),
  });
}
