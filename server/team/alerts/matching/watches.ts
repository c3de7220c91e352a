import type { LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { StoredRule } from '../rules/queries';
import type { Matcher } from '../triggers/matcher';
import type { Recorder } from './journal';

export interface ActiveRule {
  rule: StoredRule;
  recorder: Recorder;
  matcher: Matcher;
}

/** The rules on one vessel or one list, sorted by what they need to be shown. */
export class Watch {
  vessels = new Set<LiveVessel>();
  rules: ActiveRule[] = [];
  onMove: ActiveRule[] = [];
  onFact: ActiveRule[] = [];
  onForecast: ActiveRule[] = [];
  onClock: ActiveRule[] = [];

  setRules(rules: ActiveRule[]): void {
    this.rules = rules;
    for (const hook of ['onMove', 'onFact', 'onForecast', 'onClock'] as const) {
      this[hook] = rules.filter(({ matcher }) => matcher[hook]);
    }
  }
}

const NONE: readonly Watch[] = [];

/** Finds a vessel's rules in one look-up, however many rules and lists there are. */
export class Watches {
  readonly bySubject = new Map<string, Watch>();
  /** Keys are small and dense, and an array is read several times faster than a map. */
  private readonly byVesselKey: (readonly Watch[])[] = [];

  on(vessel: LiveVessel): readonly Watch[] {
    return vessel.key < this.byVesselKey.length ? this.byVesselKey[vessel.key] : NONE;
  }

  add(active: ActiveRule): Watch {
    const watch = this.bySubject.get(active.rule.subjectId) ?? new Watch();
    this.bySubject.set(active.rule.subjectId, watch);
    watch.setRules([...watch.rules, active]);
    return watch;
  }

  remove(active: ActiveRule): void {
    const watch = this.bySubject.get(active.rule.subjectId);
    if (!watch) return;
    watch.setRules(watch.rules.filter(other => other !== active));
    if (watch.rules.length > 0) return;
    this.setVessels(watch, new Set());
    this.bySubject.delete(active.rule.subjectId);
  }

  /** The rules on a record now follow the hull that it turned out to be. */
  merge(record: LiveVessel, hull: LiveVessel): void {
    for (const watch of this.on(record)) {
      const vessels = new Set(watch.vessels).add(hull);
      vessels.delete(record);
      this.setVessels(watch, vessels);
    }
  }

  setVessels(watch: Watch, vessels: Set<LiveVessel>): void {
    for (const vessel of watch.vessels) {
      if (vessels.has(vessel)) continue;
      for (const { recorder } of watch.rules) recorder.forget(vessel.key);
      this.put(
        vessel,
        this.on(vessel).filter(other => other !== watch),
      );
    }
    const alone = [watch];
    for (const vessel of vessels) {
      if (watch.vessels.has(vessel)) continue;
      this.put(vessel, this.on(vessel).length > 0 ? [...this.on(vessel), watch] : alone);
    }
    watch.vessels = vessels;
  }

  private put({ key }: LiveVessel, watches: readonly Watch[]): void {
    while (this.byVesselKey.length < key) this.byVesselKey.push(NONE);
    this.byVesselKey[key] = watches;
  }
}
