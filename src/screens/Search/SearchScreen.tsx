import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { filtersIn, replaceFilters } from '../../../domain/vessels/filters';
import { Chip, Column, Inline, SearchField } from '../../components/common';
import { Screen } from '../../components/Screen';
import { FilterBar } from '../../components/vessels/FilterBar';
import { useDebounced } from '../../hooks/useDebounced';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useReachable } from '../../hooks/useSession';
import { READING_WIDTH, space, useRoomy } from '../../styles';
import { Offline } from './Offline';
import { PortResults } from './PortResults';
import { VesselResults } from './VesselResults';

/** The field's text. It reaches the address once typing pauses, and follows a link that sets it. */
function useTypedQuery(inAddress: string) {
  const navigation = useScreenNavigation<'Search'>();
  const [text, setText] = useState(inAddress);
  const settled = useDebounced(text.trim());
  const [seen, setSeen] = useState(inAddress);
  if (seen !== inAddress) {
    setSeen(inAddress);
    if (inAddress !== settled) setText(inAddress);
  }
  useEffect(() => navigation.setParams({ q: settled || undefined }), [navigation, settled]);
  return { text, setText, q: settled };
}

export function SearchScreen() {
  const params = useScreenParams<'Search'>() ?? {};
  const navigation = useScreenNavigation<'Search'>();
  const { text, setText, q } = useTypedQuery(params.q ?? '');
  const roomy = useRoomy();
  const reachable = useReachable();
  const inPorts = params.in === 'ports';
  const filters = filtersIn(params);

  const toggle = (
    <Inline role="tablist" aria-label="Search in">
      <Chip
        role="tab"
        label="Vessels"
        chosen={!inPorts}
        onPress={() => navigation.setParams({ in: undefined })}
      />
      <Chip
        role="tab"
        label="Ports"
        chosen={inPorts}
        onPress={() => navigation.setParams({ in: 'ports' })}
      />
    </Inline>
  );
  const filterBar = (
    <FilterBar
      filters={filters}
      onChange={next => navigation.setParams(replaceFilters(filters, next))}
    >
      {toggle}
    </FilterBar>
  );
  const results = inPorts ? (
    <PortResults q={q} controls={toggle} />
  ) : (
    <VesselResults q={q} filters={filters} controls={filterBar} />
  );

  return (
    <Screen fill title="Search" subtitle="Vessels and ports worldwide">
      <Column style={[styles.field, !roomy && styles.centred]}>
        <SearchField
          label={inPorts ? 'Port name or locode' : 'Name, IMO or MMSI'}
          maxLength={200}
          value={text}
          onChangeText={setText}
        />
      </Column>
      {reachable ? (
        results
      ) : (
        <Offline type={inPorts ? 'port' : 'vessel'} text={text} controls={toggle} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: READING_WIDTH, padding: space.gutter, paddingBottom: 0 },
  centred: { alignSelf: 'center' },
});
