import * as z from 'zod';
import { formatDuration, formatTimeAt } from './format';
import { timeSchema } from './input';
import { noteSchema } from './notes';
import { type CallArea, type PortCall, portCallSchema } from './ports/calls';
import { zoneOffsetAt } from './ports/localTime';
import { type Task, taskSchema } from './tasks';
import { vesselSchema } from './vessels/vessel';

export const callReportSchema = portCallSchema
  .pick({ locode: true, portName: true, timeZone: true, visitAt: true })
  .extend({
    teamName: z.string(),
    madeAt: timeSchema,
    vessel: vesselSchema,
    calls: z.array(portCallSchema),
    sailedAt: timeSchema.nullable().describe('Null while she is still in port'),
    notes: z.array(noteSchema).describe('In the order written'),
    portNoteCount: z.number().describe('Notes on the port from the same time, included or not'),
    tasks: z.array(taskSchema),
  });
export type CallReport = z.infer<typeof callReportSchema>;

export const REPORT_CAVEAT =
  'Times are estimated from AIS position reports, and are not a statement of facts signed by the master.';

// A report is read in later years too, so "this year" is one that no call has.
const withYear = (time: string, offsetMinutes: number) => formatTimeAt(time, offsetMinutes, 0);
export const utcTime = (time: string): string => withYear(time, 0);
export const localTime = (time: string, { timeZone }: Pick<CallReport, 'timeZone'>): string =>
  withYear(time, zoneOffsetAt(time, timeZone));

const WORDS: Record<CallArea, { arrived: string; left: string; stay: string }> = {
  anchorage: { arrived: 'Anchored', left: 'Weighed anchor', stay: 'At anchor' },
  berth: { arrived: 'Berthed', left: 'Left the berth', stay: 'Alongside' },
};

export interface Movement {
  label: string;
  remark: string;
  local: string;
  utc: string;
}

/** A time after a gap in reports is given as a range, on two lines. */
export function movementsOf(report: CallReport): Movement[] {
  function movement(label: string, at: string, notBefore: string | null, remarks: unknown[] = []) {
    const times = notBefore ? [notBefore, at] : [at];
    return {
      label,
      remark: [...remarks, notBefore && 'no reports between these times']
        .filter(Boolean)
        .join(', '),
      local: times.map(time => localTime(time, report)).join('\nto '),
      utc: times.map(utcTime).join('\nto '),
    };
  }
  return report.calls.flatMap(call => {
    const { area, departedAt, terminalName, firstSeenInPort } = call;
    const remarks = [terminalName, firstSeenInPort && 'first seen in port'];
    const arrival = movement(WORDS[area].arrived, call.arrivedAt, call.arrivedNotBefore, remarks);
    if (!departedAt) return [arrival];
    const label = departedAt === report.sailedAt ? 'Sailed' : WORDS[area].left;
    return [arrival, movement(label, departedAt, call.departedNotBefore)];
  });
}

type Stay = Pick<PortCall, 'arrivedAt' | 'arrivedNotBefore' | 'departedAt' | 'departedNotBefore'>;

/** A range, when gaps in reports leave the length open. */
function lengthOf(stays: Stay[], now: string): string {
  const span = (from: string, to: string | null) => Date.parse(to ?? now) - Date.parse(from);
  let [least, most] = [0, 0];
  for (const { arrivedAt, arrivedNotBefore, departedAt, departedNotBefore } of stays) {
    least += span(arrivedAt, departedAt && (departedNotBefore ?? departedAt));
    most += span(arrivedNotBefore ?? arrivedAt, departedAt);
  }
  return [...new Set([least, most].map(formatDuration))].join(' to ');
}

/** Time in port, and in each kind of area that she used. */
export function staysOf({ calls, sailedAt, madeAt }: CallReport) {
  const { departedNotBefore } = calls[calls.length - 1];
  const whole = { ...calls[0], departedAt: sailedAt, departedNotBefore };
  const parts = [...new Set(calls.map(call => call.area))].map(area => {
    const there = calls.filter(call => call.area === area);
    return { label: WORDS[area].stay, value: lengthOf(there, madeAt) };
  });
  const label = sailedAt ? 'In port' : 'In port so far';
  return [{ label, value: lengthOf([whole], madeAt) }, ...parts];
}

export const outcomeOf = (task: Task, report: CallReport): string =>
  task.completedAt
    ? `Done by ${task.completedByName}, ${localTime(task.completedAt, report)}`
    : `Open, ${task.assigneeName ? `assigned to ${task.assigneeName}` : 'not assigned'}`;
