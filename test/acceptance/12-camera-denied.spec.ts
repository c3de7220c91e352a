import { button, expect, expectAccessible, field, shown, test } from '../support/browser';
import { card } from '../support/noteEditor';

/** Chromium has no camera here, so the page is given one that films a canvas. */
function plugInWebcam() {
  navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'videoinput' }];
  navigator.mediaDevices.getUserMedia = async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    const canvas = document.createElement('canvas');
    setInterval(() => canvas.getContext('2d').fillRect(0, 0, 99, 99), 50);
    return canvas.captureStream();
  };
}

test('Acceptance check 12: with the camera denied the editor is text-only and leads to the settings', async ({
  roadstead,
  open,
}) => {
  const page = await open(await roadstead.admin(), '/app/more/ports/NLRTM?tab=notes');
  await page.evaluate(plugInWebcam);
  // Granting a list denies whatever is not on it.
  await page.context().grantPermissions([]);
  await button(page, 'Add note').click();

  await expect(shown(page, 'Text-only mode')).toBeVisible();
  await expect(button(page, 'Camera')).toHaveCount(0);
  await expect(button(page, 'Library')).toBeEnabled();
  await field(page, 'Note').fill('Seals are intact');
  await expectAccessible(page);

  await button(page, 'Open settings').click();
  await button(page, 'Check again').click();
  await expect(shown(page, 'The browser still blocks the camera')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await button(page, 'Check again').click();

  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await expect(shown(page, '1 of 10')).toBeVisible();
  await button(page, 'Post').click();
  await expect(card(page, 'Seals are intact')).toContainText('Synced');
});
