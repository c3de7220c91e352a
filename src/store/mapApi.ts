import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { BaseMap, MapProvider } from '../../domain/map/baseMaps';
import type { PortMarkers } from '../../domain/map/portMarkers';
import type { FleetMarkers, ListMarkers } from '../../domain/map/vesselMarkers';
import type { Viewport } from '../../domain/map/viewport';
import type { Track } from '../../domain/vessels/track';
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
    fleetMarkers: build.query<FleetMarkers, Viewport>({
      query: within('/map/vessels'),
      providesTags: ['vessels'],
      keepUnusedDataFor: 0,
    }),
    listMarkers: build.query<ListMarkers, Viewport>({
      query: within('/map/lists'),
      providesTags: ['lists'],
      keepUnusedDataFor: 0,
    }),
    track: build.query<Track, { id: string; from: string; to: string }>({
      query: ({ id, ...params }) => ({ url: `/vessels/${id}/track`, params }),
      providesTags: ['vessels'],
    }),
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

export const {
  useFleetMarkersQuery,
  useListMarkersQuery,
  useTrackQuery,
  usePortMarkersQuery,
  useProvidedMapQuery,
} = mapApi;
