import type { AlertEvent } from '../../../domain/alerts/events';
import { EventRow } from '../../components/alerts/EventRow';
import { EmptyState, PagedList, useItems } from '../../components/common';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useAlertEventsInfiniteQuery, useMarkAlertsReadMutation } from '../../store/alertsApi';
import type { AlertsTabProps } from './RuleList';

export function EventFeed({ header, create, unread }: AlertsTabProps & { unread: boolean }) {
  const { navigate } = useScreenNavigation();
  const events = useAlertEventsInfiniteQuery({ unread });
  const [markRead] = useMarkAlertsReadMutation();

  function open({ id, read, vesselId }: AlertEvent) {
    if (!read) void markRead({ ids: [id] });
    navigate('Vessel', { id: vesselId });
  }

  return (
    <PagedList
      query={events}
      what="This tab"
      keyOf={event => event.id}
      header={header(useItems(events).length > 0)}
      renderCard={event => <EventRow event={event} onPress={() => open(event)} />}
      empty={
        <EmptyState
          icon={unread ? 'bell-check-outline' : 'bell-outline'}
          title={unread ? 'Nothing unread' : 'No alerts yet'}
          text="Set a rule on a vessel or a list, and each time it fires you will see it here."
          action={create}
        />
      }
    />
  );
}
