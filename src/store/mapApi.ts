import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { BaseMap, MapProvider } from '../../domain/map/baseMaps';
import type { PortMarkers } from '../../domain/map/portMarkers';
import type { Viewport } from '../../domain/map/viewport';
import { workingProviderStyle } from '../services/mapProvider';
import { api } from './api';

interface ProvidedMap {
  style?: StyleSpecification;
  attribution: string | null;
}

const within =
  (url: string) =>
  ({ bbox, zoom }: Viewport) => ({ url, params: { bbox: bbox.join(), zoom } });

const mapApi = api.injectEndpoints({
  endpoints: build => ({
    portMarkers: build.query<PortMarkers, Viewport>({
      query: within('/map/ports'),
      providesTags: ['ports'],
    }),
    providedMap: build.query<ProvidedMap, BaseMap>({
      async queryFn(baseMap, _api, _options, ask) {
        const { data, error } = await ask('/map/provider');
        if (error) return { error };
        const provider = data as MapProvider;
        const style = await workingProviderStyle(provider, baseMap);
        return { data: { style, attribution: provider.attribution } };
      },
      providesTags: ['layers'],
    }),
  }),
});

export const { usePortMarkersQuery, useProvidedMapQuery } = mapApi;
