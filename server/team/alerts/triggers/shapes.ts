import type { Area, Line } from '../../../../domain/alerts/geometry';
import { formatLatLon } from '../../../../domain/format';
import { bearingDeg, METRES_PER_NM, wrapDegrees } from '../../../../domain/geo';
import { HOUR } from '../../../../domain/time';
import { FlatPolygon } from '../../../core/geodata/flatPolygon';
import { distanceToLineNm, lineCrossing } from '../../../core/geodata/lines';
import { type Bounds, boundsOf, flattenArea } from '../../../core/geodata/rings';
import type { Fix } from '../../../maritime/tracking/liveVessel';
import type { Recorder } from '../matching/journal';
import type { Matcher } from './matcher';
import { between } from './wording';

const LINE_CLEAR_NM = 0.5;
const REGION_CLEAR_NM = 500 / METRES_PER_NM;
/** After a longer silence, an event's time is given as a range. */
const GAP_MS = HOUR;
const BOUND = ['north', 'east', 'south', 'west'];

const acrossGap = (from: Fix, to: Fix) =>
  to.at - from.at > GAP_MS ? ` ${between(from.at, to.at)}` : '';

/** A quick test that rules out nearly every leg. */
const spansLatitudeOf = ({ south, north }: Bounds, from: Fix, to: Fix) =>
  Math.max(from.lat, to.lat) >= south && Math.min(from.lat, to.lat) <= north;

/** A mark means that she has crossed and is not yet clear of the line. */
export function lineMatcher(recorder: Recorder, { coordinates: line }: Line): Matcher {
  const bounds = boundsOf(line);
  const isClear = (fix: Fix) => distanceToLineNm(fix, line) >= LINE_CLEAR_NM;
  return {
    onMove(vessel, from, to) {
      if (recorder.marks.has(vessel.key)) {
        if (isClear(to)) recorder.forget(vessel.key);
        return;
      }
      if (!from || !spansLatitudeOf(bounds, from, to)) return;
      const share = lineCrossing(from, to, line);
      if (share === null) return;

      const place = formatLatLon({
        lat: from.lat + share * (to.lat - from.lat),
        lon: wrapDegrees(from.lon + share * wrapDegrees(to.lon - from.lon)),
      });
      const bound = BOUND[Math.round(bearingDeg(from, to) / 90) % 4];
      const detail = `Crossed the line ${bound}bound at ${place}${acrossGap(from, to)}`;
      recorder.fire(vessel, { at: to.at, occasion: to.at, detail });
      if (!isClear(to)) recorder.remember(vessel.key, { at: to.at });
    },
  };
}

class Outline {
  readonly bounds: Bounds;
  private readonly polygons: FlatPolygon[];
  private readonly rings: number[][][];

  constructor(area: Area) {
    const flat = flattenArea(area);
    this.polygons = flat.map(rings => new FlatPolygon(rings));
    this.rings = flat.flat();
    this.bounds = boundsOf(this.rings.flat());
  }

  holds({ lat, lon }: Fix): boolean {
    for (const polygon of this.polygons) if (polygon.contains(lat, lon)) return true;
    return false;
  }

  isCrossed({ lat, lon }: Fix, to: Fix): boolean {
    const crossings: number[] = [];
    for (const polygon of this.polygons) {
      polygon.addCrossings(lat, lon, to.lat - lat, wrapDegrees(to.lon - lon), crossings);
    }
    return crossings.length > 0;
  }

  /** Outside, but only as a ship swinging at her anchor on the boundary is. */
  isHugged(fix: Fix): boolean {
    if ((fix.sogKn ?? 0) >= 1) return false;
    return this.rings.some(ring => distanceToLineNm(fix, ring) < REGION_CLEAR_NM);
  }
}

/** Many rules share a sea area or a layer area. */
const outlines = new WeakMap<Area, Outline>();

/** A mark means that her stay goes on although her last position was just outside. */
export function regionMatcher(recorder: Recorder, name: string, area: Area): Matcher {
  const outline = outlines.get(area) ?? new Outline(area);
  outlines.set(area, outline);
  const onArrival = recorder.rule.trigger === 'arrive';

  function wording(from: Fix | null, to: Fix, passedThrough: boolean): string {
    if (!from) return `First seen in ${name}`;
    if (passedThrough) return `In and out of ${name}: passed through ${between(from.at, to.at)}`;
    return `${onArrival ? 'Entered' : 'Left'} ${name}${acrossGap(from, to)}`;
  }

  return {
    onMove(vessel, from, to) {
      const wasHugging = recorder.marks.has(vessel.key);
      if (!wasHugging && !spansLatitudeOf(outline.bounds, from ?? to, to)) return;
      const wasStaying = wasHugging || (from !== null && outline.holds(from));
      const inside = outline.holds(to);
      const entered = !wasStaying && (inside || (from !== null && outline.isCrossed(from, to)));
      if (!wasStaying && !entered) return;

      const hugging = !inside && outline.isHugged(to);
      if (hugging && !wasHugging) recorder.remember(vessel.key, { at: to.at });
      if (wasHugging && !hugging) recorder.forget(vessel.key);
      const left = !inside && !hugging;
      if (onArrival ? entered : left) {
        const detail = wording(from, to, entered && left);
        recorder.fire(vessel, { at: to.at, occasion: to.at, detail });
      }
    },
  };
}
