import type { MapCanvasProps } from '../src/map/canvas';

// SCAFFOLD
export function MapCanvas(_props: MapCanvasProps) {
  return null;
}
