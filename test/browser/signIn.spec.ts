import { button, expect, expectAccessible, field, shown, tab, test } from '../support/browser';

test('a new user signs in by code, names themselves, creates a team and reaches the link they opened', async ({
  roadstead,
  open,
}) => {
  const page = await open(null, '/app/lists');
  await field(page, 'E-mail').fill('not an address');
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'Enter a valid e-mail address')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'E-mail').fill('Kim@example.test');
  await page.keyboard.press('Enter');
  await field(page, 'Code').fill('0000000');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await field(page, 'Code').fill(roadstead.mail.lastCode('kim@example.test'));
  await button(page, 'Sign in').click();

  await field(page, 'Your name').fill('Kim Larsen');
  await button(page, 'Continue').click();
  await field(page, 'Team name').fill('Larsen Agency');
  await expectAccessible(page);
  await button(page, 'Create team').click();
  await expect(tab(page, 'Lists')).toHaveAttribute('aria-selected', 'true');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Lists', exact: true })).toBeVisible();
  await tab(page, 'More').click();
  await expect(page).toHaveURL('/app/more');
  await page.goBack();
  await expect(page).toHaveURL('/app/lists');
});

test('a member of two teams signs in by password and picks one', async ({ roadstead, open }) => {
  const ada = await roadstead.admin();
  await ada.post('/teams', { name: 'Second Desk' });
  await ada.put('/me/password', { password: 'a long password' });
  const page = await open(null, '/app/more/teams');
  await field(page, 'E-mail').fill(ada.user.email);
  await button(page, 'Use a password').click();
  await field(page, 'Password').fill('a long password');
  await button(page, 'Sign in').click();
  await page.getByRole('button', { name: 'Second Desk' }).click();
  await expect(page.getByRole('button', { name: /^Second Desk.*Open/ })).toBeVisible();

  await ada.post('/auth/sign-out', { everywhere: true });
  await expect(button(page, 'Send me a code')).toBeVisible();
});
