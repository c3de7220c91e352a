import { type LatLon, wrapDegrees } from '../../../domain/geo';
import { type Buckets, packBuckets } from './buckets';
import { FlatPolygon } from './flatPolygon';
import { type AreaGeometry, type Bounds, flattenArea } from './rings';

/** A part of a leg that lies inside an area. The leg runs from 0 to 1. */
export interface Stretch<Item> {
  item: Item;
  enters: number;
  leaves: number;
}

const NONE: readonly never[] = Object.freeze([]);
/** Crossings closer than this share of a leg are one, as at a corner or a seam. */
const SAME_CROSSING = 1e-9;

const rowOf = (lat: number) => Math.max(0, Math.min(179, Math.floor(lat + 90)));
const cellOf = (row: number, lon: number) => row * 360 + (Math.floor(lon + 720) % 360);

function eachCell({ west, south, east, north }: Bounds, visit: (cell: number) => void): void {
  const first = Math.floor(west);
  const last = Math.min(Math.floor(east), first + 359);
  for (let row = rowOf(south); row <= rowOf(north); row++) {
    for (let lon = first; lon <= last; lon++) visit(cellOf(row, lon));
  }
}

/**
 * Finds areas through a grid of whole degrees, so a point in open sea costs one array read.
 * Edges and legs are straight in latitude and longitude, and go the short way across 180°.
 */
export class AreaIndex<Item> {
  /** An item's polygons lie next to each other. */
  private readonly polygons: FlatPolygon[] = [];
  private readonly owners: Item[] = [];
  private readonly cells: Buckets;

  constructor(items: Iterable<Item>, geometryOf: (item: Item) => AreaGeometry) {
    for (const item of items) {
      for (const rings of flattenArea(geometryOf(item))) {
        this.polygons.push(new FlatPolygon(rings));
        this.owners.push(item);
      }
    }
    this.cells = packBuckets(360 * 180, this.polygons.length, (polygon, into) =>
      eachCell(this.polygons[polygon].bounds, into),
    );
  }

  /** The items whose area holds the point, in the order given. Allocates nothing for none. */
  at({ lat, lon }: LatLon): readonly Item[] {
    const { starts, items } = this.cells;
    const cell = cellOf(rowOf(lat), lon);
    let found: Item[] | undefined;
    for (let i = starts[cell]; i < starts[cell + 1]; i++) {
      if (!this.polygons[items[i]].contains(lat, lon)) continue;
      const owner = this.owners[items[i]];
      if (found?.at(-1) !== owner) (found ??= []).push(owner);
    }
    return found ?? NONE;
  }

  /** Every part of the leg that lies inside an area, also when both ends are outside it. */
  along(from: LatLon, to: LatLon): readonly Stretch<Item>[] {
    const dLat = to.lat - from.lat;
    const dLon = wrapDegrees(to.lon - from.lon);
    const nearby = this.touching({
      west: from.lon + Math.min(0, dLon),
      east: from.lon + Math.max(0, dLon),
      south: Math.min(from.lat, to.lat),
      north: Math.max(from.lat, to.lat),
    });
    if (!nearby) return NONE;

    const stretches: Stretch<Item>[] = [];
    for (const [item, polygons] of nearby) {
      const cuts = [0, 1];
      for (const polygon of polygons) polygon.addCrossings(from.lat, from.lon, dLat, dLon, cuts);
      cuts.sort((a, b) => a - b);
      let open: Stretch<Item> | undefined;
      for (let i = 1; i < cuts.length; i++) {
        if (cuts[i] - cuts[i - 1] < SAME_CROSSING) continue;
        const middle = (cuts[i - 1] + cuts[i]) / 2;
        const [lat, lon] = [from.lat + dLat * middle, from.lon + dLon * middle];
        if (!polygons.some(polygon => polygon.contains(lat, lon))) open = undefined;
        else if (open) open.leaves = cuts[i];
        else stretches.push((open = { item, enters: cuts[i - 1], leaves: cuts[i] }));
      }
    }
    return stretches;
  }

  /** The polygons, by item, whose bounds meet the box. */
  private touching(box: Bounds): Map<Item, FlatPolygon[]> | undefined {
    const { starts, items } = this.cells;
    let found: Map<Item, FlatPolygon[]> | undefined;
    eachCell(box, cell => {
      for (let i = starts[cell]; i < starts[cell + 1]; i++) {
        const polygon = this.polygons[items[i]];
        if (!boundsMeet(polygon.bounds, box)) continue;
        const owner = this.owners[items[i]];
        const known = (found ??= new Map<Item, FlatPolygon[]>()).get(owner);
        if (!known) found.set(owner, [polygon]);
        else if (!known.includes(polygon)) known.push(polygon);
      }
    });
    return found;
  }
}

function boundsMeet(a: Bounds, b: Bounds): boolean {
  if (a.south > b.north || b.south > a.north) return false;
  const apart = Math.abs(wrapDegrees((a.west + a.east - b.west - b.east) / 2));
  return apart <= (a.east - a.west + b.east - b.west) / 2 + 1e-9;
}
