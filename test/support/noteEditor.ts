import { button, expect, field, shown } from './browser';
import { phonePhoto } from './media';

export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}

export async function addPhotos(page, count, buffer) {
  const photo = {
    name: 'hold.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await phonePhoto()),
  };
  await chooseFiles(page, 'Library', Array(count).fill(photo));
  await expect(shown(page, /^[1-9]\d* of 10$/)).toBeVisible();
}

/** From a subject's Notes tab, and back to it. */
export async function postNote(page, text, photos = 0) {
  await button(page, 'Add note').click();
  await field(page, 'Note').fill(text);
  if (photos > 0) await addPhotos(page, photos);
  await button(page, 'Post').click();
}

export const card = (page, hasText) => page.getByRole('article').filter({ hasText });
