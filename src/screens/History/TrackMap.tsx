import { useMemo } from 'react';
import { type Moment, stretchesOf, type TimedPoint } from '../../../domain/map/replay';
import { vesselMarker } from '../../../domain/map/vesselMarkers';
import type { Vessel } from '../../../domain/vessels/vessel';
import { ABOVE_BOTTOM_CARD } from '../../components/map/BottomCard';
import { OverlayMap } from '../../components/map/OverlayMap';
import { useFormat } from '../../hooks/useSession';
import { collect, lineShape, pointShape } from '../../map/shapes';
import { vesselFeature } from '../../map/vesselFeatures';

interface Props {
  vessel: Vessel;
  track: TimedPoint[];
  moment?: Moment;
}

function shipAt(vessel: Vessel, moment: Moment) {
  const stale = moment.unheardMs !== null;
  return collect([
    vesselFeature(vesselMarker({ ...vessel, stale }, { ...moment, headingDeg: null })),
  ]);
}

export function TrackMap({ vessel, track, moment }: Props) {
  const { dateTime } = useFormat();
  const shapes = useMemo(
    () => [
      ...stretchesOf(track).map(({ gap, points }) =>
        lineShape(points, { dashed: gap, width: gap ? 2 : 3 }),
      ),
      ...track.slice(0, 1).map(start => pointShape(start, { width: 5, label: dateTime(start.at) })),
    ],
    [track, dateTime],
  );
  return (
    <OverlayMap
      label="Track map"
      features={shapes}
      fit={shapes}
      vessels={useMemo(() => moment && shipAt(vessel, moment), [vessel, moment])}
      padding={ABOVE_BOTTOM_CARD}
    />
  );
}
