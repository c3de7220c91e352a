import sharp, { type Metadata } from 'sharp';
import { invalid, tooLarge } from '../../core/errors';

const MAX_MEGAPIXELS = 120;
const FULL_EDGE = 4096;
const THUMBNAIL_EDGE = 640;

const WEB_FORMATS = ['jpeg', 'png', 'webp'] as const;
/** Become JPEG. "heif" is also what sharp calls AVIF. */
const OTHER_FORMATS = ['gif', 'tiff', 'heif'];

export const notAPhoto = () =>
  invalid('That file is not a photo that can be read. Use JPEG, PNG or WebP.', 'not_a_photo');

/** Goes by the content, never by the name or the declared type. SVG is not a photo. */
export async function identifyPhoto(path: string): Promise<Metadata | undefined> {
  const found = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  return found && [...WEB_FORMATS, ...OTHER_FORMATS].includes(found.format) ? found : undefined;
}

// Some phones write JPEGs that draw a harmless warning, which sharp would refuse by default.
const fitted = (path: string, edge: number) =>
  sharp(path, { autoOrient: true, failOn: 'error' }).resize(edge, edge, {
    fit: 'inside',
    withoutEnlargement: true,
  });

/** Makes the thumbnail and, unless the file is fit to keep as it is, a copy with no metadata. */
export async function developPhoto(path: string, found: Metadata) {
  const { width, height, exif, xmp, iptc, comments } = found;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_MEGAPIXELS} megapixels`);
  }
  const format = WEB_FORMATS.find(known => known === found.format) ?? 'jpeg';
  const hasMetadata = exif || xmp || iptc || comments;
  const fitToKeep = format === found.format && !hasMetadata && Math.max(width, height) <= FULL_EDGE;

  const [thumbnail, cleaned] = await Promise.all([
    fitted(path, THUMBNAIL_EDGE).flatten({ background: 'white' }).jpeg({ quality: 72 }).toBuffer(),
    fitToKeep ? undefined : fitted(path, FULL_EDGE).toFormat(format).toBuffer(),
  ]).catch(() => Promise.reject(notAPhoto()));
  return { mime: `image/${format}`, thumbnail, cleaned };
}
