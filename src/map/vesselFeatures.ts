import { type ListLayer, MARKER_SHAPES, type VesselMarker } from '../../domain/map/vesselMarkers';
import { SEGMENT_LEGEND, STALE_COLOUR } from '../../domain/vessels/segments';
import { collect, pointFeature } from './shapes';

/** MapLibre GL fails above 32,768 icons in a tile, and a tile repeats those near its edges. */
const MAX_FEATURED_ICONS = 15_000;

/** A stale ship is grey even on a list, whose colour then outlines her. */
export function vesselFeature(marker: VesselMarker, listColour?: string) {
  const [vessel, lon, lat, shape, rotation, entry, name] = marker;
  const own = SEGMENT_LEGEND[entry].colour;
  const stale = own === STALE_COLOUR;
  return pointFeature(
    { lat, lon },
    {
      vessel,
      shape: MARKER_SHAPES[shape],
      rotation,
      colour: stale ? own : (listColour ?? own),
      ...(stale && listColour && { edge: listColour }),
      ...(name && { name }),
    },
  );
}

/** Each ship once: a listed or selected one stands out, in the colour of her first list. */
export function vesselData(fleet: VesselMarker[], lists: ListLayer[], selected?: VesselMarker) {
  const featured = new Map<string, ReturnType<typeof vesselFeature>>();
  if (selected) featured.set(selected[0], vesselFeature(selected));
  for (const { colour, vessels } of [...lists].reverse()) {
    for (const marker of vessels) {
      const newest = marker[0] === selected?.[0] ? selected : marker;
      featured.set(marker[0], vesselFeature(newest, colour));
    }
  }
  // The server puts the most telling ships first, and the map draws the last on top.
  const others = fleet.filter(([id]) => !featured.has(id)).map(marker => vesselFeature(marker));
  const named = [...featured.values(), ...others].filter(({ properties }) => properties.name);
  const featuredFeatures = [...featured.values()].map((feature, index) =>
    index < MAX_FEATURED_ICONS
      ? feature
      : { ...feature, properties: { ...feature.properties, isCircle: true } },
  );
  return {
    vessels: collect(others.reverse()),
    featured: collect(featuredFeatures),
    vesselNames: collect(named),
  };
}
