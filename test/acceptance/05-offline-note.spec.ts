import { HOUR } from '../../domain/time';
import { button, expect, shown } from '../support/browser';
import { card, postNote } from '../support/noteEditor';
import { test } from '../support/poorLink';

const NOTES = '/app/more/ports/NLRTM?tab=notes';

test('Acceptance check 5: a note posted in airplane mode is pending, then syncs by itself', async ({
  roadstead,
  open,
}) => {
  const page = await open(await roadstead.admin(), NOTES);
  await expect(shown(page, 'No notes yet')).toBeVisible();
  await page.context().setOffline(true);
  await postNote(page, 'Written in the hold', 1);
  await expect(card(page, 'Written in the hold')).toContainText('Pending');
  await expect(shown(page, 'It will be sent when there is a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(card(page, 'Written in the hold')).toContainText('Synced');
});

test('notes queued in two tabs outlast a restart and hours offline, then go in order (B45)', async ({
  roadstead,
  link,
}) => {
  const ada = await roadstead.admin();
  const page = await link.open(ada, NOTES);
  const otherTab = await page.context().newPage();
  await otherTab.goto(NOTES);
  for (const tab of [page, otherTab]) await expect(shown(tab, 'No notes yet')).toBeVisible();

  link.goDown();
  await postNote(page, 'First');
  await postNote(otherTab, 'Second', 2);
  await expect(card(otherTab, 'Second')).toContainText('Pending');
  await postNote(page, 'Third');
  await expect(button(page, 'Add note')).toBeVisible();

  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('article')).toHaveCount(3);
  for (let hours = 0; hours < 2; hours += 0.5) await page.clock.fastForward(HOUR / 2);
  await expect(page.getByRole('article')).toHaveText([/Pending/, /Pending/, /Pending/]);

  let uploads = 0;
  link.fault = ({ method, url }) =>
    void (uploads += Number(method === 'POST' && /^\/media/.test(url)));
  link.comeUp();
  for (const tab of [page, otherTab]) {
    await expect(tab.getByRole('article')).toHaveText([
      /Third.*Synced/,
      /Second.*Synced/,
      /First.*Synced/,
    ]);
  }
  expect(uploads).toBe(2);
});
