import { exitWith } from './core/errors';
import { loadEnvironment, readSettings } from './core/settings';
import { stopOnSignal } from './core/shutdown';
import { realParts } from './parts';
import { start } from './start';

async function main() {
  const parts = realParts(readSettings(loadEnvironment()));
  const server = await start(parts);
  stopOnSignal(server.stop);
  parts.log.info({ address: server.address }, 'listening');
}

main().catch(exitWith);
