import type { Task, TaskPlan } from '../../../domain/tasks';
import { invalid } from '../../core/errors';
import type { Member } from '../../core/http/access';
import type { Services } from '../../maritime/services';
import { listMembers } from '../members/queries';
import { requireSubject } from '../subjects';
import { announceTask, notifyAssignee } from './announce';
import { insertTask, type StoredPlan, type TaskRow, updateTask } from './queries';
import { describeTasks, requireTask } from './read';

async function resolvePlan(
  services: Services,
  teamId: string,
  plan: TaskPlan,
): Promise<StoredPlan> {
  const { subjectType, title, assigneeId, arrival, dueAt = null } = plan;
  const idOf = async (type: Task['subjectType'], subjectId: string) =>
    (await requireSubject(services, teamId, { subjectType: type, subjectId })).subjectId;

  const subjectId = await idOf(subjectType, plan.subjectId);
  const ids = arrival
    ? { vessel: await idOf('vessel', arrival.vesselId), port: await idOf('port', arrival.locode) }
    : { vessel: null, port: null, [subjectType]: subjectId };
  if (ids[subjectType] !== subjectId) throw invalid(`arrival must name the task's ${subjectType}`);
  return { subjectType, title, assigneeId, dueAt, vesselId: ids.vessel, locode: ids.port };
}

/** Creates a task or, given `former`, replaces its plan. A new assignee is told. */
export async function saveTask(
  services: Services,
  caller: Member,
  plan: TaskPlan,
  former?: TaskRow,
): Promise<Task> {
  const { db, now } = services;
  const members = await listMembers(db, caller.teamId);
  const [assignee, assigner] = [plan.assigneeId, caller.userId].map(userId =>
    members.find(member => member.id === userId),
  );
  if (plan.assigneeId && !assignee) throw invalid('The assignee is not a member of this team');

  const stored = await resolvePlan(services, caller.teamId, plan);
  if (former) await updateTask(db, former.id, stored, now());
  const { id } = former ?? (await insertTask(db, caller, stored, now()));
  const saved = await requireTask(services, caller.teamId, id);
  const [task] = await describeTasks(services, [saved]);

  await announceTask(services, saved, former);
  if (assignee && assigner && assignee !== assigner && assignee.id !== former?.assigneeId) {
    notifyAssignee(services, task, assignee, assigner);
  }
  return task;
}
