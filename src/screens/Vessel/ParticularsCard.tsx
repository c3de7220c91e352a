import { countryName } from '../../../domain/ports/countries';
import { formatNumber } from '../../../domain/text';
import type { VesselDetail } from '../../../domain/vessels/vessel';
import { Card, DetailRow, Section } from '../../components/common';
import { useFormat } from '../../hooks/useSession';

const DRAUGHT_NOTES = {
  register: null,
  observed: 'Estimate: the deepest she has reported',
  typical: 'Estimate: typical for her size',
};

export function ParticularsCard({ vessel }: { vessel: VesselDetail }) {
  const format = useFormat();
  const { dwt, gt, flag, draftBasis, broadcastName, formerNames } = vessel;
  return (
    <Section title="Particulars">
      <Card>
        <DetailRow label="Segment" value={vessel.segment} />
        <DetailRow
          label="Sub-segment"
          value={vessel.subSegment}
          note={vessel.subSegmentEstimated ? 'Estimate: from her size' : null}
        />
        <DetailRow label="Length overall" value={format.length(vessel.loaM)} />
        <DetailRow label="Beam" value={format.length(vessel.beamM)} />
        <DetailRow
          label="Maximum draught"
          value={format.length(vessel.draftM)}
          note={draftBasis && DRAUGHT_NOTES[draftBasis]}
        />
        <DetailRow label="Deadweight" value={dwt === null ? null : `${formatNumber(dwt)} t`} />
        <DetailRow label="Gross tonnage" value={gt === null ? null : formatNumber(gt)} />
        <DetailRow label="Year built" value={vessel.yearBuilt?.toString()} />
        <DetailRow label="Flag" value={flag && `${countryName(flag)} (${flag})`} />
        <DetailRow label="Call sign" value={vessel.callSign} />
        {!!broadcastName && <DetailRow label="Name on AIS" value={broadcastName} />}
        {formerNames.length > 0 && (
          <DetailRow label="Former names" value={formerNames.join(', ')} />
        )}
      </Card>
    </Section>
  );
}
