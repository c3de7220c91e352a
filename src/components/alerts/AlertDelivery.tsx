import { useLinkTo } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { type AlertEvent, eventPath } from '../../../domain/alerts/events';
import { MINUTE } from '../../../domain/time';
import { useBanner } from '../../hooks/useBanner';
import { useWorkspace } from '../../hooks/useSession';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { usePlatform } from '../../services/platform';
import { useMarkAlertsReadMutation } from '../../store/alertsApi';
import { TRIGGER_ICONS } from './triggerIcons';

/** A rule on a large list must not bury the device in notifications. The feed has them all. */
const NOTIFICATIONS_A_MINUTE = 20;

/** Shows each event as it arrives: as a banner and, if the user opted in, as a notification. */
export function AlertDelivery() {
  const { push } = usePlatform();
  const { user, team } = useWorkspace();
  const showBanner = useBanner();
  const linkTo = useLinkTo();
  const [markRead] = useMarkAlertsReadMutation();
  const notified = useRef<{ id: string; at: number }[]>([]);

  function notify(event: AlertEvent) {
    const recent = notified.current.filter(({ at }) => Date.now() - at < MINUTE);
    if (recent.length >= NOTIFICATIONS_A_MINUTE || recent.some(({ id }) => id === event.id)) return;
    notified.current = [...recent, { id: event.id, at: Date.now() }];
    // The banner and the feed have the event, whatever the system does with it.
    push?.show(event).catch(() => {});
  }

  useSocketEvent<AlertEvent>('alert:event', event => {
    const otherTeam = user.teams.find(({ id }) => id === event.teamId && id !== team.id);
    showBanner({
      icon: TRIGGER_ICONS[event.trigger],
      title: otherTeam ? `${event.vesselName} · ${otherTeam.name}` : event.vesselName,
      text: event.detail,
      path: eventPath(event),
    });
    if (user.preferences.notifications) notify(event);
  });

  useEffect(
    () =>
      push?.onMessage(message => {
        void markRead({ ids: [message.id] });
        linkTo(eventPath(message));
      }),
    [push, markRead, linkTo],
  );
  return null;
}
