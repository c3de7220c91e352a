import * as z from 'zod';
import { idSchema } from './input';
import { formatNumber } from './text';

const KB = 2 ** 10;
const MB = 2 ** 20;

export const MAX_FILE_BYTES = 100 * MB;
export const MAX_PHOTO_BYTES = 25 * MB;
/** A larger document is only offered on the web. */
export const MAX_PHONE_DOCUMENT_BYTES = 25 * MB;

/** Rounds up, so that a size just over a limit never reads as the limit. */
export const formatBytes = (bytes: number): string =>
  bytes < MB
    ? `${formatNumber(Math.ceil(bytes / KB))} kB`
    : `${formatNumber(Math.ceil((bytes / MB) * 10) / 10, 1)} MB`;

export const FILE_TOO_LARGE = `A file can be at most ${formatBytes(MAX_FILE_BYTES)}`;

export const storageKeySchema = idSchema.toLowerCase();

export const uploadKindSchema = z.enum(['photo', 'document']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

export const uploadSchema = z.object({
  storageKey: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  isPhoto: z.boolean(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const mediaPath = (storageKey: string, size: PhotoSize = 'full'): string =>
  `/media/${storageKey}${size === 'full' ? '' : `?size=${size}`}`;
