import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LayerSpecification,
  type LngLat,
  Map as MapLibre,
  type MapRef,
  type PressEvent,
  type StyleSpecification,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import icons from '../assets/map/icons.json';
import { wrapDegrees } from '../domain/geo';
import { ZOOM_RANGE } from '../src/map/camera';
import { boxAround, type MapCanvasProps, REACH } from '../src/map/canvas';
import { NOTHING } from '../src/map/shapes';

const IMAGES = Object.fromEntries(
  Object.entries(icons.images).map(([name, uri]) => [
    name,
    { source: { uri, scale: icons.scale }, sdf: true },
  ]),
);

const latLonOf = ([lon, lat]: LngLat) => ({ lat, lon: wrapDegrees(lon) });
const viewOf = ({ lat, lon, zoom }: MapCanvasProps['camera']) => ({
  center: [lon, lat] as LngLat,
  zoom,
});

/**
 * A changed style is loaded anew, so the sources that are fed data are taken out of it and mounted
 * as components. Each of their layers names the one below it, which keeps the order.
 */
function splitStyle(style: StyleSpecification) {
  const fedIds = Object.keys(style.sources).filter(id => {
    const source = style.sources[id];
    return source.type === 'geojson' && source.data === NOTHING;
  });
  const sourceOf = (layer: LayerSpecification) => ('source' in layer ? layer.source : '');
  const layersOf = (id: string) =>
    style.layers.flatMap((layer, index) =>
      sourceOf(layer) === id
        ? [<Layer key={layer.id} {...layer} afterId={style.layers[index - 1].id} />]
        : [],
    );
  const sources = Object.entries(style.sources).filter(([id]) => !fedIds.includes(id));
  const layers = style.layers.filter(layer => !fedIds.includes(sourceOf(layer)));
  return {
    fixed: { ...style, sources: Object.fromEntries(sources), layers },
    fed: fedIds.map(id => ({ id, layers: layersOf(id) })),
  };
}

/** Without `match`, the header would go to every tile host. The same id replaces the last one. */
function authorise(prefix: string, header: string) {
  TransformRequestManager.addHeader({
    id: 'roadstead-token',
    match: `^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`,
    name: 'Authorization',
    value: header,
  });
}

export function MapCanvas(props: MapCanvasProps) {
  const { mapStyle, data, camera, pressableLayers, onPress, onCameraChange, onDrawn } = props;
  const { prefix, header } = props.authorisation;
  const map = useRef<MapRef>(null);
  const lens = useRef<CameraRef>(null);
  const [start] = useState(camera);
  const [loaded, setLoaded] = useState(false);
  const { fixed, fed } = useMemo(() => splitStyle(mapStyle), [mapStyle]);

  useLayoutEffect(() => authorise(prefix, header), [prefix, header]);
  useEffect(() => {
    if (loaded && camera !== start) lens.current?.easeTo({ ...viewOf(camera), duration: 350 });
  }, [loaded, camera, start]);

  // The library cannot be asked whether it is idle, so a loaded style counts as drawn.
  useEffect(() => {
    if (loaded) onDrawn();
  }, [loaded, onDrawn]);

  async function reportPress({ lngLat, point: [x, y] }: PressEvent) {
    const features = await map.current?.queryRenderedFeatures(boxAround(x, y, REACH.finger), {
      layers: pressableLayers,
    });
    onPress(latLonOf(lngLat), features ?? []);
  }

  return (
    <MapLibre
      ref={map}
      mapStyle={fixed}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      doubleTapZoom={props.doubleTapZoom}
      onPress={event => void reportPress(event.nativeEvent)}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraChange({ ...latLonOf(center), zoom })
      }
      onDidFailLoadingMap={() => props.onFailure()}
      onDidFinishLoadingStyle={() => setLoaded(true)}
    >
      <Camera ref={lens} initialViewState={viewOf(start)} {...ZOOM_RANGE} />
      <Images images={IMAGES} />
      {fed.map(({ id, layers }) => (
        <GeoJSONSource key={id} id={id} data={data[id] ?? NOTHING}>
          {layers}
        </GeoJSONSource>
      ))}
    </MapLibre>
  );
}
