import { useMemo } from 'react';
import { type VesselMarker, vesselMarker } from '../../../domain/map/vesselMarkers';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useCredentials } from '../../hooks/useSession';
import { portData } from '../../map/portFeatures';
import { collect, pointShape } from '../../map/shapes';
import { vesselData } from '../../map/vesselFeatures';
import { zoneLayers, zoneSources } from '../../map/zones';
import { useLayersQuery } from '../../store/layersApi';
import type { useMarkers } from './useMarkers';
import type { LoadedSubject } from './useSubject';

function markerOf({ vessel }: Pick<LoadedSubject, 'vessel'>): VesselMarker | undefined {
  if (!vessel?.position) return undefined;
  return vesselMarker({ ...vessel, stale: vessel.position.stale }, vessel.position);
}

/** What the canvas is fed. */
export function useMapData(
  { fleet, lists, ports }: ReturnType<typeof useMarkers>,
  { vessel, position }: LoadedSubject,
) {
  const markers = useMapChoices().listsOnly ? undefined : fleet?.markers;
  return {
    ...useMemo(
      () => vesselData(markers ?? [], lists, markerOf({ vessel })),
      [markers, lists, vessel],
    ),
    ...useMemo(() => portData(ports, lists), [ports, lists]),
    selection: useMemo(() => position && collect([pointShape(position)]), [position]),
  };
}

/** The information layers' part of the style. */
export function useZones() {
  const { serverUrl } = useCredentials();
  const { zones, baseMap } = useMapChoices();
  const { data: statuses } = useLayersQuery();
  return useMemo(() => {
    if (!statuses || zones.length === 0) return undefined;
    return {
      sources: zoneSources(serverUrl, statuses),
      layers: zoneLayers(zones, baseMap !== 'light'),
    };
  }, [serverUrl, statuses, zones, baseMap]);
}
