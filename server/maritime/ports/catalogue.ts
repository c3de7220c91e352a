import Flatbush from 'flatbush';
import { distanceNm, type LatLon } from '../../../domain/geo';
import type { Port } from '../../../domain/ports/port';
import { normalCode } from './codes';
import { boxAround } from './outline';
import { createPortSearch } from './search';

const HALF_THE_WORLD_NM = 10_810;

/** A fixed set of ports, largest first, to be looked up by code, name or place. */
export class PortCatalogue {
  readonly ports: readonly Port[];
  private readonly byCode = new Map<string, Port>();
  private readonly places: Flatbush;
  private searcher?: (text: string) => Port[];

  constructor(ports: readonly Port[]) {
    const { compare } = new Intl.Collator('en');
    this.ports = ports.toSorted((a, b) => a.rank - b.rank || compare(a.name, b.name));
    this.places = new Flatbush(ports.length);
    for (const port of this.ports) {
      this.places.add(port.lon, port.lat);
      for (const code of port.aliasCodes) this.byCode.set(code, port);
    }
    for (const port of ports) this.byCode.set(port.locode, port);
    this.places.finish();
  }

  find(code: string): Port | undefined {
    return this.byCode.get(code) ?? this.byCode.get(normalCode(code));
  }

  search(text: string): Port[] {
    return (this.searcher ??= createPortSearch(this.ports))(text);
  }

  /** Nearest first. */
  within(point: LatLon, nm: number): Port[] {
    const [west, south, east, north] = boxAround(point, nm);
    const wraps = west < -180 || east > 180 || nm > 600;
    return this.places
      .search(wraps ? -180 : west, south, wraps ? 180 : east, north)
      .map(id => ({ port: this.ports[id], away: distanceNm(this.ports[id], point) }))
      .filter(({ away }) => away <= nm)
      .sort((a, b) => a.away - b.away)
      .map(({ port }) => port);
  }

  nearest(point: LatLon, count: number, accept: (port: Port) => boolean = () => true): Port[] {
    for (let nm = 30; ; nm *= 4) {
      const found = this.within(point, nm).filter(accept);
      if (found.length >= count || nm > HALF_THE_WORLD_NM) return found.slice(0, count);
    }
  }
}
