import sharp from 'sharp';

/** A JPEG as a phone takes it: on its side, and tagged with where it was taken. */
export const phonePhoto = (width = 80, height = 60, background = '#1565C0') =>
  sharp({ create: { width, height, channels: 3, background } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 57/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export function formWith(content, name = 'photo.jpg', type = 'image/jpeg') {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}

export const uploadPhoto = async person =>
  (await person.post('/media', formWith(await phonePhoto()))).storageKey;
