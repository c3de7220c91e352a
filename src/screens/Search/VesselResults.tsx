import { type ReactNode, useMemo } from 'react';
import { countOf } from '../../../domain/text';
import type { FilterParams } from '../../../domain/vessels/filters';
import { isValidImo, parseIdentifier } from '../../../domain/vessels/identifiers';
import {
  describeHidden,
  VESSEL_SORTS,
  type VesselResults as Results,
} from '../../../domain/vessels/search';
import type { Vessel } from '../../../domain/vessels/vessel';
import { Column, EmptyState, Inline, Notice, PagedList, Txt } from '../../components/common';
import { ExportButton } from '../../components/vessels/ExportButton';
import { vesselColumns } from '../../components/vessels/vesselColumns';
import { VesselRow } from '../../components/vessels/VesselRow';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { useVesselSearchInfiniteQuery } from '../../store/vesselsApi';

interface Props {
  q: string;
  filters: FilterParams;
  controls: ReactNode;
}

function adviceFor(q: string, filters: FilterParams): string {
  const identifier = parseIdentifier(q);
  if (identifier?.kind === 'imo' && !isValidImo(identifier.number)) {
    return 'That is not a valid IMO number. Check its digits.';
  }
  if (Object.keys(filters).length > 0) return 'Widen or remove a filter.';
  if (identifier) return 'No ship with that number has been heard yet. Try her name.';
  return q
    ? 'Check the spelling, or try her IMO or MMSI.'
    : 'Ships appear here as soon as the AIS feed hears them.';
}

function Summary({ results, search }: { results: Results; search: FilterParams }) {
  const hidden = describeHidden(results.hidden);
  if (results.total === 0) return <Notice icon="eye-off-outline" text={hidden} />;
  return (
    <Inline>
      <Column fill gap="none" role="status">
        <Txt variant="label">{countOf(results.total, 'vessel')}</Txt>
        {!!hidden && (
          <Txt variant="small" quiet>
            {hidden}
          </Txt>
        )}
      </Column>
      <ExportButton kind="plain" path="/vessels/search/export.csv" name="Vessels" params={search} />
    </Inline>
  );
}

export function VesselResults({ q, filters, controls }: Props) {
  const { navigate } = useScreenNavigation();
  const format = useFormat();
  const { serverSorting, sortParams } = useAddressSorting();
  const search = { q, ...filters, ...sortParams };
  const query = useVesselSearchInfiniteQuery(search);
  const results = query.currentData?.pages[0];
  const columns = useMemo(
    () => vesselColumns(VESSEL_SORTS, format, (vessel: Vessel) => vessel),
    [format],
  );
  const open = ({ id }: Vessel) => navigate('Vessel', { id });

  const header = (
    <>
      {controls}
      {results && <Summary results={results} search={search} />}
    </>
  );

  return (
    <PagedList
      query={query}
      what="Search"
      keyOf={vessel => vessel.id}
      header={header}
      renderCard={vessel => <VesselRow vessel={vessel} onPress={() => open(vessel)} />}
      table={{ columns, onOpen: open, serverSorting }}
      empty={<EmptyState icon="magnify" title="No vessel found" text={adviceFor(q, filters)} />}
    />
  );
}
