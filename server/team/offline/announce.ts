import type { SocketEvent } from '../../../domain/events';
import type { Subject } from '../../../domain/subjects';
import type { Core } from '../../core/services';
import { countChange } from './queries';

/** Tells the team of a changed note, document or contact, and outdates their saved copies. */
export async function announceWork(
  { db, rooms }: Core,
  event: SocketEvent,
  work: Subject & { id: string; teamId: string },
): Promise<void> {
  rooms.toTeam(work.teamId, event, work);
  await countChange(db, work.teamId, [work.subjectId]);
}
