import { seededRandom } from '../../dev/random';
import { button, expect, field, shown } from '../support/browser';
import { phonePhoto } from '../support/media';
import { addPhotos, card, postNote } from '../support/noteEditor';
import { test } from '../support/poorLink';

const NOTES = '/app/more/ports/NLRTM?tab=notes';

async function signIn(page, roadstead, { user: { email } }) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(roadstead.mail.lastCode(email));
  await button(page, 'Sign in').click();
}

test('50 queued notes each arrive once through lost replies, disconnects, reloads and a 401', async ({
  roadstead,
  link,
}) => {
  test.slow();
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const office = await roadstead.listen(ada);
  const page = await link.open(ben, NOTES);
  await expect(shown(page, 'No notes yet')).toBeVisible();
  await page.clock.install();

  link.goDown();
  const written = Array.from({ length: 50 }, (_, at) => [`Report ${at}`, at % 10 === 3 ? 2 : 0]);
  for (const [text, photos] of written) await postNote(page, text, photos);
  await expect(page.getByRole('article')).toHaveCount(50);

  const random = seededRandom(7);
  const injectedFaults = new Set();
  const pendingFaults = [];
  let postCount = 0;
  link.fault = ({ method, url }) => {
    if (method !== 'POST' || !/^\/(notes|media)/.test(url)) return undefined;
    const randomFault = random.chance(0.3) && random.pick(['lost reply', 'disconnect', 'reload']);
    const fault = ++postCount === 30 ? '401' : randomFault;
    if (!fault) return undefined;
    injectedFaults.add(fault);
    if (fault === 'lost reply') return 'lose reply';
    link.goDown();
    pendingFaults.push(fault);
    return random.pick(['lose reply', 'cut']);
  };

  link.comeUp();
  while (office.named('note:new').length < 50 || pendingFaults.length > 0) {
    const fault = pendingFaults.shift();
    if (fault === 'reload') await page.reload();
    if (fault === '401') await ben.post('/auth/sign-out', { everywhere: true });
    if (fault) link.comeUp();
    await page.clock.fastForward(1000);
    if (fault === '401') {
      // The app sees the 401 on its next reconnection attempt.
      await page.clock.fastForward(5000);
      await signIn(page, roadstead, ben);
    }
    await page.evaluate(() => fetch('/health').catch(() => {}));
  }

  await expect(shown(page, /^(Pending|Failed)$/)).toHaveCount(0);
  const summarizeNotes = notes => notes.map(note => [note.text, note.photoKeys.length]);
  expect(summarizeNotes((await ada.get('/notes')).items.reverse())).toEqual(written);
  expect(summarizeNotes(office.named('note:new'))).toEqual(written);
  expect(injectedFaults.size).toBe(4);
});

test('a note fails after three tries and steps aside; the next user sees neither it nor a draft', async ({
  roadstead,
  link,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const page = await link.open(ben, NOTES);
  let tries = 0;
  link.fault = ({ url }) => (url === '/media?as=photo' && ++tries <= 3 ? 'fail' : undefined);
  await postNote(page, 'With a photo', 1);
  await postNote(page, 'Text alone');

  await button(page, 'Add note').click();
  await field(page, 'Note').fill('x'.repeat(5001));
  await expect(shown(page, 'Use at most 5,000 characters')).toBeVisible();
  await page.evaluate(
    bytes => {
      const [dataTransfer, clipboardData] = [new DataTransfer(), new DataTransfer()];
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'pasted.jpg'));
      dataTransfer.items.add(new File(['text'], 'manifest.pdf'));
      dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...(await phonePhoto())],
  );
  await expect(shown(page, 'manifest.pdf is not a photo')).toBeVisible();
  await addPhotos(page, 12);
  await expect(shown(page, 'so 3 were left out')).toBeVisible();
  await expect(shown(page, '10 of 10')).toBeVisible();
  await button(page, 'Back').click();

  await expect(card(page, 'With a photo')).toContainText('Failed');
  await expect(card(page, 'Text alone')).toContainText('Synced');
  expect(tries).toBe(3);

  await ben.post('/auth/sign-out', { everywhere: true });
  await signIn(page, roadstead, ada);
  await expect(page.getByRole('article')).toHaveText([/Text alone/]);
  await expect(shown(page, 'Draft on Rotterdam')).toHaveCount(0);

  await ada.post('/auth/sign-out', { everywhere: true });
  await signIn(page, roadstead, ben);
  await expect(page.getByRole('button', { name: /^Draft on Rotterdam.*10 photos/ })).toBeVisible();
  await button(page, 'Retry').click();
  await expect(card(page, 'With a photo')).toContainText('Synced');
});
