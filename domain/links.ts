import type { Subject } from './subjects';

/** Where the web app shows a subject, for links in mail and "Open on web". */
export function subjectPath({ subjectType, subjectId }: Subject, tab?: string): string {
  const folder = { vessel: 'map/vessels', port: 'map/ports', list: 'lists/list' }[subjectType];
  return `/app/${folder}/${encodeURIComponent(subjectId)}${tab ? `?tab=${tab}` : ''}`;
}
