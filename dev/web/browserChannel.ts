import type { PushChannel, PushMessage } from '../../src/services/pushChannel';

/** The Notification API, for as long as a tab is open. Undefined in a browser that lacks it. */
export function createBrowserChannel(): PushChannel | undefined {
  if (!('Notification' in window)) return undefined;
  let listener: ((message: PushMessage) => void) | undefined;

  return {
    register: async () => (await Notification.requestPermission()) === 'granted',
    onMessage(handler) {
      listener = handler;
      return () => (listener = undefined);
    },
    async show(event) {
      if (Notification.permission !== 'granted') return;
      // The tag makes one notification of the same event in several tabs.
      const options = { body: event.detail, tag: event.id, icon: '/app/icon.png' };
      const notification = new Notification(event.vesselName, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        listener?.(event);
      };
    },
  };
}
