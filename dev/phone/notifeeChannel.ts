import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushChannel, PushMessage } from '../../src/services/pushChannel';

const CHANNEL = { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH };

/** Android reads a notification's text as HTML. */
const plain = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

/** Local notifications, for as long as the app is running and has its socket. */
export function createNotifeeChannel(): PushChannel {
  let listener: ((message: PushMessage) => void) | undefined;
  /** A press that started the app, before anything listens. */
  let waiting: PushMessage | undefined;

  async function onEvent({ type, detail: { notification } }: Event) {
    if (type !== EventType.PRESS || !notification?.id) return;
    const message = { id: notification.id, vesselId: String(notification.data?.vesselId) };
    if (listener) listener(message);
    else waiting = message;
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    onMessage(handler) {
      listener = handler;
      if (waiting) handler(waiting);
      waiting = undefined;
      return () => (listener = undefined);
    },
    async show({ id, vesselId, vesselName, detail }) {
      await notifee.displayNotification({
        id,
        title: plain(vesselName),
        body: plain(detail),
        data: { vesselId },
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
