import type { NamedSubject, Subject } from '../../domain/subjects';
import { vesselTitle } from '../../domain/vessels/vessel';
import { notFound } from '../core/errors';
import type { Services } from '../maritime/services';
import { findList } from './lists/queries';

const LABELS = { vessel: 'Vessel', port: 'Port', list: 'List' };

/** A vessel or port under the id that team data stores, whichever of its numbers or codes is given. */
export function findPublicSubject(
  { fleet, ports }: Pick<Services, 'fleet' | 'ports'>,
  { subjectType, subjectId }: Subject,
): NamedSubject | undefined {
  const vessel = subjectType === 'vessel' ? fleet.find(subjectId) : undefined;
  if (vessel) {
    const { id, imo, mmsi, particulars } = vessel;
    const subjectName = vesselTitle({ imo, mmsi, name: particulars.name });
    return { subjectType, subjectId: id, subjectName };
  }
  const port = subjectType === 'port' ? ports.find(subjectId) : undefined;
  return port && { subjectType, subjectId: port.locode, subjectName: port.name };
}

/** Refuses a subject that does not exist or, for a list, belongs to another team. */
export async function requireSubject(
  services: Services,
  teamId: string,
  subject: Subject,
): Promise<NamedSubject> {
  const { subjectType, subjectId } = subject;
  const list = subjectType === 'list' && (await findList(services.db, teamId, subjectId));
  const found = list
    ? { subjectType, subjectId: list.id, subjectName: list.name }
    : findPublicSubject(services, subject);
  if (!found) throw notFound(LABELS[subjectType]);
  return found;
}
