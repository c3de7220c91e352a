import { build } from 'esbuild';
import { exitWith } from './core/errors';
import { cacheDirOf, loadEnvironment } from './core/settings';
import { prepareCaches } from './prepare';

async function buildServer() {
  await build({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server/main.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    sourcemap: true,
  });
  await prepareCaches(cacheDirOf(loadEnvironment()), console);
}

buildServer().catch(exitWith);
