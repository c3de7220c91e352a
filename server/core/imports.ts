import type { Pool } from './database';
import type { Log } from './log';
import type { Clock } from './services';
import type { StorageSettings } from './settings';

const EXAMPLES_PER_CAUSE = 10;

/** Refused rows by cause, with the first few places where each was met. */
export class Refusals {
  readonly causes = new Map<string, { count: number; places: string[] }>();

  /** `cause` must not vary with the row; a row's value belongs in `detail`. */
  add(cause: string, file: string, line: number, detail?: string): void {
    let entry = this.causes.get(cause);
    if (!entry) this.causes.set(cause, (entry = { count: 0, places: [] }));
    if (entry.count++ < EXAMPLES_PER_CAUSE) {
      entry.places.push(`${file} line ${line}${detail ? `: ${detail.slice(0, 80)}` : ''}`);
    }
  }
}

export interface ImportContext {
  db: Pool;
  log: Log;
  now: Clock;
  settings: StorageSettings;
  /** The `--name value` options that the importer declares. */
  options: Record<string, string | undefined>;
  refusals: Refusals;
  /** May be called often; the command shows it about once a second. */
  progress(message: string): void;
}

export interface Importer {
  /** Help text by option name. */
  options?: Record<string, string>;
  /**
   * Answers with lines that say what was read and which columns were ignored. Throws an
   * OperatorError, having changed nothing, when any of the files cannot be used.
   */
  run(files: string[], context: ImportContext): Promise<string[]>;
}
