import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import manifest from '../package.json';
import type { Environment } from '../server/core/settings';

const START_ARGUMENTS = manifest.scripts.start.split(' ').slice(1);

/** Runs the built server as `npm start` does, and waits until it listens. */
export async function spawnServer(environment: Environment, nodeOptions: string[] = []) {
  // For benchmarks on Linux: SERVER_CPUS=0,1 keeps the server to those cores.
  const pinned = process.env.SERVER_CPUS ? ['taskset', '-c', process.env.SERVER_CPUS] : [];
  const [program, ...args] = [...pinned, process.execPath, ...nodeOptions, ...START_ARGUMENTS];
  const child = spawn(program, args, {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  void ended.then(() => process.off('exit', kill));

  const address = await new Promise<string>((resolve, reject) => {
    void ended.then(() => reject(new Error('The server ended before it listened')));
    createInterface(child.stdout).on('line', line => {
      const entry: { msg: string; level: number; address: string } = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.address);
      if (entry.level >= 50) console.error(line);
    });
  });

  return {
    address,
    child,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
