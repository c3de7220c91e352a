import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

// Draws assets/map/icons.json. Each icon is a signed distance field, which the map can colour and
// outline. Outlines are in points, round the icon's centre, with north up.

type Corner = [x: number, y: number];

const SIZE = 28;
const SCALE = 2;
/** MapLibre puts the edge where the field is at three quarters. */
const EDGE = 0.75;
const FALL_PER_POINT = 0.2;

/** Completes an outline from its right half, given from top to bottom. */
const mirrored = (...half: Corner[]): Corner[] => [
  ...half,
  ...half
    .filter(([x]) => x > 0)
    .map(([x, y]): Corner => [-x, y])
    .reverse(),
];

const circle = (radius: number) =>
  Array.from({ length: 32 }, (_, step): Corner => {
    const angle = (step * Math.PI) / 16;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });

const OUTLINES = {
  arrow: mirrored([0, -10.5], [6.2, 9], [0, 5.2]),
  hull: mirrored([0, -9.5], [2.4, -6.6], [3.6, -3], [3.6, 7], [2.8, 8.5]),
  dot: circle(4.5),
  wind: mirrored([0, -11], [4.5, -3], [1.1, -4], [1.1, 11]),
};

/** Negative inside the outline. */
function signedDistance(outline: Corner[], x: number, y: number): number {
  let nearest = Infinity;
  let inside = false;
  outline.forEach(([ax, ay], index) => {
    const [bx, by] = outline[(index + 1) % outline.length];
    const [dx, dy] = [bx - ax, by - ay];
    const along = Math.max(0, Math.min(1, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy)));
    nearest = Math.min(nearest, Math.hypot(x - ax - along * dx, y - ay - along * dy));
    if (ay > y !== by > y && x < ax + ((y - ay) / dy) * dx) inside = !inside;
  });
  return inside ? -nearest : nearest;
}

async function drawIcon(outline: Corner[]): Promise<string> {
  const side = SIZE * SCALE;
  const toPoints = (pixel: number) => (pixel + 0.5) / SCALE - SIZE / 2;
  const pixels = new Uint8ClampedArray(side * side * 4);
  for (let pixel = 0; pixel < side * side; pixel++) {
    const [x, y] = [pixel % side, Math.floor(pixel / side)].map(toPoints);
    pixels[pixel * 4 + 3] = 255 * (EDGE - FALL_PER_POINT * signedDistance(outline, x, y));
  }
  const png = sharp(pixels, { raw: { width: side, height: side, channels: 4 } }).png();
  return `data:image/png;base64,${(await png.toBuffer()).toString('base64')}`;
}

async function writeIcons() {
  const images: Record<string, string> = {};
  for (const [name, outline] of Object.entries(OUTLINES)) images[name] = await drawIcon(outline);
  await writeFile(
    'assets/map/icons.json',
    `${JSON.stringify({ scale: SCALE, images }, null, 2)}\n`,
  );
}

void writeIcons();
