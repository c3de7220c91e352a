import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PortDetail } from '../../../domain/ports/port';
import type { TrafficView } from '../../../domain/ports/traffic';
import { SECOND } from '../../../domain/time';
import { Chip, EmptyState, Inline, Notice, Txt } from '../../components/common';
import { ShipList } from '../../components/ports/ShipList';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useRefreshEvery } from '../../hooks/useScreen';
import { useTrafficInfiniteQuery } from '../../store/portsApi';
import { ParentNotice } from './ParentNotice';
import { getCardContent, TRAFFIC_VIEW_CONFIGS } from './trafficViews';

export function TrafficTab({ port, view }: { port: PortDetail; view: TrafficView }) {
  const [craft, setCraft] = useState(false);
  const [stale, setStale] = useState(false);
  const { sortParams } = useAddressSorting();
  const query = useTrafficInfiniteQuery(
    { locode: port.locode, view, serviceCraft: String(craft), stale: String(stale), ...sortParams },
    useRefreshEvery(15 * SECOND),
  );
  const { total = 0, serviceCraftCount = 0, staleCount = 0 } = query.data?.pages[0] ?? {};
  const config = TRAFFIC_VIEW_CONFIGS[view];

  const filters = [
    {
      label: 'Service craft',
      count: serviceCraftCount,
      chosen: craft,
      onPress: () => setCraft(!craft),
    },
    { label: 'Position stale', count: staleCount, chosen: stale, onPress: () => setStale(!stale) },
  ].filter(filter => filter.chosen || filter.count > 0);
  const hasSummary = total > 0 || filters.length > 0;

  const header = (port.parent || hasSummary) && (
    <>
      <ParentNotice port={port} text="Only the ships at this terminal are listed." />
      {hasSummary && (
        <Inline wrap style={styles.summary}>
          <Txt role="status" variant="label" quiet>
            {config.formatCount(total)}
          </Txt>
          <Inline wrap>
            {filters.map(filter => (
              <Chip key={filter.label} {...filter} />
            ))}
          </Inline>
        </Inline>
      )}
      {stale && (
        <Notice
          tone="warning"
          text="These ships have not been heard for 48 hours, and may have left."
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="ferry"
      title={config.emptyTitle}
      text="This list follows AIS by itself. Expected shows the ships that are on their way."
    />
  );
  return (
    <ShipList
      what="Port traffic"
      columns={config.columns}
      card={getCardContent}
      {...{ query, header, empty }}
    />
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
