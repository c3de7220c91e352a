import { useMemo, useState } from 'react';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useCredentials } from '../../hooks/useSession';
import { isProviderSource } from '../../map/provider';
import { buildStyle, type StyleChoices } from '../../map/style';
import { useProvidedMapQuery } from '../../store/mapApi';

/** The style of the chosen base map. A provider that fails is left out until it is next asked. */
export function useMapStyle(zones: StyleChoices['zones']) {
  const { serverUrl } = useCredentials();
  const { baseMap } = useMapChoices();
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
    onFailure(sourceId?: string) {
      if (!sourceId || isProviderSource(sourceId)) setFailedAnswer(askedAt);
    },
  };
}
