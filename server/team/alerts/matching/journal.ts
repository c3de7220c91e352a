import { randomUUID } from 'node:crypto';
import { isoTime } from '../../../../domain/time';
import { vesselTitle } from '../../../../domain/vessels/vessel';
import type { LiveVessel } from '../../../maritime/tracking/liveVessel';
import type { FiredEvent } from '../events/queries';
import type { StoredRule } from '../rules/queries';
import type { Mark, MarkChange } from './queries';

export interface Happening {
  at: number;
  /** What sets it apart from the rule's other events for this vessel. */
  occasion: string | number;
  detail: string;
}

/** One report may take her out of one place and into the next; leaving comes first. */
const leavingFirst = (a: FiredEvent, b: FiredEvent) =>
  Number(b.event.trigger === 'depart') - Number(a.event.trigger === 'depart');

/** What the rules have concluded since the last batch. */
export class Journal {
  private events: FiredEvent[] = [];
  private marks = new Map<string, MarkChange>();

  addEvent(rule: StoredRule, vessel: LiveVessel, { at, occasion, detail }: Happening): void {
    const { id: ruleId, teamId, ownerId, trigger, targetType, email } = rule;
    const { id: vesselId, imo, mmsi, particulars } = vessel;
    const event = {
      id: randomUUID(),
      teamId,
      ruleId,
      vesselId,
      vesselName: vesselTitle({ imo, mmsi, name: particulars.name }),
      imo,
      trigger,
      occurredAt: isoTime(at),
      detail,
      read: false,
    };
    this.events.push({ event, ownerId, email, occasion: `${trigger} ${targetType} ${occasion}` });
  }

  addMark({ id: ruleId, revision }: StoredRule, vesselKey: number, mark: Mark | null): void {
    this.marks.set(`${ruleId} ${vesselKey}`, { ruleId, revision, vesselKey, mark });
  }

  take() {
    const taken = { events: this.events.sort(leavingFirst), marks: [...this.marks.values()] };
    this.events = [];
    this.marks = new Map();
    return taken;
  }
}

/** How one rule fires, and what it remembers. */
export class Recorder {
  /** By vessel key. */
  readonly marks = new Map<number, Mark>();

  constructor(
    readonly rule: StoredRule,
    private readonly journal: Journal,
  ) {}

  fire(vessel: LiveVessel, happening: Happening): void {
    this.journal.addEvent(this.rule, vessel, happening);
  }

  remember(vesselKey: number, mark: Mark): void {
    this.marks.set(vesselKey, mark);
    this.journal.addMark(this.rule, vesselKey, mark);
  }

  forget(vesselKey: number): void {
    if (this.marks.delete(vesselKey)) this.journal.addMark(this.rule, vesselKey, null);
  }
}
