import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { LatLon } from '../../../domain/geo';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { cameraFromText, cameraToText, isWithin, worldCamera } from '../../map/camera';

type Place = LatLon & { sogKn?: number | null };

/** A ship on passage is shown with her surroundings; a port, or a ship at rest, from close by. */
const zoomFor = ({ sogKn }: Place) => ((sogKn ?? 0) > 5 ? 6 : 9);

/** The Map's address. The map beside another tab's side panel has none of its own. */
export function useMapParams() {
  const params = useScreenParams<'Map'>();
  return useRoute().name === 'Map' ? (params ?? {}) : undefined;
}

interface Focus {
  id?: string;
  position?: Place;
  /** It was picked on the map, so the view stays as it is. */
  inSight: boolean;
}

/** The camera. It goes to each newly chosen subject, and is kept in the address and on the device. */
export function useMapPlace({ id, position, inSight }: Focus) {
  const navigation = useScreenNavigation<'Map'>();
  const params = useMapParams();
  const { camera: remembered, choose } = useMapChoices();
  const [hasAddress, asked] = [params !== undefined, params?.at];
  const camera = useMapCamera(size => cameraFromText(asked) ?? remembered ?? worldCamera(size));
  const { moveTo, position: current } = camera;

  const written = useRef(cameraToText(current));
  useEffect(() => {
    if (!hasAddress || cameraToText(current) === written.current) return;
    written.current = cameraToText(current);
    navigation.setParams({ at: written.current });
    choose({ camera: current });
  }, [hasAddress, current, navigation, choose]);

  // An address that names both a subject and a view opens on that view.
  const visited = useRef(asked && (params?.vessel ?? params?.port));
  useEffect(() => {
    const wanted = cameraFromText(asked);
    if (!wanted) visited.current = undefined;
    else if (cameraToText(wanted) !== written.current) moveTo(wanted);
  }, [asked, moveTo]);

  useEffect(() => {
    if (id === visited.current || (id && !position)) return;
    visited.current = id;
    if (!position || inSight) return;
    moveTo({
      lat: position.lat,
      lon: position.lon,
      zoom: Math.max(current.zoom, zoomFor(position)),
    });
  });

  // The side panel narrows the map, which can hide the marker that was just tapped.
  const width = useRef(camera.size.width);
  useEffect(() => {
    if (width.current === camera.size.width || (id && !position)) return;
    width.current = camera.size.width;
    if (position && inSight && !isWithin(camera.bounds, [position.lon, position.lat])) {
      moveTo({ ...current, lon: position.lon });
    }
  });

  return camera;
}
