import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLatLon } from '../../../domain/format';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useCredentials, useReachable } from '../../hooks/useSession';
import { clampZoom, type Padding, ZOOM_RANGE } from '../../map/camera';
import type { MapCanvasProps } from '../../map/canvas';
import { bundledCoastline } from '../../map/coastline';
import { INKS } from '../../map/inks';
import type { MapData, StyleChoices } from '../../map/style';
import { authHeaders } from '../../services/http';
import { usePlatform } from '../../services/platform';
import { space } from '../../styles';
import { Column } from '../common';
import { Disc, DISC_SIZE } from './Disc';
import { MapFooter } from './MapFooter';
import type { MapCamera } from './useMapCamera';
import { useMapStyle } from './useMapStyle';

const ZOOM_BOTTOM = space.lg + space.xs;
/** A shorter strip of map would clip the zoom discs. */
const MIN_HEIGHT_FOR_ZOOM = ZOOM_BOTTOM + 2 * DISC_SIZE + space.sm;

interface Props extends Pick<
  MapCanvasProps,
  'pressableLayers' | 'doubleTapZoom' | 'onPress' | 'onHover'
> {
  label: string;
  camera: MapCamera;
  data: MapData;
  /** The data for this view has yet to come. */
  loading?: boolean;
  zones?: StyleChoices['zones'];
  /** What covers the map's edges. The controls keep clear of it. */
  padding?: Padding;
  /** Floats over the map. */
  children?: ReactNode;
}

/** What every map has: the base map, zoom discs, a scale and the credits. */
export function MapView(props: Props) {
  const { label, camera, data, loading, zones, padding, children, ...handlers } = props;
  const { MapCanvas } = usePlatform();
  const credentials = useCredentials();
  const reachable = useReachable();
  const { water } = INKS[useMapChoices().baseMap];
  const { attribution, ...styling } = useMapStyle(zones);
  const coastline = useMemo(() => (reachable ? undefined : bundledCoastline()), [reachable]);
  const { position } = camera;
  const view = `centred on ${formatLatLon(position)} at zoom ${position.zoom.toFixed(2)}`;
  const [drawnView, setDrawnView] = useState<string>();
  const onDrawn = useCallback(() => setDrawnView(loading ? undefined : view), [loading, view]);
  const hasRoomForZoom = camera.size.height - (padding?.bottom ?? 0) >= MIN_HEIGHT_FOR_ZOOM;
  const zoomBy = (step: number) =>
    camera.moveTo({ ...position, zoom: clampZoom(position.zoom + step) });

  return (
    <View style={[styles.map, { backgroundColor: water }]} onLayout={camera.onLayout}>
      <View
        role="figure"
        aria-label={`${label}, ${view}`}
        aria-busy={loading || drawnView !== view}
        style={StyleSheet.absoluteFill}
      >
        <MapCanvas
          {...handlers}
          {...styling}
          data={{ ...data, coastline }}
          camera={camera.target}
          reachable={reachable}
          authorisation={{
            prefix: `${credentials.serverUrl}/`,
            header: authHeaders(credentials).Authorization,
          }}
          onCameraChange={camera.onMoved}
          onDrawn={onDrawn}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.controls, padding]}>
        <MapFooter camera={position} attribution={attribution} />
        {hasRoomForZoom && (
          <Column gap="sm" style={styles.zoom}>
            <Disc
              label="Zoom in"
              icon="plus"
              disabled={position.zoom >= ZOOM_RANGE.maxZoom}
              onPress={() => zoomBy(1)}
            />
            <Disc label="Zoom out" icon="minus" onPress={() => zoomBy(-1)} />
          </Column>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: { pointerEvents: 'box-none' },
  zoom: { position: 'absolute', right: space.md, bottom: ZOOM_BOTTOM },
});
