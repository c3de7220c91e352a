import type { ReactNode } from 'react';
import { formatLatLon } from '../../../domain/format';
import { countryName } from '../../../domain/ports/countries';
import { formatPortTime } from '../../../domain/ports/localTime';
import type { Port, Trade } from '../../../domain/ports/port';
import { Row, type TableColumn } from '../common';

const TRADE_LABELS: Record<Trade, string> = {
  container: 'Containers',
  tanker: 'Oil and chemicals',
  bulk: 'Dry bulk',
  gas: 'Gas',
  passenger: 'Passengers',
};

export const describeTrades = ({ trades }: Port): string | null =>
  trades.map(trade => TRADE_LABELS[trade]).join(', ') || null;

export const portCaption = ({ locode, country }: Port) => `${locode} · ${countryName(country)}`;

interface Props {
  port: Port;
  onPress?(): void;
  controls?: ReactNode;
}

export function PortRow({ port, ...row }: Props) {
  return <Row icon="anchor" title={port.name} caption={portCaption(port)} {...row} />;
}

const sortedText = (text: (port: Port) => string) => ({ cell: text, sortBy: text });

export const PORT_COLUMNS: TableColumn<Port>[] = [
  { key: 'name', title: 'Port', grow: 2, ...sortedText(port => port.name) },
  { key: 'locode', title: 'Locode', ...sortedText(port => port.locode) },
  { key: 'country', title: 'Country', grow: 2, ...sortedText(port => countryName(port.country)) },
  {
    key: 'trades',
    title: 'Main trades',
    grow: 3,
    cell: describeTrades,
  },
  { key: 'position', title: 'Position', grow: 2, cell: formatLatLon },
  {
    key: 'time',
    title: 'Local time',
    grow: 2,
    cell: port => formatPortTime(Date.now(), port.timeZone),
  },
];
