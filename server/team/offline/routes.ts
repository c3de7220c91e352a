import {
  dossierRequestSchema,
  dossierSchema,
  offlineSubjectSchema,
  recentSubjectsSchema,
} from '../../../domain/offline';
import { pageOf } from '../../../domain/paging';
import { route } from '../../core/http/route';
import { wholePage } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { chooseOfflineSubjects, compileDossiers } from './subjects';

export function offlineFeature(services: Services): Feature {
  const routes = [
    route(
      'POST /offline/subjects',
      {
        summary: 'The vessels and ports that my device should keep: assigned, recent and listed',
        access: 'member',
        body: recentSubjectsSchema,
        answer: pageOf(offlineSubjectSchema),
      },
      async ({ caller, body }) =>
        wholePage(await chooseOfflineSubjects(services, caller, body.recent)),
    ),

    route(
      'POST /offline/dossiers',
      {
        summary:
          'Vessels and ports, each with its latest notes, contacts, documents and open tasks',
        access: 'member',
        body: dossierRequestSchema,
        answer: pageOf(dossierSchema),
      },
      async ({ caller, body }) =>
        wholePage(await compileDossiers(services, caller.teamId, body.subjects)),
    ),
  ];
  return { routes };
}
