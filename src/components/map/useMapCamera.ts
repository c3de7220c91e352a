import { useCallback, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { snapViewport } from '../../../domain/map/viewport';
import { boundsInView, type Camera, type Size } from '../../map/camera';

/** Where a map looks, apart from what it shows. */
export function useMapCamera(startAt: (size: Size) => Camera) {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  const [target, setTarget] = useState(() => startAt(size));
  const [position, setPosition] = useState(target);

  const moveTo = useCallback((camera: Camera) => {
    setTarget(camera);
    setPosition(camera);
  }, []);

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    // A map that another screen covers measures nothing.
    if (width === 0 || height === 0) return;
    setSize(old => (old.width === width && old.height === height ? old : { width, height }));
  }, []);

  const bounds = useMemo(() => boundsInView(position, size), [position, size]);
  const viewport = snapViewport({ bbox: bounds, zoom: position.zoom });
  return { target, position, size, bounds, viewport, moveTo, onMoved: setPosition, onLayout };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
