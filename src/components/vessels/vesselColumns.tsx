import type { Formatter } from '../../../domain/format';
import { formatNumber } from '../../../domain/text';
import { type VesselSort, vesselSortValue } from '../../../domain/vessels/search';
import { subSegmentLabel } from '../../../domain/vessels/segments';
import { type Vessel, vesselTitle } from '../../../domain/vessels/vessel';
import { Inline, type TableColumn, Txt } from '../common';
import { StatusPill } from './StatusPill';
import { VesselDot } from './VesselRow';

type Look = Omit<TableColumn<Vessel>, 'key' | 'sortBy'>;

const nameCell = (vessel: Vessel) => (
  <Inline fill>
    <VesselDot vessel={vessel} />
    <Txt variant="label" numberOfLines={2} style={{ flex: 1 }}>
      {vesselTitle(vessel)}
    </Txt>
  </Inline>
);

function looks(format: Formatter): Record<VesselSort, Look> {
  const length = (metres: number | null) => (metres === null ? null : format.length(metres));
  const draught = ({ draftM, draftBasis }: Vessel) =>
    draftM === null || draftBasis === 'register' ? length(draftM) : `${length(draftM)} (est.)`;
  return {
    name: { title: 'Name', grow: 2, cell: nameCell },
    imo: { title: 'IMO', grow: 0.95, cell: ({ imo }) => imo },
    flag: { title: 'Flag', grow: 0.6, cell: ({ flag }) => flag },
    segment: { title: 'Segment', cell: ({ segment }) => segment },
    subSegment: { title: 'Sub-segment', grow: 1.6, cell: subSegmentLabel },
    loaM: { title: 'Length', grow: 0.8, numeric: true, cell: ({ loaM }) => length(loaM) },
    beamM: { title: 'Beam', grow: 0.7, numeric: true, cell: ({ beamM }) => length(beamM) },
    draftM: { title: 'Max draught', grow: 1.1, numeric: true, cell: draught },
    dwt: { title: 'DWT', grow: 0.9, numeric: true, cell: ({ dwt }) => dwt && formatNumber(dwt) },
    yearBuilt: { title: 'Built', grow: 0.7, numeric: true, cell: ({ yearBuilt }) => yearBuilt },
    status: {
      title: 'Status',
      grow: 1.3,
      cell: ({ position }) => <StatusPill position={position} />,
    },
  };
}

/** The named table columns, for rows that each hold a vessel. */
export function vesselColumns<Item>(
  keys: readonly VesselSort[],
  format: Formatter,
  vesselOf: (item: Item) => Vessel,
): TableColumn<Item>[] {
  const all = looks(format);
  return keys.map(key => ({
    ...all[key],
    key,
    cell: item => all[key].cell(vesselOf(item)),
    sortBy: item => vesselSortValue(vesselOf(item), key),
  }));
}
