import type { Services } from '../../../maritime/services';
import { rulesInForce, type StoredRule } from '../rules/queries';
import { compileRule } from '../triggers/compile';
import { Journal, Recorder } from './journal';
import { listMarks, membersOfLists } from './queries';
import { type ActiveRule, type Watch, Watches } from './watches';

const concerns = ({ id, ownerId, subjectId, regionId }: StoredRule, changed: string | undefined) =>
  !changed ||
  changed === id ||
  changed === ownerId ||
  changed === subjectId ||
  changed === regionId;

/** The rules in force, as the tracking process holds them. */
export class RuleBook {
  readonly watches = new Watches();
  readonly journal = new Journal();
  private readonly active = new Map<string, ActiveRule>();

  constructor(private readonly services: Services) {}

  /** Loads every rule, with what it remembered. */
  async open(): Promise<void> {
    await this.reload(undefined);
    for (const { ruleId, revision, vesselKey, mark } of await listMarks(this.services.db)) {
      const active = this.active.get(ruleId);
      if (active?.rule.revision === revision) active.recorder.marks.set(vesselKey, mark);
    }
  }

  /** Follows a change to one rule, owner, list or region, or to anything. Gives the watches touched. */
  async reload(changed: string | undefined): Promise<Set<Watch>> {
    const stored = await rulesInForce(this.services.db, changed);
    const listIds = stored
      .filter(({ subjectType }) => subjectType === 'list')
      .map(({ subjectId }) => subjectId)
      .filter(id => !changed || id === changed || !this.watches.bySubject.has(id));
    const lists = listIds.length > 0 ? await membersOfLists(this.services.db, listIds) : [];

    // From here on nothing waits, so no report meets a half-changed book.
    const isOneRule = changed && (this.active.has(changed) || stored[0]?.id === changed);
    const outdated = isOneRule
      ? [this.active.get(changed) ?? []].flat()
      : [...this.active.values()].filter(({ rule }) => concerns(rule, changed));
    const touched = new Set(stored.map(rule => this.add(rule)));
    for (const active of outdated) {
      this.watches.remove(active);
      if (this.active.get(active.rule.id) === active) this.active.delete(active.rule.id);
    }
    for (const { listId, vesselIds } of lists) this.setVessels(listId, vesselIds);
    return touched;
  }

  /** Rests a rule that threw until it is next loaded, so that it cannot stop the others. */
  setAside(active: ActiveRule, err: unknown): void {
    this.services.log.error({ err, ruleId: active.rule.id }, 'alert rule set aside');
    active.matcher = {};
  }

  private add(rule: StoredRule): Watch {
    const known = this.active.get(rule.id);
    const unchanged = known?.rule.revision === rule.revision;
    const recorder = unchanged ? known.recorder : new Recorder(rule, this.journal);
    const active: ActiveRule = { rule, recorder, matcher: {} };
    try {
      active.matcher = compileRule(this.services, rule, recorder);
    } catch (err) {
      this.setAside(active, err);
    }
    this.active.set(rule.id, active);
    const watch = this.watches.add(active);
    if (rule.subjectType === 'vessel') this.setVessels(rule.subjectId, [rule.subjectId]);
    return watch;
  }

  private setVessels(subjectId: string, vesselIds: string[]): void {
    const watch = this.watches.bySubject.get(subjectId);
    const vessels = vesselIds.flatMap(id => this.services.fleet.find(id) ?? []);
    if (watch) this.watches.setVessels(watch, new Set(vessels));
  }
}
