import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import type { Services } from '../../server/maritime/services';
import type { ApiClient } from '../apiClient';
import { runCommand } from '../command';
import type { FeedServer } from '../feedServer';
import { positionSentence, staticSentence } from '../nmea';
import { broadcast } from './broadcast';
import { writePastLog, writeRegister } from './files';
import type { SimulatedShip } from './fleet';

const PAST_MS = 10 * DAY;
const SECONDS_BETWEEN_REPORTS = 10;
const SHIPS_PER_PUSH = 5000;

async function importWritten(
  DATABASE_URL: string,
  kind: string,
  name: string,
  write: (path: string) => Promise<void>,
) {
  const folder = await mkdtemp(join(tmpdir(), 'roadstead-'));
  try {
    await write(join(folder, name));
    const { failed, output } = await runCommand(
      { DATABASE_URL },
      'import',
      kind,
      join(folder, name),
    );
    if (failed) throw new Error(output);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const importRegister = (databaseUrl: string, ships: SimulatedShip[]) =>
  importWritten(databaseUrl, 'vessels', 'Simulated.csv', path => writeRegister(path, ships));

export const importPast = (databaseUrl: string, ships: SimulatedShip[], from: number) =>
  importWritten(databaseUrl, 'ais', 'Simulated.nmea', path =>
    writePastLog(path, ships, from, Date.now()),
  );

/** Has every ship report once, and resolves when that is committed. */
export async function rollCall(operator: ApiClient, ships: SimulatedShip[]): Promise<void> {
  for (let from = 0; from < ships.length; from += SHIPS_PER_PUSH) {
    const now = Date.now();
    const lines = ships
      .slice(from, from + SHIPS_PER_PUSH)
      .map(
        ship =>
          `${staticSentence(ship.staticAt(now))}\n${positionSentence(ship.positionAt(now))}\n`,
      );
    await operator.post('/operator/ais', lines.join(''));
  }
}

/** Gives the server the simulated fleet's recent past, as an operator would, then keeps it sailing. */
export async function runSimulation(
  { settings, fleet }: Services,
  operator: ApiClient,
  feed: FeedServer,
  ships: SimulatedShip[],
) {
  const lastHeard = Math.max(Date.now() - PAST_MS, ...fleet.all().map(({ fix }) => fix?.at ?? 0));
  if (fleet.all().length === 0) await importRegister(settings.DATABASE_URL, ships);
  if (Date.now() - lastHeard > HOUR)
    await importPast(settings.DATABASE_URL, ships, lastHeard + 30 * MINUTE);
  await rollCall(operator, ships);
  broadcast(ships, feed, ships.length / SECONDS_BETWEEN_REPORTS);
}
