import type { Feature } from 'geojson';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import type { LatLon } from '../../../domain/geo';
import type { Subject } from '../../../domain/subjects';
import { ConstraintCard } from '../../components/layers/ConstraintCard';
import { DISC_SIZE } from '../../components/map/Disc';
import { MapView } from '../../components/map/MapView';
import { useAppInFront } from '../../hooks/useAppInFront';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useScreenNavigation } from '../../hooks/useScreen';
import { isWithin } from '../../map/camera';
import type { Hover } from '../../map/canvas';
import { SUBJECT_LAYERS } from '../../map/style';
import { type MapSubject, nearestSubject } from '../../map/subjects';
import { space, useWide } from '../../styles';
import { HoverCard } from './HoverCard';
import { Legend } from './Legend';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { SubjectCard } from './SubjectCard';
import { useMapData, useZones } from './useMapData';
import { useMapParams, useMapPlace } from './useMapPlace';
import { REFRESH_MS, useMarkers } from './useMarkers';
import { useSubject } from './useSubject';

interface Props {
  /** False while another screen or tab covers the map. */
  inView: boolean;
  /** The vessel or port that is open in the side panel. */
  selected?: Subject;
}

const NO_SUBJECT = { vessel: undefined, port: undefined };

function LiveMap({ inView, selected }: Props) {
  const navigation = useScreenNavigation<'Map'>();
  const params = useMapParams();
  const wide = useWide();
  const live = useAppInFront() && inView;
  const { zones, baseMap } = useMapChoices();
  const [tappedId, setTappedId] = useState<string>();
  const [tappedSpot, setTappedSpot] = useState<{ at: LatLon; zoom: number }>();
  const [hover, setHover] = useState<Hover>();

  const chosen: MapSubject = selected
    ? { [selected.subjectType]: selected.subjectId }
    : { ...params };
  const id = chosen.vessel ?? chosen.port;
  const subject = useSubject(chosen, live ? REFRESH_MS : 0);
  const camera = useMapPlace({
    id,
    position: subject.position,
    inSight: !!selected && id === tappedId,
  });
  const markers = useMarkers(camera.viewport, live);
  const data = useMapData(markers, subject);
  const inSight = [...data.vessels.features, ...data.featured.features].filter(({ geometry }) =>
    isWithin(camera.bounds, geometry.coordinates),
  );

  const isConstraintCardOpen = tappedSpot !== undefined && zones.length > 0;

  function open({ vessel, port }: MapSubject) {
    if (vessel) navigation.navigate('Vessel', { id: vessel });
    else if (port) navigation.navigate('Port', { locode: port });
  }

  function show(found: MapSubject) {
    setTappedId(undefined);
    if (wide) open(found);
    else navigation.setParams({ ...NO_SUBJECT, ...found });
  }

  function press(at: LatLon, features: Feature[]) {
    const tapped = nearestSubject(at, features);
    setTappedId(tapped?.vessel ?? tapped?.port);
    setTappedSpot(tapped || zones.length === 0 ? undefined : { at, zoom: camera.position.zoom });
    setHover(undefined);
    if (params?.vessel ?? params?.port) navigation.setParams(NO_SUBJECT);
    if (tapped) open(tapped);
  }

  return (
    <MapView
      doubleTapZoom
      label="Fleet map"
      camera={camera}
      data={data}
      loading={markers.loading}
      zones={useZones()}
      pressableLayers={SUBJECT_LAYERS}
      onPress={press}
      onHover={setHover}
    >
      {inView && baseMap === 'light' && <StatusBar barStyle="dark-content" />}
      {!isConstraintCardOpen && (
        <View style={styles.corner}>
          {!selected && (subject.vessel ?? subject.port) ? (
            <SubjectCard subject={subject} onOpen={() => open(chosen)} />
          ) : (
            <Legend fleet={markers.fleet} lists={markers.lists} shown={inSight.length} />
          )}
        </View>
      )}
      <MapControls vesselId={subject.vessel?.id} onFound={show}>
        <MapNotices {...markers} />
      </MapControls>
      {isConstraintCardOpen && (
        <View style={styles.constraints}>
          <ConstraintCard {...tappedSpot} kinds={zones} onClose={() => setTappedSpot(undefined)} />
        </View>
      )}
      <HoverCard hover={hover} room={camera.size} />
    </MapView>
  );
}

export function MapScreen(props: Props) {
  return useMapChoices().restored && <LiveMap {...props} />;
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: space.md,
    right: DISC_SIZE + 2 * space.md,
    bottom: space.lg + space.xs,
    maxWidth: 380,
    pointerEvents: 'box-none',
  },
  constraints: {
    position: 'absolute',
    top: '35%',
    left: 20,
    right: 20,
    bottom: 20,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
