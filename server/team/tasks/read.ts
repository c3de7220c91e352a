import { type Page, PAGE_SIZE } from '../../../domain/paging';
import { trafficLocode } from '../../../domain/ports/port';
import type { SubjectType } from '../../../domain/subjects';
import type { Task } from '../../../domain/tasks';
import { notFound } from '../../core/errors';
import { toPage } from '../../core/paging';
import type { Services } from '../../maritime/services';
import { describeState } from '../../maritime/voyage/describe';
import { findPublicSubject } from '../subjects';
import * as queries from './queries';

/** A terminal's calls are counted under its parent port. */
function harbourOf({ ports }: Services, locode: string | null) {
  const port = locode ? ports.find(locode) : undefined;
  return port && trafficLocode(port);
}

function awaitedBy(services: Services, { vesselId, locode }: queries.TaskRow) {
  const vessel = vesselId ? services.fleet.find(vesselId) : undefined;
  const harbour = harbourOf(services, locode);
  return vessel && harbour ? { vessel, harbour } : undefined;
}

function etaOf(services: Services, row: queries.TaskRow): string | null {
  const awaited = awaitedBy(services, row);
  if (!awaited) return null;
  const { predictedDestLocode, etaPredicted } = describeState(services, awaited.vessel);
  return harbourOf(services, predictedDestLocode) === awaited.harbour ? etaPredicted : null;
}

function describeTask(services: Services, row: queries.TaskRow, arrivedAt?: string): Task {
  const { vesselId, locode, plannedAt, ...stored } = row;
  const nameOf = (subjectType: SubjectType, subjectId: string) =>
    findPublicSubject(services, { subjectType, subjectId })?.subjectName ?? subjectId;
  const task = { ...stored, subjectName: nameOf(row.subjectType, row.subjectId) };
  if (!vesselId || !locode) return { ...task, arrival: null, dueBasis: 'fixed' };

  const [vesselName, portName] = [nameOf('vessel', vesselId), nameOf('port', locode)];
  return {
    ...task,
    arrival: { vesselId, vesselName, locode, portName },
    dueAt: arrivedAt ?? etaOf(services, row),
    dueBasis: arrivedAt ? 'arrived' : 'eta',
  };
}

/** Due times are worked out on each read, so they follow the ETA without being stored. */
export async function describeTasks(services: Services, rows: queries.TaskRow[]): Promise<Task[]> {
  const awaited = rows.flatMap(row => {
    const { id, plannedAt } = row;
    const found = awaitedBy(services, row);
    return found ? [{ id, plannedAt, vesselKey: found.vessel.key, locode: found.harbour }] : [];
  });
  const arrivals = awaited.length === 0 ? [] : await queries.findArrivals(services.db, awaited);
  const arrivedAt = new Map(arrivals.map(({ id, visitAt }) => [id, visitAt]));
  return rows.map(row => describeTask(services, row, arrivedAt.get(row.id)));
}

export async function requireTask({ db }: Services, teamId: string, id: string) {
  const found = await queries.findTask(db, teamId, id);
  if (!found) throw notFound('Task');
  return found;
}

const dueTime = ({ dueAt }: Task) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);

/** Open tasks come soonest first, and done ones latest first. */
export async function pageOfTasks(
  services: Services,
  teamId: string,
  filter: queries.TaskFilter,
  offset = 0,
): Promise<Page<Task>> {
  const { db } = services;
  const nextOffset = () => offset + PAGE_SIZE;
  if (filter.status === 'done') {
    const done = await queries.listLatestDone(db, teamId, filter, offset);
    return toPage(await describeTasks(services, done), nextOffset);
  }
  const open = await describeTasks(services, await queries.listTasks(db, teamId, filter));
  return toPage(open.sort((a, b) => dueTime(a) - dueTime(b)).slice(offset), nextOffset);
}
