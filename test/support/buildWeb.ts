import { expect, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

test('the web app builds', () => {
  execSync('npx vite build --logLevel error', { stdio: 'inherit' });
  expect(existsSync('dist/web/index.html')).toBe(true);
});
