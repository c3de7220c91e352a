import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devEntry } from '../../dev/webApp';
import { serveWebApp } from '../../server/core/http/webApp';
import { feedOf, launchShip } from '../support/alerts';
import { test as base, button, expect, expectAccessible, shown, tab } from '../support/browser';

// Only the dev entry hands in a push channel.
const test = base.extend({
  parts: async ({ parts }, use) => {
    const outDir = await mkdtemp(join(tmpdir(), 'roadstead-'));
    const { build } = await import('vite');
    await build({
      configFile: 'vite.config.mts',
      logLevel: 'error',
      plugins: [devEntry],
      build: { outDir, sourcemap: false },
    });
    await use({ ...parts, webApp: serveWebApp(outDir) });
    await rm(outDir, { recursive: true });
  },
});

function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(...given) {
      super(...given);
      window.notifications.push(this);
    }
  };
}

test('Acceptance check 6: an arrival gives one event and one notification', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  const { lat, lon } = await ada.get('/ports/NLRTM');
  await ship.sail([0, lat, lon - 0.05, 6]);

  const page = await open(ada, '/app/alerts/settings', { permissions: ['notifications'] });
  await page.evaluate(recordNotifications);
  const optIn = page.getByRole('switch', { name: 'System notifications' });
  await optIn.click();
  await button(page, 'Continue').click();
  await expect(optIn).toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'New rule').click();
  await button(page, 'Vessel: Choose a vessel').click();
  await page.getByRole('searchbox').fill('alpha');
  await page.getByRole('button', { name: /^ALPHA/ }).click();
  await button(page, 'Port: Any port').click();
  await page.getByRole('searchbox').fill('NLRTM');
  await page.getByRole('button', { name: /^Rotterdam/ }).click();
  await expect(shown(page, 'Alert me when ALPHA arrives at Rotterdam.')).toBeVisible();
  await button(page, 'Save rule').click();
  await expect(page.getByRole('switch', { name: 'ALPHA arrives at Rotterdam' })).toBeChecked();
  await expectAccessible(page);
  await tab(page, 'Events').click();

  for (const minute of [20, 23, 26]) await ship.sail([minute, lat, lon, 0.5]);
  const event = page.getByRole('button', { name: /^ALPHA New Arrived at Rotterdam/ });
  await expect(event).toHaveCount(1);
  await expect(tab(page, 'Unread (1)')).toBeVisible();
  await expectAccessible(page);
  const [detail, ...further] = await feedOf(ada);
  expect(further).toEqual([]);
  expect(await page.evaluate(() => notifications.map(({ title, body }) => [title, body]))).toEqual([
    ['ALPHA', detail],
  ]);

  await page.evaluate(() => notifications[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/app/alerts/vessels/${ship.id}`);
  await expect.poll(() => ada.get('/alerts/events/unread')).toEqual({ count: 0 });
});
