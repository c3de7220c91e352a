import sharp from 'sharp';
import { expect, test } from '../../support/server';

test('tiles and glyphs are served to the signed-in only', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const bytes = async path =>
    Buffer.from(await (await ada.fetch('GET', `/map/${path}`)).arrayBuffer());
  const status = async (person, path) => (await person.fetch('GET', `/map/${path}`)).status;

  expect(String(await bytes('tiles/land/7/65/42'))).toMatch(/sea.*land.*borders/s);
  expect(String(await bytes('tiles/places/1/0/1'))).toMatch(/Brazil.*South Atlantic Ocean/s);
  expect(String(await bytes('tiles/places/1/0/1'))).not.toContain('Uruguay');
  expect(await sharp(await bytes('tiles/satellite/2/3/3')).metadata()).toMatchObject({
    width: 512,
  });
  expect(String(await bytes('glyphs/Roboto-Medium/0-255'))).toContain('0-255');
  expect(await status(ada, 'glyphs/Roboto-Medium/19968-20223')).toBe(200);

  for (const path of [
    'tiles/land/0/0/0',
    'glyphs/Roboto-Medium/0-255',
    'vessels',
    'ports',
    'provider',
  ]) {
    expect(await status(roadstead.visitor, path)).toBe(401);
  }
  for (const path of ['tiles/land/1/2/0', 'tiles/land/8/0/0'])
    expect(await status(ada, path)).toBe(404);
  expect(await status(ada, 'glyphs/Arial/0-255')).toBe(400);
});
