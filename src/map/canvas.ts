import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { LatLon } from '../../domain/geo';
import type { Camera } from './camera';

export interface Hover {
  x: number;
  y: number;
  at: LatLon;
  features: Feature[];
}

/** What each platform's canvas draws. It knows nothing of ships or ports. */
export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  /** For the style's GeoJSON sources, by id. A source is fed again only when its object changes. */
  data: Partial<Record<string, FeatureCollection>>;
  /** The map starts here, and moves whenever it is given another object. */
  camera: Camera;
  /** Sent with requests whose address begins with `prefix`, and with no others. */
  authorisation: { prefix: string; header: string };
  /** The layers whose features a press or a hover reports. */
  pressableLayers: string[];
  /** Tiles that failed while this was false are asked for again. */
  reachable: boolean;
  doubleTapZoom: boolean;
  onCameraChange(camera: Camera): void;
  onPress(at: LatLon, features: Feature[]): void;
  /** Only where there is a mouse. */
  onHover?(hover: Hover | undefined): void;
  /** Everything given so far has been drawn. Each new function is called at least once. */
  onDrawn(): void;
  /** A source's tile has failed or, with no source, the style itself. */
  onFailure(sourceId?: string): void;
}

/** How far from a finger or a mouse pointer a feature may lie, in points. */
export const REACH = { finger: 16, mouse: 3 };

export const boxAround = (x: number, y: number, reach: number) =>
  [
    [x - reach, y - reach],
    [x + reach, y + reach],
  ] satisfies [[number, number], [number, number]];
