import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import {
  FILE_TOO_LARGE,
  formatBytes,
  MAX_FILE_BYTES,
  MAX_PHOTO_BYTES,
  type Upload,
  type UploadKind,
} from '../../../domain/media';
import { invalid, Refusal, tooLarge } from '../../core/errors';
import type { StagedFile } from '../../core/media';
import type { Core } from '../../core/services';
import { thumbnailOf } from './attachments';
import { receiveFile, type SizeLimit } from './multipart';
import { developPhoto, identifyPhoto, notAPhoto } from './photo';
import { insertUpload } from './queries';

const FILE_LIMIT: SizeLimit = { bytes: MAX_FILE_BYTES, refuse: () => tooLarge(FILE_TOO_LARGE) };
const PHOTO_LIMIT: SizeLimit = {
  bytes: MAX_PHOTO_BYTES,
  refuse: () => tooLarge(`A photo can be at most ${formatBytes(MAX_PHOTO_BYTES)}`),
};

const isDiskFull = (error: unknown) =>
  ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');

async function stageUpload(
  request: Request,
  kind: UploadKind | undefined,
  file: StagedFile,
  thumbnail: StagedFile,
): Promise<Omit<Upload, 'storageKey'>> {
  const declared = await receiveFile(request, file, kind === 'photo' ? PHOTO_LIMIT : FILE_LIMIT);
  const { size } = await stat(file.path);
  if (size === 0) throw invalid('That file is empty');

  const found = kind === 'document' ? undefined : await identifyPhoto(file.path);
  if (!found && kind === 'photo') throw notAPhoto();
  if (!found) return { ...declared, sizeBytes: size, isPhoto: false };
  if (size > PHOTO_LIMIT.bytes) throw PHOTO_LIMIT.refuse();

  const photo = await developPhoto(file.path, found);
  await thumbnail.write(photo.thumbnail);
  if (photo.cleaned) await file.write(photo.cleaned);
  return { ...declared, mime: photo.mime, sizeBytes: photo.cleaned?.length ?? size, isPhoto: true };
}

export async function storeUpload(
  { db, log, media, now }: Core,
  teamId: string,
  request: Request,
  kind?: UploadKind,
): Promise<Upload> {
  const storageKey = randomUUID();
  const file = await media.stage(storageKey);
  const thumbnail = await media.stage(thumbnailOf(storageKey));
  try {
    const upload = { storageKey, ...(await stageUpload(request, kind, file, thumbnail)) };
    // The row comes first: after a crash the sweep finds a row, but would never find a lone file.
    await insertUpload(db, teamId, upload, now());
    await file.commit();
    if (upload.isPhoto) await thumbnail.commit();
    return upload;
  } catch (err) {
    await Promise.all([file.discard(), thumbnail.discard()]);
    if (!isDiskFull(err)) throw err;
    log.error({ err }, 'the media folder is full');
    throw new Refusal(507, 'storage_full', 'The server has no room for files. Tell its operator.');
  }
}
