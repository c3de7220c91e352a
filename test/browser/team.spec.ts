import { button, expect, expectAccessible, field, shown, tab, test } from '../support/browser';

const row = (page, name) => page.getByRole('button', { name });

test('an admin invites, promotes and removes a colleague, whose app follows at once', async ({
  roadstead,
  open,
}) => {
  const admin = await open(await roadstead.admin(), '/app/more/team');
  await field(admin, 'E-mail').fill('kim@example.test');
  await button(admin, 'Send invite').click();
  await expect(shown(admin, 'Open until')).toBeVisible();
  await expectAccessible(admin);

  const kim = await open(await roadstead.person('Kim'), '/app/more');
  await button(kim, 'Accept invite').click();
  await expect(row(kim, 'Team feed')).toBeVisible();
  await expect(row(kim, 'Team settings')).toBeHidden();
  await expectAccessible(kim);

  await row(admin, /^Kim/).click();
  await admin.getByRole('dialog').getByRole('radio', { name: 'Admin' }).click();
  await expect(row(kim, 'Team settings')).toBeVisible();
  await row(admin, 'Remove from team').click();
  await button(admin, 'Remove').click();
  await expect(shown(kim, 'Join or create a team')).toBeVisible();
});

test('support chat is live, and settings are kept on the account', async ({ roadstead, open }) => {
  const ada = await roadstead.admin();
  const page = await open(ada, '/app/more/support');
  await field(page, 'Message').fill('<b>Where is my ship?</b>');
  await button(page, 'Send').click();
  await expect(shown(page, /^You · /)).toBeVisible();
  const [{ externalThreadId }] = (await roadstead.operator.get('/operator/support/threads')).items;
  await roadstead.operator.post(`/operator/support/threads/${externalThreadId}/messages`, {
    text: 'Off Dover',
  });
  await expect(shown(page, 'Off Dover')).toBeVisible();
  await expect(shown(page, '<b>Where is my ship?</b>')).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'More').click();
  await row(page, /^Settings/).click();
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await expect(page.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
  await expectAccessible(page);
  await row(page, /^Password/).click();
  await field(page, 'New password').fill('a long password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Change or reset it')).toBeVisible();
  expect(await ada.get('/me')).toMatchObject({
    hasPassword: true,
    preferences: { distanceUnit: 'km' },
  });

  await row(page, /^About/).click();
  await expect(shown(page, 'Natural Earth')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(async () => (await ada.attempt('GET', '/me')).status).toBe(401);
});

test('with the server down, a reload opens the app with what it had, and catches up later', async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  await ada.post('/lists', { name: 'Before', type: 'port', colour: '#112233' });
  const page = await open(ada, '/app/lists', { serviceWorkers: 'allow' });
  await expect(shown(page, 'Before')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
    .toBe(true);

  await roadstead.stop();
  await page.reload();
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(shown(page, 'Before')).toBeVisible();

  await roadstead.restart();
  await ada.post('/lists', { name: 'After', type: 'port', colour: '#112233' });
  await expect(shown(page, 'After')).toBeVisible();
  await expect(shown(page, 'No connection')).toBeHidden();
});
