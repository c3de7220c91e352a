import Flatbush from 'flatbush';
import { distanceNm, type LatLon } from '../../../domain/geo';
import { groupBy } from '../../../domain/groupBy';
import type { CallArea } from '../../../domain/ports/calls';
import { trafficLocode } from '../../../domain/ports/port';
import { type Area, boxOfArea, covers } from './area';
import { Harbour } from './harbour';
import type { Box } from './outline';
import type { Shore } from './shore';

/** A ship that gives no status is at a berth when this near the shore. */
const ALONGSIDE_NM = 0.3;
/** "Moored" is believed this far out, which covers long jetties and new land. */
const MOORED_NM = 2;
const SOURCE_ORDER = { imported: 0, learned: 1, approximate: 2 };
const KIND_ORDER = { berth: 0, anchorage: 1, mixed: 2 };

export interface Place {
  locode: string;
  terminal: string | null;
  area: CallArea;
  /** An imported outline says what kind of place this is, and where it ends. */
  outlined: boolean;
}

const centreOf = (area: Area): LatLon => (area.source === 'approximate' ? area : area.port);

/** Every port's areas. */
export class PortWaters {
  private readonly index: Flatbush;
  private readonly harbours = new Map<string, Harbour>();

  constructor(
    private readonly areas: Area[],
    private readonly shore: Shore,
  ) {
    this.index = new Flatbush(areas.length);
    for (const area of areas) this.index.add(...boxOfArea(area));
    this.index.finish();
    for (const [locode, own] of groupBy(areas, area => trafficLocode(area.port))) {
      const { port } = own.find(area => area.port.locode === locode) ?? own[0];
      this.harbours.set(locode, new Harbour(port, own));
    }
  }

  harbour(locode: string): Harbour | undefined {
    return this.harbours.get(locode);
  }

  /** The ports that have an area in a box. */
  portsWithin(box: Box): Set<string> {
    return new Set(this.index.search(...box).map(id => trafficLocode(this.areas[id].port)));
  }

  /** The areas at a point: by source, then berths first, then the nearest port. */
  at(point: LatLon): Area[] {
    const { lat, lon } = point;
    const found = this.index.search(lon, lat, lon, lat);
    if (Math.abs(lon) > 170) {
      const beyond = lon - 360 * Math.sign(lon);
      found.push(...this.index.search(beyond, lat, beyond, lat));
    }
    return found
      .map(id => this.areas[id])
      .filter(area => covers(area, point))
      .sort(
        (a, b) =>
          SOURCE_ORDER[a.source] - SOURCE_ORDER[b.source] ||
          KIND_ORDER[a.kind] - KIND_ORDER[b.kind] ||
          distanceNm(centreOf(a), point) - distanceNm(centreOf(b), point),
      );
  }

  /** Where a ship at rest lies, given what her status reports. */
  placeAt(point: LatLon, reported: CallArea | null): Place | undefined {
    for (const found of this.at(point)) {
      const { port, source, kind } = found;
      const locode = trafficLocode(port);
      const outlined = source === 'imported' && kind !== 'mixed';
      const area = outlined ? kind : this.judgeKind(found, point, reported);
      if (source === 'imported' || !this.harbour(locode)?.surveyed.includes(area)) {
        return { locode, terminal: port.parentLocode && port.locode, area, outlined };
      }
    }
    return undefined;
  }

  private judgeKind({ kind, port }: Area, point: LatLon, reported: CallArea | null): CallArea {
    if (reported === 'anchorage' || reported === kind) return reported;
    if (reported === null && kind !== 'mixed') return kind;
    const reachNm = reported ? MOORED_NM : ALONGSIDE_NM;
    // The port's own point stands for a quay that the coastline lacks, or an offshore terminal.
    const alongside = distanceNm(port, point) <= reachNm || this.shore.isWithin(point, reachNm);
    return alongside ? 'berth' : 'anchorage';
  }
}
