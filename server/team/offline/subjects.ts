import { type Dossier, MAX_OFFLINE_SUBJECTS, type OfflineSubject } from '../../../domain/offline';
import type { RecordSubject } from '../../../domain/records';
import type { Member } from '../../core/http/access';
import { describePort } from '../../maritime/ports/describe';
import type { Services } from '../../maritime/services';
import { describeDetail } from '../../maritime/vessels/detail';
import { pageOfNotes } from '../notes/read';
import { pageOfContacts, pageOfDocuments } from '../records/queries';
import { findPublicSubject } from '../subjects';
import { pageOfTasks } from '../tasks/read';
import { listAssigned, listListed, listRevisions } from './queries';

const NOTES_IN_DOSSIER = 50;

export async function chooseOfflineSubjects(
  services: Services,
  member: Member,
  recent: RecordSubject[],
): Promise<OfflineSubject[]> {
  const { db } = services;
  const candidates = [
    ['assigned', await listAssigned(db, member)],
    ['recent', recent],
    ['listed', await listListed(db, member.teamId)],
  ] as const;

  const chosen = new Map<string, OfflineSubject>();
  for (const [reason, subjects] of candidates) {
    for (const { subjectType, subjectId } of subjects) {
      const found = findPublicSubject(services, { subjectType, subjectId });
      if (!found || chosen.has(found.subjectId) || chosen.size === MAX_OFFLINE_SUBJECTS) continue;
      chosen.set(found.subjectId, { ...found, subjectType, reason, revision: 0 });
    }
  }
  for (const { subjectId, revision } of await listRevisions(db, member.teamId, [
    ...chosen.keys(),
  ])) {
    const subject = chosen.get(subjectId);
    if (subject) subject.revision = revision;
  }
  return [...chosen.values()];
}

function detailOf(services: Services, { subjectType, subjectId }: RecordSubject) {
  const vessel = subjectType === 'vessel' ? services.fleet.find(subjectId) : undefined;
  if (vessel) return { subjectId: vessel.id, detail: describeDetail(services, vessel) };
  const port = subjectType === 'port' ? services.ports.find(subjectId) : undefined;
  return port && { subjectId: port.locode, detail: describePort(services.ports, port) };
}

/** One query at a time, so that this background work never crowds out a waiting user. */
export async function compileDossiers(services: Services, teamId: string, wanted: RecordSubject[]) {
  const dossiers: Dossier[] = [];
  for (const given of wanted) {
    const found = detailOf(services, given);
    if (!found) continue;
    const subject = { ...given, ...found };
    dossiers.push({
      ...subject,
      notes: await pageOfNotes(services, teamId, { subject, limit: NOTES_IN_DOSSIER }),
      contacts: await pageOfContacts(services.db, teamId, subject),
      documents: await pageOfDocuments(services.db, teamId, subject),
      tasks: await pageOfTasks(services, teamId, { subjectId: found.subjectId, status: 'open' }),
    });
  }
  return dossiers;
}
