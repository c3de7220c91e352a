import type { Registry } from 'prom-client';
import type { Pool } from './database';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { MediaStore } from './media';
import type { Rooms } from './rooms';
import type { Settings } from './settings';
import type { Signals } from './signals';

/** Milliseconds since 1970. */
export type Clock = () => number;

export interface Core {
  settings: Settings;
  db: Pool;
  log: Log;
  now: Clock;
  mailer: Mailer;
  media: MediaStore;
  rooms: Rooms;
  signals: Signals;
  metrics: Registry;
}

/** What a folder of the server adds to it. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Called once the server is listening. */
  start?(): void | Promise<void>;
  stop?(): void | Promise<void>;
}
