import { useState } from 'react';
import { NoRegionFound, RegionRow } from '../../components/alerts/RegionRow';
import { Button, Column, Loaded, SearchField, Sheet } from '../../components/common';
import { useDebounced } from '../../hooks/useDebounced';
import { useRegionsInfiniteQuery } from '../../store/regionsApi';
import type { Named } from './draft';

interface Props {
  onPick(region: Named): void;
  onDraw(): void;
  onClose(): void;
}

export function RegionPickerSheet({ onPick, onDraw, onClose }: Props) {
  const [text, setText] = useState('');
  const search = useRegionsInfiniteQuery(useDebounced(text.trim()));
  const draw = <Button kind="secondary" icon="plus" label="Draw a region" onPress={onDraw} />;
  return (
    <Sheet tall title="Choose a region" footer={draw} onClose={onClose}>
      <SearchField label="Region name" maxLength={100} value={text} onChangeText={setText} />
      <Loaded query={search} what="Region search">
        {({ pages: [{ items }] }) => (
          <Column gap="sm">
            {items.map(region => (
              <RegionRow key={region.id} region={region} onPress={() => onPick(region)} />
            ))}
            {items.length === 0 && <NoRegionFound />}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}
