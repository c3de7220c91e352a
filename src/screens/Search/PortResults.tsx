import type { ReactNode } from 'react';
import type { Port } from '../../../domain/ports/port';
import { EmptyState, PagedList } from '../../components/common';
import { PORT_COLUMNS, PortRow } from '../../components/ports/PortRow';
import { useScreenNavigation } from '../../hooks/useScreen';
import { usePortSearchInfiniteQuery } from '../../store/portsApi';

export function PortResults({ q, controls }: { q: string; controls: ReactNode }) {
  const { navigate } = useScreenNavigation();
  const open = ({ locode }: Port) => navigate('Port', { locode });
  return (
    <PagedList
      query={usePortSearchInfiniteQuery(q)}
      what="Search"
      keyOf={port => port.locode}
      header={controls}
      renderCard={port => <PortRow port={port} onPress={() => open(port)} />}
      table={{ columns: PORT_COLUMNS, onOpen: open }}
      empty={
        <EmptyState
          icon="magnify"
          title="No port found"
          text="Check the spelling, or try its five-letter locode, such as NLRTM."
        />
      }
    />
  );
}
