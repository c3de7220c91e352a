import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../../App';
import { DEFAULT_PREFERENCES } from '../../../domain/accounts';
import '../../../src/navigation/TeamSpace';
import { clearCache } from '../../../src/services/offlineCache';
import { startStandIn } from '../standInServer';
import { fakeDevice } from './fakeDevice';

configure({ asyncUtilTimeout: 20_000 });

export const ADA = {
  id: 'ada',
  email: 'ada@example.test',
  displayName: 'Ada Admin',
  hasPassword: false,
  preferences: DEFAULT_PREFERENCES,
  teamIds: ['northline'],
  teams: [{ id: 'northline', name: 'Northline Shipping', role: 'admin' }],
  pushTokens: [],
};

// Each keeps its props, so a test can read what is drawn and call its handlers.
const fakeView = testID => props => <View testID={testID} {...props} />;

let standIn;
// The store keeps unused answers for a minute, on timers that would outlive the test.
const timers = [];
const { setTimeout: realSetTimeout } = globalThis;
globalThis.setTimeout = (...args) => timers[timers.push(realSetTimeout(...args)) - 1];

/** Renders the whole phone app against the scripted stand-in. With `user: null`, signed out. */
export async function renderApp({ script = {}, platform = {}, user = ADA } = {}) {
  standIn = await startStandIn({ 'GET /me': user, ...script });
  if (user) {
    const session = { serverUrl: standIn.address, token: 'token', teamId: user.teamIds[0], user };
    await AsyncStorage.setItem('session', JSON.stringify(session));
  }
  const fakes = {
    MapCanvas: fakeView('map'),
    DateInput: fakeView('date'),
    Slider: fakeView('slider'),
  };
  render(<App platform={{ kind: 'phone', ...fakes, ...fakeDevice(), ...platform }} />);
  // Answers arrive over a real network, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return standIn;
}

// Each query and its event share one tick, because an event on an unmounted element is dropped.
export const press = (name, role = 'button') =>
  waitFor(() => void fireEvent.press(screen.getByRole(role, { name })));
export const type = (label, text) =>
  waitFor(() => void fireEvent.changeText(screen.getByLabelText(label), text));

/** Matches any request to `key`, because concurrent requests can arrive in either order. */
export const waitForQuery = (key, expectedQuery) =>
  waitFor(() => {
    const queries = standIn.calls.filter(call => call.key === key).map(call => call.query);
    expect(queries).toContainEqual(expect.objectContaining(expectedQuery));
  });

afterEach(async () => {
  cleanup();
  await standIn?.close();
  standIn = undefined;
  timers.splice(0).forEach(clearTimeout);
  await Promise.all([AsyncStorage.clear(), clearCache()]);
});
