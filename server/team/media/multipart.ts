import busboy from 'busboy';
import type { Request } from 'express';
import { finished } from 'node:stream/promises';
import { invalid, type Refusal } from '../../core/errors';
import type { StagedFile } from '../../core/media';

const MAX_NAME_CHARS = 200;
const FORM_OVERHEAD_BYTES = 64_000;

export interface SizeLimit {
  bytes: number;
  refuse(): Refusal;
}

const noFile = () => invalid('Send the file as the multipart field "file"');
const brokeOff = () => invalid('The upload broke off. Send it again.', 'upload_broken');

/** Drops control characters, and the marks that make "fdp.exe" read as "exe.pdf". */
function plainName(given = ''): string {
  const letters = [...given.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '').trim()];
  return letters.slice(-MAX_NAME_CHARS).join('').normalize() || 'file';
}

function openForm({ headers }: Request, maxBytes: number) {
  try {
    // Busboy reports a file that reaches its limit, and not only one that passes it.
    return busboy({ headers, defParamCharset: 'utf8', limits: { fileSize: maxBytes + 1 } });
  } catch {
    throw noFile();
  }
}

/** Streams the request's `file` field to disk. */
export async function receiveFile(request: Request, target: StagedFile, limit: SizeLimit) {
  if (Number(request.get('content-length')) > limit.bytes + FORM_OVERHEAD_BYTES) {
    throw limit.refuse();
  }
  const form = openForm(request, limit.bytes);
  let written: Promise<{ fileName: string; mime: string }> | undefined;

  try {
    await new Promise((resolve, reject) => {
      form.on('file', (field, content, { filename, mimeType }) => {
        content.on('error', () => {});
        if (field !== 'file' || written) return void content.resume();
        content.on('limit', () => reject(limit.refuse()));
        written = target
          .write(content)
          .then(() => ({ fileName: plainName(filename), mime: mimeType }));
        written.catch(reject);
      });
      form.on('finish', resolve).on('error', () => reject(brokeOff()));
      finished(request).catch(() => reject(brokeOff()));
      request.pipe(form);
    });
  } catch (error) {
    // The rest is read and dropped, or the sender would never see the refusal.
    request.unpipe(form).resume();
    form.destroy(brokeOff());
    await written?.catch(() => {});
    throw error;
  }
  if (!written) throw noFile();
  return written;
}
