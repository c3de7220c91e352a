import { MINUTE } from '../../../../domain/time';
import type { Services } from '../../../maritime/services';
import type { Fix, LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { Fact } from '../../../maritime/tracking/watcher';
import { type Forecast, voyagesOf } from '../../../maritime/voyage/voyages';
import type { Matcher } from '../triggers/matcher';
import { RuleBook } from './ruleBook';
import type { ActiveRule, Watch } from './watches';

const FORECAST_MS_PER_TICK = 20;
const CLOCKED_PER_TICK = 5000;
/** After the server or the feed was down, ships get this long to be heard before they are silent. */
const TIME_TO_BE_HEARD_MS = 10 * MINUTE;

/** Shows each vessel's rules what she does. */
export class Engine {
  readonly book: RuleBook;
  private readonly awaitingForecast = new Set<LiveVessel>();
  private clockRound: Iterator<[LiveVessel, Watch]> | undefined;
  private lastDeafAt: number;

  constructor(private readonly services: Services) {
    this.book = new RuleBook(services);
    this.lastDeafAt = services.now();
  }

  /** The hot path, so it makes no closures. */
  move(vessel: LiveVessel, from: Fix | null, to: Fix): void {
    for (const watch of this.book.watches.on(vessel)) {
      if (watch.onForecast.length > 0) this.awaitingForecast.add(vessel);
      for (const active of watch.onMove) {
        try {
          active.matcher.onMove?.(vessel, from, to);
        } catch (err) {
          this.book.setAside(active, err);
        }
      }
    }
  }

  fact(vessel: LiveVessel, fact: Fact): void {
    for (const watch of this.book.watches.on(vessel)) {
      if (watch.onForecast.length > 0) this.awaitingForecast.add(vessel);
      this.show(watch.onFact, matcher => matcher.onFact?.(vessel, fact));
    }
  }

  tick(now: number): void {
    this.forecastSome(this.awaitingForecast);
    if (this.services.fleet.silentSince() !== null) this.lastDeafAt = now;
    if (Math.abs(now - this.lastDeafAt) >= TIME_TO_BE_HEARD_MS) this.clockSome(now);
  }

  /** Follows a change, and lets its rules see how things stand before the next report. */
  async follow(changed: string | undefined): Promise<void> {
    const touched = await this.book.reload(changed);
    if (!changed) return;
    const { fleet, now } = this.services;
    const forecasting = [...touched].filter(watch => watch.onForecast.length > 0);
    const vessels = forecasting.flatMap(watch => [...watch.vessels]);
    for (const vessel of vessels) this.awaitingForecast.add(vessel);
    this.forecastSome(vessels);
    if (fleet.silentSince() !== null) return;
    for (const [vessel, watch] of clocked(touched)) this.clock(vessel, watch, now());
  }

  private forecastSome(vessels: Iterable<LiveVessel>): void {
    const deadline = performance.now() + FORECAST_MS_PER_TICK;
    for (const vessel of vessels) {
      this.awaitingForecast.delete(vessel);
      const at = vessel.fix?.at ?? this.services.now();
      let forecast: Forecast | undefined;
      for (const watch of this.book.watches.on(vessel)) {
        this.show(watch.onForecast, matcher => {
          forecast ??= voyagesOf(this.services).forecast(vessel);
          matcher.onForecast?.(vessel, forecast, at);
        });
      }
      if (performance.now() > deadline) return;
    }
  }

  private clockSome(now: number): void {
    this.clockRound ??= clocked(this.book.watches.bySubject.values());
    for (let count = 0; count < CLOCKED_PER_TICK && this.clockRound; count++) {
      const next = this.clockRound.next();
      if (next.done) this.clockRound = undefined;
      else this.clock(...next.value, now);
    }
  }

  private clock(vessel: LiveVessel, watch: Watch, now: number): void {
    this.show(watch.onClock, matcher => matcher.onClock?.(vessel, now));
  }

  private show(rules: ActiveRule[], showTo: (matcher: Matcher) => void): void {
    for (const active of rules) {
      try {
        showTo(active.matcher);
      } catch (err) {
        this.book.setAside(active, err);
      }
    }
  }
}

function* clocked(watches: Iterable<Watch>): Generator<[LiveVessel, Watch]> {
  for (const watch of watches) {
    if (watch.onClock.length > 0) for (const vessel of watch.vessels) yield [vessel, watch];
  }
}
