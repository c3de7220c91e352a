/** What only the order of a ship's reports can tell. All else is worked out when asked for. */
export interface VoyageState {
  /** When her latest port visit began. A voyage runs from one arrival to the next. */
  beganAt?: number;
  /** When her destination text last came to name another port. */
  typedAt?: number;
  /** Her means under way in recent hours, and the sailing time that they rest on. */
  pace?: { speedKn: number; courseDeg: number; overMs: number; savedKn: number };
}

export interface VoyageFact {
  kind: 'destinationSet';
  locode: string;
  at: number;
}
