import { createHash, randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import { fromCallersFolder } from '../server/commands/command';
import { exitWith } from '../server/core/errors';
import type { Mail } from '../server/core/mail';
import { loadEnvironment, readSettings, type Settings } from '../server/core/settings';
import { stopOnSignal } from '../server/core/shutdown';
import { realParts } from '../server/parts';
import { prepareCaches } from '../server/prepare';
import { start } from '../server/start';
import { ApiClient } from './apiClient';
import { databaseUrl, dropDatabase, ensureDatabase } from './databases';
import { openFeedServer } from './feedServer';
import { openMailCatcher } from './mailCatcher';
import { replayLog } from './replay';
import { seedSamples } from './samples';
import { simulateFleet } from './simulation/fleet';
import { runSimulation } from './simulation/run';
import { AGENT, ANALYST, openTestTeam, TEST_PASSWORD } from './testAccounts';
import { openDevWebApp } from './webApp';

const SIMULATED_SHIP_COUNT = 4000;

const printMail = ({ to, subject, text }: Mail) =>
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}`);

const printWelcome = (settings: Settings, ships: string) =>
  console.log(`
  Roadstead is running. Open ${settings.PUBLIC_URL}

  Test accounts   ${ANALYST.email} (admin) and ${AGENT.email}
  Their password  ${TEST_PASSWORD}   (or ask for a code: mail is printed here)
  Ships           ${ships}
  For imports     DATABASE_URL='${settings.DATABASE_URL}'
  Operator token  ${settings.OPERATOR_TOKEN}
`);

async function main() {
  const { replay, fresh } = parseArgs({
    options: { replay: { type: 'string' }, fresh: { type: 'boolean' } },
  }).values;
  const environment = loadEnvironment();
  const source = replay ? 'replay' : environment.AIS_FEEDS ? 'feed' : 'simulated';
  // A database for each source and checkout, so simulated and real ships never meet.
  const checkout = createHash('sha256').update(process.cwd()).digest('hex').slice(0, 6);
  const database = `roadstead_dev_${source}_${checkout}`;
  const mediaDir = `.cache/media/${source}`;
  if (fresh || replay)
    await Promise.all([dropDatabase(database), rm(mediaDir, { recursive: true, force: true })]);
  await ensureDatabase(database);

  let showMail = false;
  const mail = await openMailCatcher(caught => showMail && printMail(caught));
  const feed = await openFeedServer();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    OPERATOR_TOKEN: randomBytes(16).toString('hex'),
    SUPPORT_EMAIL: 'desk@roadstead.test',
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT || 8080}`,
    ...environment,
    DATABASE_URL: databaseUrl(database),
    MEDIA_DIR: mediaDir,
    SMTP_URL: mail.url,
    AIS_SOURCE: { simulated: 'Simulated', replay: 'Replay', feed: environment.AIS_SOURCE }[source],
    AIS_FEEDS: source === 'feed' ? environment.AIS_FEEDS : feed.url,
  });

  await prepareCaches(settings.CACHE_DIR, console);
  if (source === 'simulated') console.log('Generating the simulated fleet and its history');
  // Before the server starts, because it blocks the event loop for longer than the lock timeout.
  const ships =
    source === 'simulated' ? await simulateFleet(SIMULATED_SHIP_COUNT, settings.CACHE_DIR) : [];
  const http = createServer();
  const webApp = await openDevWebApp(http);
  const server = await start({ ...realParts(settings), http, webApp: webApp.handler });
  stopOnSignal(() => webApp.close().then(server.stop));

  // Every start asks for codes, and a developer restarts more often than the limit allows.
  await server.services.db.query('DELETE FROM attempt_counts');
  const team = await openTestTeam(server.address, mail);
  if (source === 'simulated') {
    const { services } = server;
    const operator = new ApiClient(server.address, settings.OPERATOR_TOKEN);
    await runSimulation(services, operator, feed, ships);
    await seedSamples({ ...team, operator, services });
  }
  showMail = true;
  printWelcome(
    settings,
    { replay: `Replay of ${replay}`, feed: settings.AIS_FEEDS.join(', '), simulated: 'Simulated' }[
      source
    ],
  );
  if (replay) await replayLog(fromCallersFolder(replay), feed);
}

main().catch(exitWith);
