import type { CallReport } from '../../../domain/callReport';
import type { Task } from '../../../domain/tasks';
import { isoTime } from '../../../domain/time';
import { notFound } from '../../core/errors';
import { describeCall } from '../../maritime/calls/describe';
import { listVisitCalls } from '../../maritime/calls/queries';
import type { Services } from '../../maritime/services';
import type { LiveVessel } from '../../maritime/tracking/liveVessel';
import { describeVessel, requireVessel } from '../../maritime/vessels/describe';
import { getTeam } from '../members/queries';
import { listNotesWritten, type NoteRow } from '../notes/queries';
import { describeNote } from '../notes/read';
import { listTasks } from '../tasks/queries';
import { describeTasks } from '../tasks/read';

async function findVisit({ db, ports }: Services, vessel: LiveVessel, beganAt: string) {
  const stored = await listVisitCalls(db, vessel.key, beganAt);
  const calls = stored.map(call => describeCall(ports, vessel, call));
  const last = calls.at(-1);
  if (!last) throw notFound('Visit');
  const { locode, portName, timeZone, visitAt } = last;
  // Between two calls of a visit she is shifting, and has not sailed.
  const sailedAt = vessel.call?.visitAt === Date.parse(visitAt) ? null : last.departedAt;
  return { locode, portName, timeZone, visitAt, sailedAt, calls };
}

function belongsToStay({ dueBasis, dueAt, completedAt }: Task, from: string, to: string) {
  if (dueBasis !== 'fixed') return dueBasis === 'arrived' && dueAt === from;
  return [dueAt, completedAt].some(time => time !== null && from <= time && time <= to);
}

export async function compileReport(
  services: Services,
  teamId: string,
  wanted: { imo: string; visitAt: string; portNotes: boolean },
): Promise<CallReport> {
  const { db, fleet, now } = services;
  const vessel = requireVessel(fleet, wanted.imo);
  const visit = await findVisit(services, vessel, wanted.visitAt);
  const madeAt = isoTime(now());
  const [from, to] = [visit.visitAt, visit.sailedAt ?? madeAt];

  const hers = await describeTasks(services, await listTasks(db, teamId, { subjectId: vessel.id }));
  const tasks = hers.filter(task => belongsToStay(task, from, to));
  const taskIds = tasks.map(task => task.id);
  const subjectIds = [vessel.id, visit.locode];
  const written = await listNotesWritten(db, teamId, { subjectIds, from, to, taskIds });
  // A note on the port may be about another owner's ship, so it is printed only when asked for.
  const isHers = (note: NoteRow) =>
    note.subjectId === vessel.id || taskIds.some(id => id === note.taskId);

  return {
    ...visit,
    teamName: (await getTeam(db, teamId)).name,
    madeAt,
    vessel: describeVessel(vessel, now()),
    tasks,
    notes: written
      .filter(note => wanted.portNotes || isHers(note))
      .map(note => describeNote(services, note)),
    portNoteCount: written.filter(note => !isHers(note)).length,
  };
}
