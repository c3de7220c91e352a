import type { ReactNode } from 'react';
import { RuleCard } from '../../components/alerts/RuleCard';
import { Button, EmptyState, PagedList, useItems } from '../../components/common';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useRulesInfiniteQuery } from '../../store/alertsApi';

export interface AlertsTabProps {
  header(hasItems: boolean): ReactNode;
  create: { label: string; onPress(): void };
}

export function RegionsButton() {
  const { navigate } = useScreenNavigation();
  return (
    <Button
      kind="plain"
      icon="vector-polygon"
      label="Regions"
      onPress={() => navigate('Regions')}
    />
  );
}

export function RuleList({ header, create }: AlertsTabProps) {
  const { navigate } = useScreenNavigation();
  const rules = useRulesInfiniteQuery();
  return (
    <PagedList
      query={rules}
      what="This tab"
      keyOf={rule => rule.id}
      header={header(useItems(rules).length > 0)}
      renderCard={rule => (
        <RuleCard rule={rule} onEdit={() => navigate('RuleEditor', { ruleId: rule.id })} />
      )}
      empty={
        <EmptyState
          icon="bell-plus-outline"
          title="No rules yet"
          text="Be told when a vessel arrives, leaves, sets a destination, crosses a line or runs late."
          action={create}
        >
          <RegionsButton />
        </EmptyState>
      }
    />
  );
}
