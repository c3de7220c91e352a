import type { Upload } from '../../../domain/media';
import { DAY } from '../../../domain/time';
import type { Transaction } from '../../core/database';
import { invalid } from '../../core/errors';
import type { Core } from '../../core/services';
import * as queries from './queries';

const UNATTACHED_FOR_MS = DAY;

export const thumbnailOf = (key: string): string => `${key}.thumbnail`;

/** Holds uploads for a note or document. One that is not the team's refuses them all. */
export async function attach(tx: Transaction, teamId: string, keys: string[]): Promise<Upload[]> {
  const held = keys.length === 0 ? [] : await queries.addUse(tx, teamId, keys);
  if (held.length < new Set(keys).size) {
    throw invalid('That upload is not known, or has expired. Upload it again.', 'unknown_upload');
  }
  return held;
}

/** Removes the files that no team owns any more. The next sweep tries again after a failure. */
export async function removeDisowned({ db, log, media }: Core, among?: string[]): Promise<void> {
  for (const { key } of await queries.listDisowned(db, among)) {
    try {
      await Promise.all([media.remove(key), media.remove(thumbnailOf(key))]);
      await queries.deleteUpload(db, key);
    } catch (err) {
      log.error({ err, key }, 'could not remove a file');
    }
  }
}

export async function sweepMedia(core: Core): Promise<void> {
  const cutOff = core.now() - UNATTACHED_FOR_MS;
  await queries.disownUnusedBefore(core.db, cutOff);
  await removeDisowned(core);
  await core.media.removeStagedBefore(cutOff);
}
