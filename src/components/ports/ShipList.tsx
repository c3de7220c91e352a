import type { ReactElement, ReactNode } from 'react';
import { SHIP_SORTS } from '../../../domain/ports/traffic';
import type { Vessel } from '../../../domain/vessels/vessel';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { PagedList, type PagedQuery, type TableColumn } from '../common';
import { vesselColumns } from '../vessels/vesselColumns';
import { VesselRow } from '../vessels/VesselRow';

interface Props<Item> {
  query: PagedQuery<Item>;
  what: string;
  /** The table's columns after the ship's own. */
  columns: TableColumn<Item>[];
  /** What a card adds to the ship's name. */
  card(item: Item): { detail?: ReactNode; note: string };
  header: ReactNode;
  empty: ReactElement;
}

/** Ships that have to do with a port, as cards or as a table that the server sorts. */
export function ShipList<Item extends { vessel: Vessel; arrivedAt?: string }>({
  columns,
  card,
  ...list
}: Props<Item>) {
  const navigation = useScreenNavigation();
  const { serverSorting } = useAddressSorting();
  const shipColumns = vesselColumns<Item>(SHIP_SORTS, useFormat(), item => item.vessel);
  const onOpen = ({ vessel }: Item) => navigation.push('Vessel', { id: vessel.id });
  return (
    <PagedList
      {...list}
      keyOf={item => `${item.vessel.id} ${item.arrivedAt}`}
      renderCard={item => (
        <VesselRow vessel={item.vessel} onPress={() => onOpen(item)} {...card(item)} />
      )}
      table={{ columns: [...shipColumns, ...columns], onOpen, serverSorting }}
    />
  );
}
