import { create as contentDisposition } from 'content-disposition';
import type { Response } from 'express';
import type { PhotoSize, Upload } from '../../../domain/media';
import { notFound } from '../../core/errors';
import type { MediaStore } from '../../core/media';
import { thumbnailOf } from './attachments';

/** Any other declared type is served as plain bytes, so that no browser takes it for a page. */
const INERT_TYPES = /^(image\/(jpeg|png|webp|gif)|application\/pdf|text\/(plain|csv))$/;

export function sendUpload(response: Response, media: MediaStore, upload: Upload, size: PhotoSize) {
  const { storageKey, fileName, isPhoto } = upload;
  const [name, mime] =
    size === 'full' ? [storageKey, upload.mime] : [thumbnailOf(storageKey), 'image/jpeg'];
  const headers = {
    'Content-Type': INERT_TYPES.test(mime) ? mime : 'application/octet-stream',
    'Content-Disposition': contentDisposition(fileName, {
      type: isPhoto ? 'inline' : 'attachment',
    }),
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'Cache-Control': 'private, no-store, no-transform',
  };

  return new Promise<void>((resolve, reject) => {
    const done = (error?: NodeJS.ErrnoException) => {
      if (!error || error.code === 'ECONNABORTED') resolve();
      else reject(error.code === 'ENOENT' ? notFound('File') : error);
    };
    response.sendFile(media.pathOf(name), { headers, dotfiles: 'allow' }, done);
  });
}
