import type { Place } from '../ports/waters';
import type { Arrival, Call, CallFact, CallState, Moment, Spot, Stop } from './state';

const NEVER_IN_PORT: CallState = {
  locode: null,
  area: null,
  since: null,
  visitAt: null,
  lastLocode: null,
  lastDepartedAt: null,
};

/** What one report does: the new state, and the facts and rows that follow from it. */
export class CallChange {
  readonly state: CallState;
  readonly facts: CallFact[] = [];
  readonly calls: Call[] = [];
  stop?: Stop;

  constructor(before: CallState | null) {
    this.state = { ...(before ?? NEVER_IN_PORT) };
  }

  note(memory: Pick<CallState, 'spot' | 'movedOff' | 'sighting'>): this {
    Object.assign(this.state, memory);
    return this;
  }

  restAt(spot: Spot, at: number): this {
    if (spot.reported) this.stop = { lat: spot.lat, lon: spot.lon, at, area: spot.reported };
    return this.note({ spot, movedOff: undefined, sighting: undefined });
  }

  /** Opens a call, within the visit in progress if that is to the same port. */
  open({ locode, terminal, area }: Place, arrival: Arrival): this {
    if (this.state.locode !== locode) this.endVisit(this.state.latest?.departure ?? arrival);
    const visitAt = this.state.visitAt ?? arrival.at;
    const call = { locode, terminal, area, visitAt, arrival, departure: null };
    if (this.state.visitAt === null) this.announce('visitBegan', call, arrival);
    return this.record(call).announce('callOpened', call, arrival);
  }

  /** The open call turns out to be of the other kind. */
  correct(call: Call, { area, terminal }: Place): this {
    const corrected = { ...call, area, terminal };
    return this.record(corrected).announce('callOpened', corrected, call.arrival);
  }

  close(call: Call, departure: Moment): this {
    return this.record({ ...call, departure })
      .note({ movedOff: undefined })
      .announce('callClosed', call, departure);
  }

  endVisit(moment: Moment): this {
    const { latest } = this.state;
    if (!latest) return this;
    Object.assign(this.state, NEVER_IN_PORT, {
      lastLocode: latest.locode,
      lastDepartedAt: (latest.departure ?? moment).at,
      lastDepartedNotBefore: (latest.departure ?? moment).notBefore,
      latest: undefined,
      spot: undefined,
    });
    return this.announce('visitEnded', latest, moment);
  }

  withoutFacts(): this {
    this.facts.length = 0;
    return this;
  }

  private record(call: Call): this {
    const { locode, visitAt, area, arrival, departure } = call;
    const lying = departure ? { area: null, since: null } : { area, since: arrival.at };
    Object.assign(this.state, { locode, visitAt, latest: call }, lying);
    this.calls.push(call);
    return this;
  }

  private announce(kind: CallFact['kind'], call: Call, { at, notBefore }: Moment): this {
    const { locode, terminal, area, visitAt } = call;
    const firstSeenInPort = call.arrival.firstSeen;
    this.facts.push({ kind, locode, terminal, area, visitAt, at, notBefore, firstSeenInPort });
    return this;
  }
}
