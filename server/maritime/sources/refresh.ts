import { HOUR, isoTime } from '../../../domain/time';
import { Refusal } from '../../core/errors';
import type { Core } from '../../core/services';
import { type DailySource, hostsOf } from './dailySources';
import { download } from './download';
import { importStreams } from './importStreams';
import { lastReading, saveReading } from './queries';

/** Sources are looked at hourly, so this has each read at the same hour of every day. */
const DUE_AFTER = 23.5 * HOUR;

export async function isDue({ db, now }: Core, source: DailySource): Promise<boolean> {
  const { succeededAt } = await lastReading(db, source);
  return succeededAt === null || now() - Date.parse(succeededAt) > DUE_AFTER;
}

/** Imports a source and records how that went. A failure leaves the data as it was. */
export async function refresh(core: Core, source: DailySource, stop: AbortSignal): Promise<void> {
  const { db, log } = core;
  const { kind, importer, addresses } = source;
  const triedAt = isoTime(core.now());
  const files = addresses.map(address => ({
    name: address.pathname.split('/').at(-1) || address.hostname,
    bytes: download(address, stop),
  }));
  try {
    const outcome = await importStreams(core, importer, files, { source: hostsOf(source) });
    log.info({ kind, ...outcome }, 'daily source read');
    await saveReading(db, source, { triedAt, succeededAt: triedAt, failure: null });
  } catch (err) {
    if (stop.aborted) return;
    const refusal = err instanceof Refusal ? err.message : undefined;
    log.error(refusal ? { kind, refusal } : { kind, err }, 'daily source failed; its data is kept');
    const { succeededAt } = await lastReading(db, source);
    const failure = refusal ?? 'The import failed. The log has the details.';
    await saveReading(db, source, { triedAt, succeededAt, failure });
  }
}
