import * as z from 'zod';
import { idSchema, requiredText, timeSchema } from './input';
import { recordSchema, recordSubjectSchema } from './records';

export const taskSchema = recordSchema.extend({
  subjectName: z.string(),
  title: z.string(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  arrival: z
    .object({
      vesselId: z.string(),
      vesselName: z.string(),
      locode: z.string(),
      portName: z.string(),
    })
    .nullable()
    .describe('The task is due when this vessel reaches this port'),
  dueAt: timeSchema.nullable().describe('Null while she has no calculated ETA for that port'),
  dueBasis: z.enum(['fixed', 'eta', 'arrived']),
  createdBy: z.string(),
  completedAt: timeSchema.nullable(),
  completedBy: z.string().nullable(),
  completedByName: z.string().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskTitleSchema = requiredText(200, 'Say what is to be done');

const reference = recordSubjectSchema.shape.subjectId;

export const taskPlanSchema = recordSubjectSchema
  .extend({
    title: taskTitleSchema,
    assigneeId: idSchema.toLowerCase().nullable().default(null),
    dueAt: timeSchema.optional(),
    arrival: z.object({ vesselId: reference, locode: reference }).optional(),
  })
  .refine(({ dueAt, arrival }) => !dueAt !== !arrival, 'Give either dueAt or arrival');
export type TaskPlan = z.output<typeof taskPlanSchema>;

export const taskFilterSchema = recordSubjectSchema.partial().extend({
  status: z.enum(['open', 'done']).default('open'),
  assigneeId: idSchema.optional(),
});
export type TaskStatus = z.output<typeof taskFilterSchema>['status'];

/** When a task is due, and on what that rests. */
export function describeDue(task: Task, formatTime: (time: string) => string): string {
  const { arrival, dueAt, dueBasis } = task;
  const time = dueAt && formatTime(dueAt);
  if (!arrival) return `Due ${time}`;
  const { vesselName, portName } = arrival;
  if (dueBasis === 'arrived') return `${vesselName} reached ${portName} ${time}`;
  return `When ${vesselName} reaches ${portName}: ${time ? `calculated ETA ${time}` : 'no ETA yet'}`;
}
