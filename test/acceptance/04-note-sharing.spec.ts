import sharp from 'sharp';
import { button, expect, expectAccessible, field, shown, test } from '../support/browser';
import { phonePhoto } from '../support/media';
import { addPhotos, card } from '../support/noteEditor';

const NOTES = '/app/more/ports/NLRTM?tab=notes';

test("Acceptance check 4: a colleague sees a new note in the port's Notes and the Team feed (B56)", async ({
  roadstead,
  open,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const [author, reader] = await Promise.all([open(ada, NOTES), open(ben, NOTES)]);
  const feed = await reader.context().newPage();
  await feed.goto('/app/more/feed');
  for (const page of [reader, feed]) await expect(shown(page, 'No notes yet')).toBeVisible();

  await button(author, 'Add note').click();
  await field(author, 'Note').fill('Crane 2 is out of service');
  await addPhotos(author, 1, await phonePhoto(4000, 3000));
  await button(author, 'Post').click();

  await expect(shown(reader, 'Ada Admin added a note on Rotterdam')).toBeVisible();
  for (const page of [reader, feed]) {
    await expect(card(page, 'Crane 2').locator('img')).toHaveJSProperty('naturalHeight', 640);
  }
  await expectAccessible(feed);
  await expect(button(feed, 'Delete note')).toHaveCount(0);
  await button(feed, 'Open photo 1 of 1').click();
  await expect(feed.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
  await feed.keyboard.press('Escape');

  const [key] = (await ben.get('/notes')).items[0].photoKeys;
  const stored = await (await ben.fetch('GET', `/media/${key}`)).arrayBuffer();
  expect((await sharp(stored).metadata()).exif).toBeUndefined();

  const port = { subjectType: 'port', subjectId: 'NLRTM' };
  await roadstead.restart();
  await ada.post('/notes', { ...port, text: 'Before the reconnect' });
  await expect(card(feed, 'Before the reconnect')).toBeVisible();
  await ada.post('/notes', { ...port, text: 'After the reconnect' });
  await expect(feed.getByRole('article')).toHaveText([/After/, /Before/, /Crane 2/]);

  await button(card(author, 'Crane 2'), 'Edit note').click();
  await field(author, 'Note').fill('Crane 3 is out of service');
  await button(author, 'Remove photo 1').click();
  await button(author, 'Save').click();
  await expect(card(feed, 'Crane 3')).toContainText('edited');
  expect((await ben.attempt('GET', `/media/${key}`)).status).toBe(404);
  await button(card(author, 'Crane 3'), 'Delete note').click();
  await button(author, 'Delete').click();
  await expect(feed.getByRole('article')).toHaveCount(2);
});
