import { execFileSync } from 'node:child_process';
import { openSandbox } from '../../dev/sandbox';
import { spawnServer } from '../../dev/serverProcess';

/** Builds the server, and lets it set up one database for every test to copy. */
export default async function prepare() {
  execFileSync(process.execPath, ['--import', 'tsx', 'server/build.ts'], { stdio: 'inherit' });
  const template = await openSandbox({ AIS_FEEDS: '' });
  await (await spawnServer(template.environment)).stop();
  process.env.TEMPLATE_DATABASE = template.database;
  return template.close;
}
