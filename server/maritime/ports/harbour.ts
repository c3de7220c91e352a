import { distanceNm, type LatLon } from '../../../domain/geo';
import { type CallArea, callAreaSchema } from '../../../domain/ports/calls';
import { type Area, boxOfArea, covers } from './area';
import { type Box, boxAround, boxOf, lonNear } from './outline';

/** The fairways between a port's areas may bend this far outside them. */
const FAIRWAY_NM = 0.5;

/** The waters of one port and its terminals. */
export class Harbour {
  /** The areas in force. */
  readonly areas: Area[];
  /** The kinds of call for which imported areas have replaced all others. */
  readonly surveyed: CallArea[];
  private readonly imported: Area[];
  private readonly limits: Area[];
  private readonly box: Box;

  constructor(
    private readonly centre: LatLon,
    all: Area[],
  ) {
    this.imported = all.filter(area => area.source === 'imported');
    this.surveyed = callAreaSchema.options.filter(kind =>
      this.imported.some(area => area.kind === kind || area.kind === 'mixed'),
    );
    const isReplaced = ({ kind }: Area) =>
      kind === 'mixed' ? this.surveyed.length === 2 : this.surveyed.includes(kind);
    this.areas = all.filter(area => area.source === 'imported' || !isReplaced(area));
    this.limits = this.surveyed.includes('berth') ? this.imported : this.areas;
    this.box = boxOf(this.limits.map(boxOfArea).flatMap(box => [box.slice(0, 2), box.slice(2)]));
  }

  holds(point: LatLon, marginNm = 0): boolean {
    return this.areas.some(area => covers(area, point, marginNm));
  }

  /** Whether a point is in an imported area of just this kind. */
  outlines(kind: CallArea, point: LatLon, marginNm: number): boolean {
    return this.imported.some(area => area.kind === kind && covers(area, point, marginNm));
  }

  /** Whether a point is in the port's areas or on the water between them. */
  surrounds(point: LatLon): boolean {
    const { limits, box, centre } = this;
    if (limits.length < 2) return limits.some(area => covers(area, point));
    const near = { lat: point.lat, lon: lonNear(point.lon, centre) };
    const [west, south, east, north] = boxAround(near, FAIRWAY_NM);
    return east >= box[0] && north >= box[1] && west <= box[2] && south <= box[3];
  }

  isNearer(point: LatLon, than: LatLon): boolean {
    return distanceNm(point, this.centre) < distanceNm(than, this.centre);
  }
}
