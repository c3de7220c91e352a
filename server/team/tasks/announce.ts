import { formatTimeAt } from '../../../domain/format';
import { subjectPath } from '../../../domain/links';
import { describeDue, type Task } from '../../../domain/tasks';
import type { TeamMember } from '../../../domain/teams';
import type { Core } from '../../core/services';
import { countChange } from '../offline/queries';
import type { TaskRow } from './queries';

/** `former` is the task before a change, which may have moved it to another vessel or port. */
export async function announceTask({ db, rooms }: Core, task: TaskRow, former = task) {
  const subjectIds = [task, former].flatMap(row => [row.vesselId ?? [], row.locode ?? []].flat());
  await countChange(db, task.teamId, subjectIds);
  rooms.toTeam(task.teamId, 'task:changed', { id: task.id });
}

/** The task stands whether or not its mail goes out, so nobody waits for the mail server. */
export function notifyAssignee(core: Core, task: Task, assignee: TeamMember, assigner: TeamMember) {
  const { rooms, mailer, settings, log } = core;
  rooms.toUser(assignee.id, 'task:assigned', task);
  const text = [
    `${assigner.name} has given you a task on ${task.subjectName}.`,
    `${task.title}\n${describeDue(task, time => formatTimeAt(time, 0))}`,
    `${settings.PUBLIC_URL}${subjectPath(task, 'tasks')}\n`,
  ].join('\n\n');
  mailer
    .send({ to: assignee.email, subject: `Task on ${task.subjectName}: ${task.title}`, text })
    .catch(err => log.warn({ err }, 'task mail failed'));
}
