import { segmentColour, segmentLabel } from '../../../domain/vessels/segments';
import { loadLabel, type VesselDetail } from '../../../domain/vessels/vessel';
import { Inline, Pill } from '../../components/common';
import { StatusPill } from '../../components/vessels/StatusPill';
import { useFormat } from '../../hooks/useSession';

export function AtAGlance({ vessel }: { vessel: VesselDetail }) {
  const format = useFormat();
  const { currentPortLocode: at, predictedDestLocode: to, etaPredicted, portNames } = vessel.state;
  const load = loadLabel(vessel.state.loadCondition);
  const stale = vessel.position?.stale;
  return (
    <Inline wrap>
      <Pill dot={segmentColour(vessel.segment)} label={segmentLabel(vessel)} />
      <StatusPill position={vessel.position} />
      {!!load && !stale && <Pill label={`${load} (est.)`} />}
      {!!at && !stale && <Pill label={`At ${portNames[at]}`} />}
      {!at && !!to && !!etaPredicted && (
        <Pill label={`Due at ${portNames[to]} ${format.dateTime(etaPredicted)} (est.)`} />
      )}
    </Inline>
  );
}
