import { distanceNm, type LatLon } from '../../../domain/geo';
import { groupBy } from '../../../domain/groupBy';
import { MINOR_RANK, type Port, trafficLocode } from '../../../domain/ports/port';
import { foldName } from '../../../domain/text';
import { minorPort } from './builtIn';
import { isLocalCode, localCode } from './codes';
import type { PortDirectory } from './directory';
import type { ListedPort } from './portFiles';

/** Lists put one port this far apart, when one gives the town and another the terminal. */
const SAME_NAME_NM = 30;
const SAME_CODE_NM = 10;
/** Nearer than this, two entries are one port whatever they are called. */
const SAME_PLACE_NM = 0.5;
/** A minor port takes the listed position when that is this near. Further off, it is the town's. */
const CORRECTION_NM = 2;

export type Outcome = 'added' | 'merged' | 'skipped' | { refused: string };

/** Folds listed ports into the known ones. A known port keeps its code, so team data stays put. */
export class PortMerger {
  readonly changed = new Set<Port>();
  private readonly byCountry: Map<string, Port[]>;
  private readonly byCode = new Map<string, Port>();
  private readonly foldedNames = new Map<Port, Set<string>>();

  constructor(private readonly known: PortDirectory) {
    const ports = structuredClone(known.all());
    for (const port of ports) this.register(port);
    this.byCountry = groupBy(ports, port => port.country);
  }

  take(listed: ListedPort): Outcome {
    const match = this.matchByCode(listed) ?? this.matchNearby(listed);
    if (match) {
      this.merge(match, listed);
      return 'merged';
    }
    if (listed.isReference) return 'skipped';
    if (!listed.position) return { refused: 'the port is new and has no position' };
    if (!listed.country) return { refused: 'the port has no code and no known country' };
    this.add(listed, listed.position);
    return 'added';
  }

  private register(port: Port) {
    for (const code of [...port.aliasCodes, port.locode]) this.byCode.set(code, port);
    this.foldedNames.set(port, new Set([port.name, ...port.aliasNames].map(foldName)));
  }

  private isNamed(port: Port, folded: string[]): boolean {
    return folded.some(name => this.foldedNames.get(port)?.has(name));
  }

  /** Lists reuse a code for the harbours around a port, and now and then for one far away. */
  private matchByCode({ code, names, position }: ListedPort): Port | undefined {
    const port = this.byCode.get(code ?? '');
    if (!port || !position || this.isNamed(port, names.map(foldName))) return port;
    return distanceNm(port, position) <= SAME_CODE_NM ? port : undefined;
  }

  private matchNearby({ country, names, position, isReference }: ListedPort): Port | undefined {
    const folded = names.map(foldName);
    const ports = this.byCountry.get(country) ?? [];
    if (!position) {
      const named = ports.filter(port => this.isNamed(port, folded));
      const lacksCode = (port: Port) => isLocalCode(port.locode) && port.aliasCodes.length === 0;
      return named.length === 1 && (isReference || lacksCode(named[0])) ? named[0] : undefined;
    }
    const near = ports
      .filter(port => distanceNm(port, position) <= SAME_NAME_NM)
      .sort((a, b) => distanceNm(a, position) - distanceNm(b, position));
    return (
      near.find(port => this.isNamed(port, folded)) ??
      near.find(port => distanceNm(port, position) <= SAME_PLACE_NM)
    );
  }

  private merge(port: Port, { code, names, position }: ListedPort) {
    const mayMove = port.rank === MINOR_RANK && code === port.locode && !this.changed.has(port);
    if (mayMove && position && distanceNm(port, position) <= CORRECTION_NM) {
      Object.assign(port, position);
    }
    if (code && !this.byCode.has(code)) port.aliasCodes.push(code);
    for (const name of names) {
      if (!this.isNamed(port, [foldName(name)])) port.aliasNames.push(name);
      this.register(port);
    }
    this.changed.add(port);
  }

  private add(listed: ListedPort, position: LatLon) {
    const { country, names, rank } = listed;
    const port = {
      ...minorPort(this.freeCode(listed), names[0], position),
      parentLocode: this.parentAt(position, country),
      rank,
    };
    this.byCountry.set(country, [...(this.byCountry.get(country) ?? []), port]);
    this.register(port);
    this.merge(port, listed);
  }

  private freeCode({ code, country }: ListedPort): string {
    let free = code ?? localCode(country, 1);
    for (let serial = 1; this.byCode.has(free); serial++) free = localCode(country, serial);
    return free;
  }

  /** A harbour inside the waters of a larger port of its country is one of that port's terminals. */
  private parentAt(position: LatLon, country: string): string | null {
    const parents = this.known
      .areas()
      .at(position)
      .flatMap(area => this.known.find(trafficLocode(area.port)) ?? []);
    return parents.find(port => port.country === country && port.rank < MINOR_RANK)?.locode ?? null;
  }
}
