import { distanceNm, type LatLon } from '../../../domain/geo';
import { isOutdated, type LayerKind, legendOf } from '../../../domain/layers/kinds';
import type { Constraint, ConstraintQuery, LayerStatus } from '../../../domain/layers/layer';
import { AreaIndex } from '../../core/geodata/areaIndex';
import { type AreaGeometry, boundsOf, flattenArea } from '../../core/geodata/rings';
import { createTiler, type Marker, type TileAddress } from './tiles';
import { describeWeather } from './weather/grid';
import { dayOf, type LayerData, stateOn, type Zone } from './zone';

export type AreaZone = Zone & { geometry: AreaGeometry };

const POINT_RADIUS_NM = 5;
const MAX_MARKERS_AT_A_TAP = 5;
const WIND_SHADES = ['breeze', 'strong', 'gale'];

const hasArea = (zone: Zone): zone is AreaZone => zone.geometry.type !== 'Point';

function middleOf({ geometry }: Zone): LatLon {
  const corners = geometry.type === 'Point' ? [geometry.coordinates] : flattenArea(geometry)[0][0];
  const { west, south, east, north } = boundsOf(corners);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** One edition of a layer, ready for taps, routes and tiles. */
export class Layer {
  readonly areas: AreaZone[];
  readonly index: AreaIndex<AreaZone>;
  readonly tile: (address: TileAddress, day: string) => Uint8Array;
  private readonly markers: Marker[];

  constructor(
    readonly kind: LayerKind,
    readonly data: LayerData,
    /** None for a built-in layer. */
    readonly revision?: string,
  ) {
    this.areas = data.zones.filter(hasArea);
    this.index = new AreaIndex(this.areas, zone => zone.geometry);
    // Most wind farms are too small to see or tap until the map is close in.
    this.markers = data.zones
      .filter(zone => !hasArea(zone) || kind === 'windfarm')
      .map(zone => ({ zone, ...middleOf(zone) }));
    this.tile = createTiler(data, this.markers, kind !== 'ice' && !data.grid);
  }

  status(now: number): LayerStatus {
    const { kind, data, revision } = this;
    const day = dayOf(now);
    const inUse = new Set<string>([
      ...data.zones.map(zone => stateOn(zone, day).shade),
      ...(data.grid?.wind ? WIND_SHADES : []),
    ]);
    return {
      ...this.provenance(now),
      origin: revision ? 'loaded' : 'builtIn',
      shades: Object.keys(legendOf(kind)).filter(shade => inUse.has(shade)),
      version: `${revision ?? data.updatedAt.slice(0, 10)}.${day}`,
    };
  }

  constraintsAt(query: ConstraintQuery, now: number, farInland: boolean): Constraint[] {
    const { grid } = this.data;
    const provenance = this.provenance(now);
    if (grid) {
      const constraintText = describeWeather(grid, query, now);
      const about = { id: null, title: 'Wind and waves', shade: null, approximate: false };
      return constraintText ? [{ ...provenance, ...about, constraintText }] : [];
    }

    return this.zonesAt(query, farInland).map(zone => {
      const { shade, status } = stateOn(zone, query.date ?? dayOf(now));
      return {
        ...provenance,
        id: zone.id ?? null,
        title: zone.title,
        constraintText: [status, zone.text, zone.approximate].filter(Boolean).join('\n'),
        shade,
        approximate: zone.approximate !== undefined,
      };
    });
  }

  private provenance(now: number) {
    const { kind, data } = this;
    const { source, edition, updatedAt } = data;
    return { kind, source, edition, updatedAt, outdated: isOutdated(kind, updatedAt, now) };
  }

  private zonesAt(query: ConstraintQuery, farInland: boolean): Omit<Zone, 'geometry'>[] {
    const zones = [...new Set([...this.index.at(query), ...this.markedNear(query)])];
    if (farInland && !this.revision) return zones.filter(zone => zone.holdsLand);
    return zones.length === 0 && this.data.elsewhere ? [this.data.elsewhere] : zones;
  }

  private markedNear({ radiusNm, ...point }: ConstraintQuery): Zone[] {
    const reach = radiusNm ?? POINT_RADIUS_NM;
    return this.markers
      .filter(marker => Math.abs(marker.lat - point.lat) * 60 <= reach)
      .filter(({ zone }) => radiusNm !== undefined || !hasArea(zone))
      .map(marker => ({ zone: marker.zone, nm: distanceNm(point, marker) }))
      .filter(({ nm }) => nm <= reach)
      .sort((a, b) => a.nm - b.nm)
      .slice(0, MAX_MARKERS_AT_A_TAP)
      .map(({ zone }) => zone);
  }
}
