import { execFile } from 'node:child_process';
import type { Environment } from '../server/core/settings';

/** Runs an operator command, such as an import, in a process of its own. */
export const runCommand = (environment: Environment, ...args: string[]) =>
  new Promise<{ failed: boolean; output: string }>(resolve =>
    execFile(
      process.execPath,
      ['--max-semi-space-size=64', '--import', 'tsx', 'server/cli.ts', ...args],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ failed: error !== null, output: stdout + stderr }),
    ),
  );
