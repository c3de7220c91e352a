import type { FeatureCollection } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/land-110m.json';
import { collect, shapeOf, unwrapped } from './shapes';

/** Rough land that ships inside the app, for when no tile can be fetched. */
export function bundledCoastline(): FeatureCollection {
  const world = atlas as unknown as Topology<{ land: GeometryCollection }>;
  const { features } = feature(world, world.objects.land);
  return collect(features.map(land => shapeOf(unwrapped(land.geometry))));
}
