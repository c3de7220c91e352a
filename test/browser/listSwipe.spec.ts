import { expect, shown, test } from '../support/browser';

async function openPortList(roadstead, open) {
  const admin = await roadstead.admin();
  const list = await admin.post('/lists', {
    name: 'Hubs',
    type: 'port',
    colour: '#283593',
    itemIds: ['NLRTM', 'DEHAM'],
  });
  const page = await open(admin, `/app/lists/list/${list.id}`);
  const getItemIds = async () => (await admin.get(`/lists/${list.id}`)).itemIds;
  return { page, getItemIds };
}

async function swipeLeft(page, text, distance) {
  const { y } = await shown(page, text).boundingBox();
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(280 - distance, y, { steps: 10 });
  await expect(shown(page, /^Remove$/)).toBeVisible();
  await page.mouse.up();
}

test('a long swipe removes a list item', async ({ roadstead, open }) => {
  const { page, getItemIds } = await openPortList(roadstead, open);
  await swipeLeft(page, 'Hamburg', 220);
  await expect.poll(getItemIds).toEqual(['NLRTM']);
});

test('a short swipe neither removes nor opens a list item', async ({ roadstead, open }) => {
  const { page, getItemIds } = await openPortList(roadstead, open);
  await swipeLeft(page, 'Hamburg', 60);
  await expect(shown(page, /^Remove$/)).toBeHidden();
  await expect(page).toHaveURL(/\/list\//);
  expect(await getItemIds()).toHaveLength(2);
});
