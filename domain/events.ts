/** Kinds of server data. The app refetches whatever it shows of a topic when that is out of date. */
export const TOPICS = [
  'me',
  'members',
  'invites',
  'lists',
  'notes',
  'documents',
  'contacts',
  'tasks',
  'fields',
  'rules',
  'regions',
  'alertEvents',
  'support',
  'vessels',
  'ports',
  'layers',
  'bunkers',
  'costs',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Every socket event, with the topics that it makes out of date. */
export const SOCKET_EVENTS = {
  'note:new': ['notes'],
  'note:changed': ['notes'],
  'note:deleted': ['notes'],
  'document:changed': ['documents'],
  'contact:changed': ['contacts'],
  'task:assigned': ['tasks'],
  'task:changed': ['tasks'],
  'list:changed': ['lists', 'rules'],
  'field:changed': ['fields'],
  'cost:changed': ['costs'],
  'alert:event': ['alertEvents'],
  'alert:read': ['alertEvents'],
  'rule:changed': ['rules'],
  'region:changed': ['regions', 'rules'],
  'account:changed': ['me', 'invites'],
  'team:changed': ['me', 'members', 'invites'],
  'support:message': ['support'],
  'layer:changed': ['layers'],
  'bunker:changed': ['bunkers'],
} as const satisfies Record<string, readonly Topic[]>;
export type SocketEvent = keyof typeof SOCKET_EVENTS;
