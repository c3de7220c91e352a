import sharp from 'sharp';
import { wrapDegrees } from '../../domain/geo';
import { worldWidth, yOfLat } from '../../domain/map/mercator';
import { expect } from './server';

// A map is known here only as a user knows it: by its address, its accessible name and its pixels.

const VIEW = /centred on (\d+)°([\d.]+)′([NS]) (\d+)°([\d.]+)′([EW]) at zoom (-?[\d.]+)/;

/** The address of the Map tab, looking at a place. */
export const mapAt = ({ lat, lon }, zoom = 9) => `/app/map?at=${lat},${lon},${zoom}`;

/** The map on the screen in view. */
export const mapOn = page =>
  page.getByRole('figure', { name: VIEW }).filter({ visible: true }).last();

/** Waits until the map has drawn its present view, and gives its camera. */
export async function drawnCamera(page) {
  await expect(mapOn(page)).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
  const parts = VIEW.exec(await mapOn(page).getAttribute('aria-label'));
  const angle = at => (+parts[at] + parts[at + 1] / 60) * ('SW'.includes(parts[at + 2]) ? -1 : 1);
  return { lat: angle(1), lon: angle(4), zoom: +parts[7] };
}

/** Where a position is on the page. */
export async function pixelOf(page, { lat, lon }) {
  const camera = await drawnCamera(page);
  const box = await mapOn(page).boundingBox();
  const width = worldWidth(camera.zoom);
  return {
    x: box.x + box.width / 2 + (wrapDegrees(lon - camera.lon) / 360) * width,
    y: box.y + box.height / 2 + (yOfLat(lat) - yOfLat(camera.lat)) * width,
  };
}

export async function tapMap(page, position) {
  const { x, y } = await pixelOf(page, position);
  await page.mouse.click(x, y);
}

/** Whether a "#RRGGBB" colour is drawn within a few pixels of a position. */
export async function isDrawn(page, position, colour, reach = 4) {
  const { x, y } = await pixelOf(page, position);
  const clip = { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
  const pixels = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const wanted = Buffer.from(colour.slice(1), 'hex');
  return pixels.some(
    (_, at) =>
      at % 3 === 0 && wanted.every((value, part) => Math.abs(pixels[at + part] - value) <= 6),
  );
}

export const expectDrawn = (page, position, colour, drawn = true) =>
  expect
    .poll(() => isDrawn(page, position, colour), `${colour} at ${position.lat}, ${position.lon}`)
    .toBe(drawn);
