import { readFileSync } from 'node:fs';
import { HOUR } from '../../domain/time';
import { button, DESKTOP, expect, expectAccessible, field, shown, tab } from '../support/browser';
import { addPhotos, card, chooseFiles } from '../support/noteEditor';
import { test } from '../support/poorLink';
import { callAtRotterdam, hearShip, hearShipAt, IN_THE_CHANNEL } from '../support/portVisit';

test('an agent is given a task, completes it offline with photos, and the office prints the report', async ({
  roadstead,
  open,
  link,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const ship = await hearShip(roadstead, ada, Date.now() - 24 * HOUR);
  await hearShipAt(roadstead, IN_THE_CHANNEL, Date.now() - 20 * HOUR);
  await ada.post('/contacts', { ...ship, name: 'Capt. Moe', phone: '+47 2200 0000' });
  const [office, phone] = await Promise.all([
    open(ada, '/app/more/tasks?tab=team', DESKTOP),
    link.open(ben, '/app/more'),
  ]);
  await expect(shown(phone, 'Team feed')).toBeVisible();

  await button(office, 'Add task').first().click();
  await button(office, 'Find a vessel').click();
  await office.getByRole('searchbox').fill('nordic');
  await office.getByRole('button', { name: /NORDIC GRACE/ }).click();
  await field(office, 'Title').fill('Inspect the holds');
  await office.getByRole('radio', { name: 'Ben Member' }).click();
  await office.getByRole('radio', { name: 'When she reaches a port' }).click();
  await office.getByRole('button', { name: /^Choose a port/ }).click();
  await office.getByRole('searchbox').fill('NLRTM');
  await office.getByRole('button', { name: /^Rotterdam/ }).click();
  const saved = phone.waitForResponse('/offline/dossiers');
  await button(office, 'Save').click();
  await expect(shown(phone, 'New task on NORDIC GRACE')).toBeVisible();
  await button(phone, 'Dismiss').click();
  await expect(shown(office, 'Calculated ETA of NORDIC GRACE at Rotterdam')).toBeVisible();
  await expectAccessible(office);
  await (await saved).finished();

  link.goDown();
  const visitAt = await callAtRotterdam(roadstead, ada);
  await phone.getByRole('button', { name: /^Tasks/ }).click();
  await phone.getByRole('link', { name: 'NORDIC GRACE' }).click();
  await tab(phone, 'Contacts').click();
  await expect(phone.getByRole('link', { name: 'Call +47 2200 0000' })).toBeVisible();
  await tab(phone, 'Tasks').click();
  await button(phone, 'Complete').click();
  await field(phone, 'Note (optional)').fill('Holds 1 to 7 are clean and dry');
  await addPhotos(phone, 10);
  await button(phone, 'Mark as done').click();
  await expect(card(phone, 'Inspect the holds')).toContainText('Done, pending');
  await phone.reload();
  await expect(card(phone, 'Inspect the holds')).toContainText('Done, pending');

  link.comeUp();
  await office.goto('/app/more/feed');
  await expect(card(office, 'Completed: Inspect the holds').locator('img')).toHaveCount(10);
  await expect(card(phone, 'Done by Ben Member')).toBeVisible();

  await office.goto(`/app/more/vessels/${ship.subjectId}/visits/${visitAt}`);
  await expect(shown(office, 'Holds 1 to 7 are clean and dry')).toBeVisible();
  await expectAccessible(office);
  await button(office, 'Print').click();
  const sheet = office.frameLocator('iframe[title=Print]');
  await expect(sheet.locator('h1')).toHaveText('NORDIC GRACE at Rotterdam (NLRTM)');
  await expect(sheet.locator('body')).toContainText(/Berthed.*Done by Ben Member.*clean and dry/s);
  await expect(sheet.locator('img').nth(9)).toHaveJSProperty('naturalHeight', 80);
});

test('an admin keeps documents and contacts on the web', async ({ roadstead, open }) => {
  const page = await open(await roadstead.admin(), '/app/more/ports/NLRTM?tab=documents');
  const file = {
    name: '港口规则.html',
    mimeType: 'text/html',
    buffer: Buffer.from('<h1>Rules</h1>'),
  };
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await chooseFiles(page, 'Upload document', file);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Download ${file.name}`).click(),
  ]);
  expect(readFileSync(await download.path())).toEqual(file.buffer);

  await tab(page, 'Contacts').click();
  await expect(shown(page, 'No contacts yet')).toBeVisible();
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Harbour master');
  await field(page, 'Phone').fill('VHF 14');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter one phone number')).toBeVisible();
  await field(page, 'Phone').fill('+31 10 555 0100');
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: 'Call +31 10 555 0100' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete Harbour master').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No contacts yet')).toBeVisible();
});
