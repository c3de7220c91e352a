import * as z from 'zod';
import { decimalBetween, timeSchema } from '../input';
import { subjectSchema } from '../subjects';
import { type Area, areaSchema, type Line, lineSchema } from './geometry';

export const ANY_PORT = 'any';

const targetTypeSchema = z.enum(['port', 'anchorage', 'region', 'line']);
export type TargetType = z.infer<typeof targetTypeSchema>;

export const triggerSchema = z.enum([
  'arrive',
  'depart',
  'destSet',
  'lineCross',
  'etaSlip',
  'anchorWait',
  'silent',
]);
export type Trigger = z.infer<typeof triggerSchema>;

interface TriggerKind {
  label: string;
  /** The first is the default. */
  targets: TargetType[];
  /** Only for a trigger that waits a chosen time. */
  defaultHours?: number;
}

export const TRIGGERS: Record<Trigger, TriggerKind> = {
  arrive: { label: 'Arrives', targets: ['port', 'anchorage', 'region'] },
  depart: { label: 'Leaves', targets: ['port', 'anchorage', 'region'] },
  destSet: { label: 'Sets a destination', targets: ['port'] },
  lineCross: { label: 'Crosses a line', targets: ['line'] },
  etaSlip: { label: 'ETA slips', targets: ['port'], defaultHours: 12 },
  anchorWait: { label: 'Waits at anchor', targets: ['anchorage', 'port'], defaultHours: 24 },
  silent: { label: 'Goes silent', targets: ['port'], defaultHours: 12 },
};

const portTarget = z
  .string(`Give the port as its locode, or "${ANY_PORT}"`)
  .trim()
  .min(1, 'Choose a port')
  .nullish()
  .transform(code => (!code || /^(any( port)?|\*)$/i.test(code) ? ANY_PORT : code));

const regionId = z.string('Choose a region').trim().min(1, 'Choose a region');

function targetSchemaFor(type: TargetType, target: unknown): z.ZodType<string | Area | Line> {
  if (type === 'line') return lineSchema;
  if (type !== 'region') return portTarget;
  return target instanceof Object ? areaSchema : regionId;
}

const ruleFields = z.object({
  subjectType: z.enum(['vessel', 'list'], 'A rule follows a vessel or a vessel list'),
  subjectId: subjectSchema.shape.subjectId.or(z.literal('')),
  trigger: triggerSchema,
  targetType: targetTypeSchema.nullish(),
  target: z
    .union([z.string().max(200), z.looseObject({})])
    .nullish()
    .describe(`A locode or "${ANY_PORT}", a region's id, or a GeoJSON geometry`),
  hours: decimalBetween(0.25, 720, 'Enter between 0.25 and 720 hours').nullish(),
  includePredicted: z.boolean().default(false),
  email: z.boolean().default(false).describe('Also send each event by e-mail'),
  enabled: z.boolean().default(true),
});

export const newRuleSchema = ruleFields.transform((rule, context) => {
  const refuse = (field: keyof typeof rule, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const { targets, defaultHours } = TRIGGERS[rule.trigger];
  const targetType = rule.targetType ?? targets[0];
  const target = targetSchemaFor(targetType, rule.target).safeParse(rule.target);

  if (!rule.subjectId) refuse('subjectId', `Choose a ${rule.subjectType}`);
  if (!targets.includes(targetType)) {
    refuse('targetType', `"${rule.trigger}" needs the target type ${targets.join(' or ')}`);
  } else if (target.error) refuse('target', target.error.issues[0].message);
  else if (rule.trigger === 'silent' && target.data !== ANY_PORT) {
    refuse('target', '"silent" takes no target');
  }
  return {
    ...rule,
    targetType,
    target: target.data ?? ANY_PORT,
    hours: defaultHours === undefined ? null : (rule.hours ?? defaultHours),
    includePredicted: rule.includePredicted && rule.trigger === 'destSet',
  };
});
export type NewRule = z.output<typeof newRuleSchema>;
export type RuleInput = z.input<typeof newRuleSchema>;

export const ruleSwitchSchema = z.strictObject({ enabled: z.boolean() });

export const ruleSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  ownerId: z.string(),
  subjectType: ruleFields.shape.subjectType,
  subjectId: z.string(),
  subjectName: z.string(),
  trigger: triggerSchema,
  targetType: targetTypeSchema,
  target: z.union([z.string(), lineSchema, areaSchema]),
  targetName: z.string().nullable().describe('Null for any port, and for a geometry'),
  hours: z.number().nullable(),
  includePredicted: z.boolean(),
  email: z.boolean(),
  enabled: z.boolean(),
  disabledReason: z.string().nullable().describe('Why it cannot be switched on'),
  createdAt: timeSchema,
});
export type AlertRule = z.infer<typeof ruleSchema>;
