import { useState } from 'react';
import { formatNumber } from '../../../domain/text';
import type { Vessel } from '../../../domain/vessels/vessel';
import { useDebounced } from '../../hooks/useDebounced';
import { useVesselSearchInfiniteQuery } from '../../store/vesselsApi';
import { Column, EmptyState, Loaded, SearchField, Sheet, Txt } from '../common';
import { VesselRow } from './VesselRow';

const MOST_SHOWN = 30;

interface Props {
  title: string;
  onPick(vessel: Vessel): void;
  onClose(): void;
}

function Matches({ q, onPick }: { q: string } & Pick<Props, 'onPick'>) {
  return (
    <Loaded query={useVesselSearchInfiniteQuery({ q })} what="Search">
      {({ pages: [{ items, total }] }) => (
        <Column gap="sm">
          {items.slice(0, MOST_SHOWN).map(vessel => (
            <VesselRow key={vessel.id} vessel={vessel} onPress={() => onPick(vessel)} />
          ))}
          {total === 0 && (
            <EmptyState
              icon="magnify"
              title="No vessel found"
              text="Check the spelling, or try her IMO or MMSI."
            />
          )}
          {total > MOST_SHOWN && (
            <Txt variant="small" quiet>
              The first {MOST_SHOWN} of {formatNumber(total)}. Type more to narrow them.
            </Txt>
          )}
        </Column>
      )}
    </Loaded>
  );
}

export function VesselPickerSheet({ title, onPick, onClose }: Props) {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField autoFocus label="Name, IMO or MMSI" value={text} onChangeText={setText} />
      <Matches q={q} onPick={onPick} />
    </Sheet>
  );
}
