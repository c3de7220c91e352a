import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { createNotifeeChannel } from '../../dev/phone/notifeeChannel';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

test('permission is given, provisionally given or denied', async () => {
  const { AUTHORIZED, PROVISIONAL, DENIED } = AuthorizationStatus;
  for (const authorizationStatus of [AUTHORIZED, PROVISIONAL, DENIED]) {
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });
    expect(await createNotifeeChannel().register()).toBe(authorizationStatus !== DENIED);
  }
});

test('a notification is valid, and a press before the app listens is handed over once', async () => {
  const channel = createNotifeeChannel();
  await channel.show({ id: 'e1', vesselId: 'v1', vesselName: 'ALPHA', detail: 'Left Santos' });
  const notification = validateNotification(notifee.displayNotification.mock.lastCall[0]);
  expect(notification).toMatchObject({ id: 'e1', title: 'ALPHA', body: 'Left Santos' });

  const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
  await inBackground({ type: EventType.PRESS, detail: { notification } });
  const opened = jest.fn();
  channel.onMessage(opened)();
  channel.onMessage(opened);
  await inBackground({ type: EventType.DISMISSED, detail: { notification } });
  expect(opened.mock.calls).toEqual([[{ id: 'e1', vesselId: 'v1' }]]);
});
