export type CallArea = 'berth' | 'anchorage';

export interface CallState {
  /** The port of the visit in progress; a terminal counts as its parent port. */
  locode: string | null;
  /** Where she lies now; null while at sea or shifting within the port. */
  area: CallArea | null;
  /** When the open call began. */
  since: number | null;
  /** When the visit in progress began. With the vessel, this identifies the visit. */
  visitAt: number | null;
  /** The port of the last visit that ended. */
  lastLocode: string | null;
  lastDepartedAt: number | null;
}

export interface CallFact {
  kind: 'visitBegan' | 'callOpened' | 'callClosed' | 'visitEnded';
  locode: string;
  /** The separately listed terminal, when she lies at one. */
  terminal: string | null;
  area: CallArea;
  visitAt: number;
  at: number;
  /** After a gap in reports, it happened between this time and `at`. */
  notBefore: number | null;
  firstSeenInPort: boolean;
}
