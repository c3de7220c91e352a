import { useState } from 'react';
import { NoRegionFound, RegionRow } from '../../components/alerts/RegionRow';
import { Button, Inline, PagedList, SearchField } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useDebounced } from '../../hooks/useDebounced';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useRegionsInfiniteQuery } from '../../store/regionsApi';

export function RegionsScreen() {
  const { navigate } = useScreenNavigation();
  const [text, setText] = useState('');
  const regions = useRegionsInfiniteQuery(useDebounced(text.trim()));

  return (
    <Screen fill title="Regions" subtitle="Areas that alert rules can watch">
      <PagedList
        query={regions}
        what="This list"
        keyOf={region => region.id}
        header={
          <>
            <SearchField label="Region name" maxLength={100} value={text} onChangeText={setText} />
            <Inline>
              <Button icon="plus" label="Draw a region" onPress={() => navigate('RegionEditor')} />
            </Inline>
          </>
        }
        renderCard={region => (
          <RegionRow region={region} onPress={() => navigate('RegionEditor', { id: region.id })} />
        )}
        empty={<NoRegionFound />}
      />
    </Screen>
  );
}
