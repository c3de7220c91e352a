import { MINUTE } from '../../../../domain/time';
import type { Services } from '../../../maritime/services';
import type { Fix, LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { Fact } from '../../../maritime/tracking/watcher';
import { voyagesOf } from '../../../maritime/voyage/voyages';
import type { Matcher } from '../triggers/matcher';
import { inRounds, type Visit, visitFor, visitsTo } from './rounds';
import { RuleBook } from './ruleBook';
import type { ActiveRule, Watch } from './watches';

/** Of each second, for each kind of round. */
const ROUND_MS = 8;
/** After the server or the feed was down, ships get this long to be heard before they are silent. */
const TIME_TO_BE_HEARD_MS = 10 * MINUTE;

const forecasts = (watch: Watch) => watch.onForecast.length > 0;
const keepsTime = (watch: Watch) => watch.onClock.length > 0;

/** Shows each vessel's rules what she does. */
export class Engine {
  readonly book: RuleBook;
  private readonly forecastRounds: (() => void)[];
  private readonly clockRound: () => void;
  private lastDeafAt: number;

  constructor(private readonly services: Services) {
    this.book = new RuleBook(services);
    this.lastDeafAt = services.now();
    const roundOf = (wanted: (watch: Watch) => boolean, visit: (...visit: Visit) => void) =>
      inRounds(ROUND_MS, () => visitsTo(this.book.watches.bySubject.values(), wanted), visit);
    this.clockRound = roundOf(keepsTime, this.clock);
    // Apart, so that a single ship does not wait behind a list of thousands.
    this.forecastRounds = [
      roundOf(watch => forecasts(watch) && watch.vessels.size === 1, this.forecast),
      roundOf(watch => forecasts(watch) && watch.vessels.size > 1, this.forecast),
    ];
  }

  /** The hot path, so it makes no closures. */
  move(vessel: LiveVessel, from: Fix | null, to: Fix): void {
    for (const watch of this.book.watches.on(vessel)) {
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
      this.show(watch.onFact, matcher => matcher.onFact?.(vessel, fact));
    }
  }

  tick(now: number): void {
    for (const goOn of this.forecastRounds) goOn();
    if (this.services.fleet.silentSince() !== null) this.lastDeafAt = now;
    if (Math.abs(now - this.lastDeafAt) >= TIME_TO_BE_HEARD_MS) this.clockRound();
  }

  /** Follows a change, and lets its rules see how things stand before the next report. */
  async follow(changed: string | undefined): Promise<void> {
    const touched = await this.book.reload(changed);
    if (!changed) return;
    visitFor(ROUND_MS, visitsTo(touched, forecasts), this.forecast);
    if (this.services.fleet.silentSince() === null) {
      visitFor(ROUND_MS, visitsTo(touched, keepsTime), this.clock);
    }
  }

  private readonly forecast = (vessel: LiveVessel, watch: Watch) =>
    this.show(watch.onForecast, matcher => {
      const forecast = voyagesOf(this.services).forecast(vessel);
      matcher.onForecast?.(vessel, forecast, vessel.fix?.at ?? this.services.now());
    });

  private readonly clock = (vessel: LiveVessel, watch: Watch) =>
    this.show(watch.onClock, matcher => matcher.onClock?.(vessel, this.services.now()));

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
