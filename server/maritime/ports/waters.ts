import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { distanceNm, type LatLon, wrapDegrees } from '../../../domain/geo';
import type { CallArea } from '../../../domain/ports/calls';
import { type Port, type PortArea, trafficLocode } from '../../../domain/ports/port';
import { type Box, boxAround, boxOf, isNearOutline } from './outline';
import type { Shore } from './shore';

/** A ship that gives no status is at a berth when this near the shore. */
const ALONGSIDE_NM = 0.3;
/** "Moored" is believed this far out, which covers long jetties and new land. */
const MOORED_NM = 2;
/** The fairways between a port's areas may bend this far outside them. */
const FAIRWAY_NM = 0.5;
const SOURCE_ORDER = { imported: 0, learned: 1, approximate: 2 };
const KIND_ORDER = { berth: 0, anchorage: 1, mixed: 2 };

export interface Circle extends LatLon {
  source: 'approximate';
  kind: PortArea['kind'];
  port: Port;
  name: string | null;
  radiusNm: number;
}

export interface Shape extends PortArea {
  source: 'imported' | 'learned';
  port: Port;
}

export type Area = Circle | Shape;

export interface Place {
  locode: string;
  terminal: string | null;
  area: CallArea;
  /** An imported outline says what kind of place this is, and where it ends. */
  outlined: boolean;
}

type CallPlace = Pick<Place, 'locode' | 'area'>;

const boxOfArea = (area: Area): Box =>
  area.source === 'approximate'
    ? boxAround(area, area.radiusNm)
    : boxOf(area.geometry.coordinates.flat(2));

function covers(area: Area, point: LatLon, marginNm: number): boolean {
  if (area.source === 'approximate') return distanceNm(area, point) <= area.radiusNm + marginNm;
  const lon = area.port.lon + wrapDegrees(point.lon - area.port.lon);
  return (
    booleanPointInPolygon([lon, point.lat], area.geometry) ||
    (marginNm > 0 && isNearOutline(area.geometry, point, marginNm))
  );
}

const centreOf = (area: Area): LatLon => (area.source === 'approximate' ? area : area.port);

/** Every port's areas. Each is kept on its port's side of 180°, so it may run past that line. */
export class PortWaters {
  private readonly index: Flatbush;
  private readonly byPort = new Map<string, Area[]>();
  private readonly envelopes = new Map<string, { areas: Area[]; box: Box }>();

  constructor(
    private readonly areas: Area[],
    private readonly shore: Shore,
  ) {
    this.index = new Flatbush(areas.length);
    for (const area of areas) {
      this.index.add(...boxOfArea(area));
      const locode = trafficLocode(area.port);
      if (!this.byPort.get(locode)?.push(area)) this.byPort.set(locode, [area]);
    }
    this.index.finish();
  }

  /** The areas in force for a port and its terminals. */
  of(locode: string): Area[] {
    const replaced = this.hasImported(locode, 'berth') && this.hasImported(locode, 'anchorage');
    return (this.byPort.get(locode) ?? []).filter(
      ({ source, kind }) =>
        source === 'imported' || (kind === 'mixed' ? !replaced : !this.hasImported(locode, kind)),
    );
  }

  /** The areas at a point: by source, then berths first, then the nearest port. */
  at(point: LatLon, marginNm = 0): Area[] {
    const [west, south, east, north] = boxAround(point, marginNm);
    const found = this.index.search(west, south, east, north);
    if (Math.abs(point.lon) > 175) {
      const turn = -360 * Math.sign(point.lon);
      found.push(...this.index.search(west + turn, south, east + turn, north));
    }
    return found
      .map(id => this.areas[id])
      .filter(area => covers(area, point, marginNm))
      .sort(
        (a, b) =>
          SOURCE_ORDER[a.source] - SOURCE_ORDER[b.source] ||
          KIND_ORDER[a.kind] - KIND_ORDER[b.kind] ||
          distanceNm(centreOf(a), point) - distanceNm(centreOf(b), point),
      );
  }

  /** The ports that have an area in a box. */
  portsWithin(box: Box): Set<string> {
    return new Set(this.index.search(...box).map(id => trafficLocode(this.areas[id].port)));
  }

  isInPort(point: LatLon): boolean {
    return this.at(point).length > 0;
  }

  /** Where a ship at rest lies, given what her status reports. */
  placeAt(point: LatLon, reported: CallArea | null): Place | undefined {
    for (const found of this.at(point)) {
      const { port, source, kind } = found;
      const locode = trafficLocode(port);
      const outlined = source === 'imported' && kind !== 'mixed';
      const area = outlined ? kind : this.judgeKind(found, point, reported);
      if (source === 'imported' || !this.hasImported(locode, area)) {
        return { locode, terminal: port.parentLocode && port.locode, area, outlined };
      }
    }
    return undefined;
  }

  /** Whether a point is in any of the port's areas. */
  holds({ locode }: CallPlace, point: LatLon, marginNm = 0): boolean {
    return this.of(locode).some(area => covers(area, point, marginNm));
  }

  /** Whether a point is in one of the port's imported areas of this kind. */
  isOutlined({ locode, area: kind }: CallPlace, point: LatLon, marginNm: number): boolean {
    return (this.byPort.get(locode) ?? []).some(
      area => area.source === 'imported' && area.kind === kind && covers(area, point, marginNm),
    );
  }

  /** Whether a point is in the port's areas or on the water between them. */
  surrounds(locode: string, point: LatLon): boolean {
    const { areas, box } = this.envelopeOf(locode);
    if (areas.length < 2) return areas.some(area => covers(area, point, 0));
    const lon = box[0] + wrapDegrees(point.lon - box[0]);
    const [west, south, east, north] = boxAround({ lat: point.lat, lon }, FAIRWAY_NM);
    return east >= box[0] && north >= box[1] && west <= box[2] && south <= box[3];
  }

  /** Whether a ship that left `from` has come nearer to the port. */
  isInward(locode: string, from: LatLon, to: LatLon): boolean {
    const port = this.byPort.get(locode)?.find(area => area.port.locode === locode)?.port;
    return port !== undefined && distanceNm(to, port) < distanceNm(from, port);
  }

  private hasImported(locode: string, kind: CallArea): boolean {
    return (this.byPort.get(locode) ?? []).some(
      area => area.source === 'imported' && (area.kind === kind || area.kind === 'mixed'),
    );
  }

  private envelopeOf(locode: string) {
    let envelope = this.envelopes.get(locode);
    if (!envelope) {
      const surveyed = this.hasImported(locode, 'berth');
      const areas = this.of(locode).filter(area => !surveyed || area.source === 'imported');
      const corners = areas.map(boxOfArea).flatMap(box => [box.slice(0, 2), box.slice(2)]);
      this.envelopes.set(locode, (envelope = { areas, box: boxOf(corners) }));
    }
    return envelope;
  }

  private judgeKind({ kind, port }: Area, point: LatLon, reported: CallArea | null): CallArea {
    if (reported === 'anchorage' || reported === kind) return reported;
    if (reported === null && kind !== 'mixed') return kind;
    // An offshore terminal has no shore to be near.
    if (reported === 'berth' && distanceNm(port, point) <= MOORED_NM) return 'berth';
    return this.shore.isWithin(point, reported ? MOORED_NM : ALONGSIDE_NM) ? 'berth' : 'anchorage';
  }
}
