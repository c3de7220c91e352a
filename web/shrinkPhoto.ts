import { PHOTO_EDGE, PHOTO_QUALITY } from '../src/services/devicePhotos';
import { fixedColours } from '../src/styles';

/** An upright JPEG of at most PHOTO_EDGE pixels, with none of the original's metadata. */
export async function shrinkPhoto(image: ImageBitmapSource): Promise<Blob> {
  const bitmap = await createImageBitmap(image).catch(() => {
    const name = image instanceof File ? image.name : 'That';
    throw new Error(`${name} is not a photo that this browser can read. Use JPEG, PNG or WebP.`);
  });
  const scale = Math.min(1, PHOTO_EDGE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(side => Math.round(side * scale) || 1);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser has no memory left for this photo.');
  pen.fillStyle = fixedColours.white;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
}
