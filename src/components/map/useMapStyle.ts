import { useMemo, useState } from 'react';
import type { BaseMap } from '../../../domain/map/baseMaps';
import { useCredentials } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useStore';
import { isProviderSource } from '../../map/provider';
import { buildStyle, type StyleChoices } from '../../map/style';
import { useProvidedMapQuery } from '../../store/mapApi';
import { usePalette } from '../../styles';

export function useBaseMap(): BaseMap {
  const { dark } = usePalette();
  return useAppSelector(state => state.mapView.baseMap) ?? (dark ? 'dark' : 'light');
}

/** The style of the chosen base map. A provider that fails is left out until it is next asked. */
export function useMapStyle(zones: StyleChoices['zones']) {
  const { serverUrl } = useCredentials();
  const baseMap = useBaseMap();
  const { currentData: provided, fulfilledTimeStamp: askedAt } = useProvidedMapQuery(baseMap);
  const [failedAnswer, setFailedAnswer] = useState<number>();
  const provider = failedAnswer === askedAt ? undefined : provided?.style;

  const credits = [
    provider && provided?.attribution,
    '© OpenStreetMap contributors',
    baseMap === 'satellite' && !provider && 'NASA',
  ];
  return {
    mapStyle: useMemo(
      () => buildStyle({ serverUrl, baseMap, provider, zones }),
      [serverUrl, baseMap, provider, zones],
    ),
    attribution: credits.filter(Boolean).join(' · '),
    onSourceFailure(sourceId: string) {
      if (isProviderSource(sourceId)) setFailedAnswer(askedAt);
    },
  };
}
