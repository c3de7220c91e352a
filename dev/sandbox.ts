import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '../domain/teams';
import type { Environment } from '../server/core/settings';
import { ApiClient, foundTeam, joinTeam, type Person, signUp } from './apiClient';
import { databaseUrl, dropDatabase, ensureDatabase } from './databases';
import { openFeedServer } from './feedServer';
import { openMailCatcher } from './mailCatcher';

/** Throwaway surroundings for a server: a database, a folder, a mail server and an AIS feed. */
export async function openSandbox(settings: Environment = {}, template?: string) {
  const database = `roadstead_tmp_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(database, template);
  const folder = await mkdtemp(join(tmpdir(), 'roadstead-'));
  const [mail, feed] = await Promise.all([openMailCatcher(), openFeedServer()]);
  const environment: Environment = {
    DATABASE_URL: databaseUrl(database),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SIGN_UP: 'anyone',
    SMTP_URL: mail.url,
    MEDIA_DIR: join(folder, 'media'),
    AIS_FEEDS: feed.url,
    OPERATOR_TOKEN: randomBytes(24).toString('hex'),
    LOG_LEVEL: 'error',
    // Blank, so that a spawned server takes none of these from a developer's .env.
    DAILY_SOURCES: '',
    HISTORY_DAYS: '',
    SUPPORT_EMAIL: '',
    ...settings,
  };

  async function close() {
    feed.close();
    await Promise.all([mail.close(), dropDatabase(database), rm(folder, { recursive: true })]);
  }
  return { database, folder, mail, feed, environment, close };
}
export type Sandbox = Awaited<ReturnType<typeof openSandbox>>;

/** The people and programs that call a server running in a sandbox. */
export function callersOf(address: string, { mail, environment }: Sandbox) {
  const operator = new ApiClient(address, environment.OPERATOR_TOKEN);
  const person = (name: string) =>
    signUp(address, mail, `${name.toLowerCase().replace(/\W+/g, '.')}@example.test`, name);
  return {
    address,
    operator,
    visitor: new ApiClient(address),
    /** A signed-in user with no team. */
    person,
    /** The admin of a new team. */
    admin: async (name = 'Ada Admin', team = 'Northline Shipping') =>
      foundTeam(await person(name), team),
    colleague: async (admin: Person, name = 'Ben Member', role?: Role) =>
      joinTeam(admin, await person(name), role),
    /** Pushes sentences into the live pipeline, and resolves once they are committed. */
    hear: (...sentences: string[]) => operator.post('/operator/ais', `${sentences.join('\n')}\n`),
  };
}
export type Callers = ReturnType<typeof callersOf>;
