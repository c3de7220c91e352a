import * as z from 'zod';
import { idParamsSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { taskFilterSchema, taskPlanSchema, taskSchema } from '../../../domain/tasks';
import { forbidden } from '../../core/errors';
import type { Member } from '../../core/http/access';
import { route } from '../../core/http/route';
import { readCursor } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { subjectInQuery } from '../notes/read';
import { announceTask } from './announce';
import { deleteTask, reopenTask, type TaskRow } from './queries';
import { pageOfTasks, requireTask } from './read';
import { saveTask } from './write';

function checkOwner(caller: Member, task: TaskRow) {
  if (task.createdBy !== caller.userId && caller.role !== 'admin') {
    throw forbidden("Only the task's creator or an admin can change it");
  }
}

export function tasksFeature(services: Services): Feature {
  const { db } = services;
  const routes = [
    route(
      'GET /tasks',
      {
        summary: 'Open tasks, soonest first, or done ones, latest first',
        access: 'member',
        query: taskFilterSchema.extend(pageQuerySchema.shape),
        answer: pageOf(taskSchema),
      },
      async ({ caller: { teamId }, query }) => {
        const subject = await subjectInQuery(services, teamId, query);
        const offset = readCursor(query.cursor, z.int().min(0));
        return pageOfTasks(services, teamId, { ...query, ...subject }, offset);
      },
    ),

    route(
      'POST /tasks',
      {
        summary: 'Create a task. A note with its id as taskId completes it',
        access: 'member',
        body: taskPlanSchema,
        answer: taskSchema,
      },
      ({ caller, body }) => saveTask(services, caller, body),
    ),

    route(
      'PUT /tasks/:id',
      {
        summary: "Replace a task's title, assignee and due time",
        access: 'member',
        params: idParamsSchema,
        body: taskPlanSchema,
        answer: taskSchema,
      },
      async ({ caller, params, body }) => {
        const task = await requireTask(services, caller.teamId, params.id);
        checkOwner(caller, task);
        return saveTask(services, caller, body, task);
      },
    ),

    route(
      'POST /tasks/:id/reopen',
      { summary: 'Open a done task again', access: 'member', params: idParamsSchema },
      async ({ caller, params }) => {
        const task = await requireTask(services, caller.teamId, params.id);
        if (task.completedBy !== caller.userId) checkOwner(caller, task);
        await reopenTask(db, task.id);
        await announceTask(services, task);
      },
    ),

    route(
      'DELETE /tasks/:id',
      { summary: 'Delete a task. Its notes stay', access: 'member', params: idParamsSchema },
      async ({ caller, params }) => {
        const task = await requireTask(services, caller.teamId, params.id);
        checkOwner(caller, task);
        await deleteTask(db, task.id);
        await announceTask(services, task);
      },
    ),
  ];
  return { routes };
}
