import { screen } from '@testing-library/react-native';
import { ADA, press, renderApp } from '../support/native/renderApp';

const page = (...items) => ({ items, next: null });

test('the screens under More open on a phone', async () => {
  await renderApp({
    script: {
      'GET /teams/northline/members': page({
        id: 'ben',
        name: 'Ben Member',
        email: 'ben@example.test',
        role: 'member',
      }),
      'GET /support/messages': { ...page(), deskConfigured: false },
    },
  });
  await press('More', 'tab');
  for (const [entry, content] of [
    [/Switch team/, 'Leave Northline Shipping'],
    [/Team settings/, 'Ben Member'],
    [/Support chat/, 'No support desk is set up'],
    [/units and account/, 'Nautical miles'],
  ]) {
    await press(entry);
    expect(await screen.findByText(content)).toBeOnTheScreen();
    await press('Back');
  }
});

test('a plain member is not offered Team settings, and a new team has no lists', async () => {
  await renderApp({ user: { ...ADA, teams: [{ ...ADA.teams[0], role: 'member' }] } });
  await press('More', 'tab');
  expect(await screen.findByText('Support chat')).toBeOnTheScreen();
  expect(screen.queryByText('Team settings')).toBeNull();
  await press('Lists', 'tab');
  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});
