import { useState } from 'react';
import type { Port } from '../../../domain/ports/port';
import { useDebounced } from '../../hooks/useDebounced';
import { usePortSearchInfiniteQuery } from '../../store/portsApi';
import { Column, EmptyState, Loaded, SearchField, Sheet } from '../common';
import { PortRow } from './PortRow';

const MOST_SHOWN = 30;

interface Props {
  title: string;
  /** The caller closes the sheet. */
  onPick(port: Port): void;
  onClose(): void;
}

export function PortPickerSheet({ title, onPick, onClose }: Props) {
  const [text, setText] = useState('');
  const search = usePortSearchInfiniteQuery(useDebounced(text.trim()));
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label="Port name or locode"
        maxLength={200}
        value={text}
        onChangeText={setText}
      />
      <Loaded query={search} what="Port search">
        {({ pages: [{ items }] }) =>
          items.length === 0 ? (
            <EmptyState
              icon="anchor"
              title="No port found"
              text="Check the spelling, or try its locode or country."
            />
          ) : (
            <Column gap="sm">
              {items.slice(0, MOST_SHOWN).map(port => (
                <PortRow key={port.locode} port={port} onPress={() => onPick(port)} />
              ))}
            </Column>
          )
        }
      </Loaded>
    </Sheet>
  );
}
