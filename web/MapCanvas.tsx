import {
  type GeoJSONSource,
  GPUInitializationError,
  type LngLat,
  Map as MapLibre,
  type MapMouseEvent,
  setWorkerCount,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import icons from '../assets/map/icons.json';
import { wrapDegrees } from '../domain/geo';
import { EmptyState } from '../src/components/common';
import { type Camera, ZOOM_RANGE } from '../src/map/camera';
import { boxAround, type MapCanvasProps, REACH } from '../src/map/canvas';
import { NOTHING } from '../src/map/shapes';

setWorkerUrl(workerUrl);
setWorkerCount(2);

const latLonOf = ({ lat, lng }: LngLat) => ({ lat, lon: wrapDegrees(lng) });
const viewOf = ({ lat, lon, zoom }: Camera) => ({ center: { lat, lon }, zoom });

async function addIcon(map: MapLibre, name: string) {
  if (!Object.hasOwn(icons.images, name)) return;
  const image = new Image();
  image.src = icons.images[name as keyof typeof icons.images];
  await image.decode();
  if (map.getStyle() && !map.hasImage(name)) {
    map.addImage(name, image, { sdf: true, pixelRatio: icons.scale });
  }
}

function openMap(container: HTMLElement, props: () => MapCanvasProps): MapLibre {
  const map = new MapLibre({
    container,
    style: props().mapStyle,
    ...viewOf(props().camera),
    ...ZOOM_RANGE,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    fadeDuration: 0,
    transformRequest(url) {
      const { prefix, header } = props().authorisation;
      return url.startsWith(prefix) ? { url, headers: { Authorization: header } } : { url };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(name => addIcon(map, name));
  return map;
}

function reportEvents(map: MapLibre, props: () => MapCanvasProps) {
  const reach = matchMedia('(pointer: coarse)').matches ? REACH.finger : REACH.mouse;
  const featuresAt = ({ point }: MapMouseEvent) =>
    map.queryRenderedFeatures(boxAround(point.x, point.y, reach), {
      layers: props().pressableLayers,
    });

  map.on('click', event => props().onPress(latLonOf(event.lngLat), featuresAt(event)));
  map.on('mousemove', event => {
    const features = map.isMoving() ? [] : featuresAt(event);
    const hover = features[0] && { ...event.point, at: latLonOf(event.lngLat), features };
    map.getCanvas().style.cursor = hover ? 'pointer' : '';
    props().onHover?.(hover);
  });
  map.on('mouseout', () => props().onHover?.(undefined));
  map.on('movestart', () => props().onHover?.(undefined));
  map.on('moveend', () =>
    props().onCameraChange({ ...latLonOf(map.getCenter()), zoom: map.getZoom() }),
  );
  map.on('idle', () => props().onDrawn());
  map.on('error', event =>
    props().onFailure('sourceId' in event ? String(event.sourceId) : undefined),
  );
}

/** A new style names its data sources empty, and must not wipe what they have been fed. */
function keepData(old: StyleSpecification | undefined, next: StyleSpecification) {
  const fed = Object.entries(old?.sources ?? {}).filter(
    ([id, source]) => source.type === 'geojson' && id in next.sources,
  );
  return { ...next, sources: { ...next.sources, ...Object.fromEntries(fed) } };
}

/** `refreshTiles` never completes for a failed vector tile, so the tile sources are added anew. */
function reloadTileSources(map: MapLibre, style: StyleSpecification) {
  const sourceIds = Object.keys(style.sources).filter(id => style.sources[id].type !== 'geojson');
  for (const layer of style.layers) {
    if ('source' in layer && sourceIds.includes(layer.source)) map.removeLayer(layer.id);
  }
  for (const id of sourceIds) map.removeSource(id);
  map.setStyle(style, { transformStyle: keepData });
}

const NO_WEBGL = (
  <div style={{ margin: 'auto', padding: 16 }}>
    <EmptyState
      icon="map-outline"
      title="This browser cannot draw the map"
      text="Turn on WebGL or graphics acceleration in its settings. Everything else works without it."
    />
  </div>
);

export function MapCanvas(props: MapCanvasProps) {
  const { mapStyle, data, camera, reachable, doubleTapZoom, onDrawn } = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const applied = useRef({ mapStyle, camera, reachable, data: {} as typeof data });
  const [map, setMap] = useState<MapLibre>();
  const [lacksWebGl, setLacksWebGl] = useState(false);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!container.current) return;
    try {
      const opened = openMap(container.current, () => latest.current);
      opened.once('style.load', () => {
        reportEvents(opened, () => latest.current);
        setMap(opened.jumpTo(viewOf(latest.current.camera)));
      });
      return () => opened.remove();
    } catch (error) {
      if (!(error instanceof GPUInitializationError)) throw error;
      setLacksWebGl(true);
    }
  }, []);

  useEffect(() => {
    if (!map || mapStyle === applied.current.mapStyle) return;
    map.setStyle(mapStyle, { transformStyle: keepData });
    applied.current.mapStyle = mapStyle;
  }, [map, mapStyle]);

  useEffect(() => {
    if (!map) return;
    const before = applied.current.data;
    for (const id of Object.keys({ ...before, ...data })) {
      if (data[id] !== before[id]) map.getSource<GeoJSONSource>(id)?.setData(data[id] ?? NOTHING);
    }
    applied.current.data = data;
  }, [map, data]);

  useEffect(() => {
    if (map && reachable && !applied.current.reachable)
      reloadTileSources(map, applied.current.mapStyle);
    applied.current.reachable = reachable;
  }, [map, reachable]);

  useEffect(() => {
    if (camera !== applied.current.camera) map?.easeTo({ ...viewOf(camera), duration: 350 });
    applied.current.camera = camera;
  }, [map, camera]);

  useEffect(
    () => map?.doubleClickZoom[doubleTapZoom ? 'enable' : 'disable'](),
    [map, doubleTapZoom],
  );

  useEffect(() => map?.triggerRepaint(), [map, onDrawn]);

  if (lacksWebGl) return NO_WEBGL;
  return <div ref={container} style={{ width: '100%', height: '100%' }} />;
}
