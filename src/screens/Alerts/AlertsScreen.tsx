import { StyleSheet } from 'react-native';
import { Button, Inline, TabChips } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useFailureBanner } from '../../hooks/useBanner';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useUnreadAlerts } from '../../hooks/useUnreadAlerts';
import { useMarkAlertsReadMutation } from '../../store/alertsApi';
import { EventFeed } from './EventFeed';
import { RegionsButton, RuleList } from './RuleList';

export function AlertsScreen() {
  const { navigate, setParams } = useScreenNavigation<'Alerts'>();
  const tab = useScreenParams<'Alerts'>()?.tab ?? 'events';
  const unread = useUnreadAlerts();
  const [markRead] = useMarkAlertsReadMutation();
  const showFailure = useFailureBanner();
  const create = { label: 'New rule', onPress: () => navigate('RuleEditor') };

  const choices = [
    { value: 'events', label: 'Events' },
    { value: 'unread', label: 'Unread', count: unread || undefined },
    { value: 'rules', label: 'Rules' },
  ];
  const header = (hasItems: boolean) => (
    <>
      <TabChips
        label="Alerts"
        choices={choices}
        value={tab}
        onChange={to => setParams({ tab: to })}
      />
      {hasItems && (
        <Inline wrap style={styles.actions}>
          <Button icon="plus" {...create} />
          {tab === 'rules' && <RegionsButton />}
          {tab !== 'rules' && unread > 0 && (
            <Button
              kind="plain"
              icon="check-all"
              label="Mark all read"
              onPress={() => markRead({}).unwrap().catch(showFailure)}
            />
          )}
        </Inline>
      )}
    </>
  );

  return (
    <Screen fill title="Alerts" subtitle="Only you see your rules and events">
      {tab === 'rules' ? (
        <RuleList header={header} create={create} />
      ) : (
        <EventFeed header={header} create={create} unread={tab === 'unread'} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between' } });
