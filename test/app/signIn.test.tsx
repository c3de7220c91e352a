import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { ADA, press, renderApp, type } from '../support/native/renderApp';

const storedSession = async () => JSON.parse(await AsyncStorage.getItem('session'));

test('a phone signs in to the server that its user names, and shows a refusal inline', async () => {
  const refusal = { status: 401, error: { code: 'wrong_code', message: 'That code is wrong' } };
  const server = await renderApp({
    user: null,
    script: {
      'GET /me': ADA,
      'POST /auth/verify': ({ body }) =>
        body.code === '123456' ? { token: 'secret', user: ADA } : refusal,
    },
  });
  await type('Server address', `${server.address}/app/map`);
  await type('E-mail', ' Ada@Example.test ');
  await press('Send me a code');
  await type('Code', '999999');
  await press('Sign in');
  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();

  await type('Code', '123 456');
  await press('Sign in');
  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(server.calls[0]).toMatchObject({ key: 'POST /auth/start', body: { email: ADA.email } });
  expect(await storedSession()).toMatchObject({ token: 'secret', serverUrl: server.address });
  await waitFor(() => expect(server.calls.at(-1).headers.authorization).toBe('Bearer secret'));
});

test('a 401 signs the user out', async () => {
  await renderApp({ script: { 'GET /me': { status: 401, error: { code: 'signed_out' } } } });
  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(await storedSession()).toMatchObject({ token: null, user: null });
});
