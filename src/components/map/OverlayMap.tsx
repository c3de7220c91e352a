import type { FeatureCollection } from 'geojson';
import { type ReactNode, useEffect, useMemo } from 'react';
import type { LatLon } from '../../../domain/geo';
import { cameraShowing, type Padding, type Size, worldCamera } from '../../map/camera';
import { portData } from '../../map/portFeatures';
import { boundsOf, collect, type Shape, unwrapped } from '../../map/shapes';
import { SHAPE_LAYERS } from '../../map/style';
import { usePortMarkersQuery } from '../../store/mapApi';
import { MapView } from './MapView';
import { useMapCamera } from './useMapCamera';

/** Added to the fit's own margin, so that no fitted point lies under the zoom buttons. */
const ZOOM_CONTROL_CLEARANCE = 36;

interface Props {
  label: string;
  features: readonly Shape[];
  /** Ship markers, over the shapes. */
  vessels?: FeatureCollection;
  /** The camera shows these, and moves again whenever their bounds change. */
  fit?: readonly Shape[];
  /** What covers the map's edges. */
  padding?: Padding;
  onPress?(at: LatLon, shapeId?: string): void;
  children?: ReactNode;
}

function shapeData(features: readonly Shape[]) {
  const shapes = features.map(shape => ({ ...shape, geometry: unwrapped(shape.geometry) }));
  return {
    overlay: collect(shapes),
    overlayNames: collect(shapes.filter(shape => shape.properties.label)),
  };
}

/** A map of routes, tracks or areas. It fills its parent. */
export function OverlayMap({ features, vessels, fit, onPress, ...view }: Props) {
  const bounds = useMemo(() => fit && boundsOf(fit), [fit]);
  const fitPadding = {
    ...view.padding,
    right: (view.padding?.right ?? 0) + ZOOM_CONTROL_CLEARANCE,
  };
  const fitCamera = (size: Size) => bounds && cameraShowing(bounds, size, fitPadding);
  const camera = useMapCamera(size => fitCamera(size) ?? worldCamera(size));
  const { moveTo } = camera;
  const { lat, lon, zoom } = fitCamera(camera.size) ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined && zoom !== undefined) moveTo({ lat, lon, zoom });
  }, [lat, lon, zoom, moveTo]);

  const { data: portMarkers } = usePortMarkersQuery(camera.viewport);
  const ports = useMemo(() => portData(portMarkers), [portMarkers]);
  const shapes = useMemo(() => shapeData(features), [features]);

  return (
    <MapView
      {...view}
      camera={camera}
      data={{ ...ports, ...shapes, featured: vessels, selection: vessels }}
      pressableLayers={SHAPE_LAYERS}
      doubleTapZoom={!onPress}
      onPress={(at, pressed) =>
        onPress?.(at, pressed.find(shape => shape.properties?.id)?.properties?.id)
      }
    />
  );
}
