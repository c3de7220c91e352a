import type { Position } from 'geojson';
import { type Buckets, packBuckets } from './buckets';
import { crossingFraction } from './lines';
import { type Bounds, boundsOf } from './rings';

const EDGES_PER_BAND = 4;
const MAX_BANDS = 2048;

interface Bands extends Buckets {
  /** Four numbers an edge: the longitude and latitude of each end. */
  edges: Float64Array;
}

/** One polygon of `flattenArea`. On first use its edges are sorted into bands of latitude. */
export class FlatPolygon {
  readonly bounds: Bounds;
  private readonly edgeCount: number;
  private readonly bandCount: number;
  private bands: Bands | undefined;

  constructor(private readonly rings: Position[][]) {
    this.bounds = boundsOf(rings[0]);
    this.edgeCount = rings.reduce((sum, ring) => sum + ring.length - 1, 0);
    this.bandCount = Math.min(MAX_BANDS, Math.ceil(this.edgeCount / EDGES_PER_BAND));
  }

  contains(lat: number, lon: number): boolean {
    const { west, south, east, north } = this.bounds;
    if (lat < south || lat > north) return false;
    let inside = false;
    for (let x = lon - 360 * Math.floor((lon - west) / 360); x <= east; x += 360) {
      if (this.rayCrossesOddly(x, lat === 90 ? 90 - 1e-9 : lat)) inside = !inside;
    }
    return inside;
  }

  /** Adds the fractions of a step, given in degrees, at which it meets an edge. */
  addCrossings(lat: number, lon: number, dLat: number, dLon: number, fractions: number[]): void {
    const { west, south, east, north } = this.bounds;
    const low = Math.min(lat, lat + dLat);
    const high = Math.max(lat, lat + dLat);
    if (high < south || low > north) return;
    const first = lon - 360 * Math.floor((lon + Math.max(0, dLon) - west) / 360);
    for (let x = first; x + Math.min(0, dLon) <= east; x += 360) {
      const { starts, items, edges } = (this.bands ??= this.sortEdges());
      const end = starts[this.bandOf(high) + 1];
      for (let i = starts[this.bandOf(low)]; i < end; i++) {
        const at = items[i] * 4;
        const ax = edges[at] - x;
        const bx = edges[at + 2] - x;
        const met = crossingFraction(dLon, dLat, ax, edges[at + 1] - lat, bx, edges[at + 3] - lat);
        if (met >= 0) fractions.push(met);
      }
    }
  }

  private rayCrossesOddly(x: number, y: number): boolean {
    const { starts, items, edges } = (this.bands ??= this.sortEdges());
    const band = this.bandOf(y);
    let odd = false;
    for (let i = starts[band]; i < starts[band + 1]; i++) {
      const at = items[i] * 4;
      const ay = edges[at + 1];
      const by = edges[at + 3];
      if (ay > y === by > y) continue;
      if (x < edges[at] + ((y - ay) / (by - ay)) * (edges[at + 2] - edges[at])) odd = !odd;
    }
    return odd;
  }

  private bandOf(lat: number): number {
    const { south, north } = this.bounds;
    const band = Math.floor(((lat - south) / (north - south || 1)) * this.bandCount);
    return Math.max(0, Math.min(this.bandCount - 1, band));
  }

  private sortEdges(): Bands {
    const edges = new Float64Array(this.edgeCount * 4);
    let at = 0;
    for (const ring of this.rings) {
      for (let i = 1; i < ring.length; i++) {
        edges[at++] = ring[i - 1][0];
        edges[at++] = ring[i - 1][1];
        edges[at++] = ring[i][0];
        edges[at++] = ring[i][1];
      }
    }
    const buckets = packBuckets(this.bandCount, this.edgeCount, (edge, into) => {
      const from = this.bandOf(edges[edge * 4 + 1]);
      const to = this.bandOf(edges[edge * 4 + 3]);
      for (let band = Math.min(from, to); band <= Math.max(from, to); band++) into(band);
    });
    return { ...buckets, edges };
  }
}
