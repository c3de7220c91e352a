import { expect, test } from '../../support/server';
import { launchShips } from '../../support/ships';

async function deskWithFields(roadstead) {
  const ada = await roadstead.admin();
  const define = async (name, type, choices) =>
    (await ada.post('/fields', { subjectType: 'vessel', name, type, choices })).id;
  return {
    ada,
    ships: await launchShips(roadstead, [
      { name: 'ALPHA' },
      { name: 'BRAVO' },
      { name: 'CHARLIE' },
    ]),
    owner: await define('Owner', 'text'),
    hire: await define('Hire', 'number'),
    open: await define('Open date', 'date'),
    state: await define('Employment', 'choice', ['Spot', 'Time charter']),
  };
}

const change = ({ imo }, values) => ({ subjectType: 'vessel', subjectId: imo, values });

test('members fill fields in, and a bad value saves none of the others', async ({ roadstead }) => {
  const { ada, ships, owner, hire, open, state } = await deskWithFields(roadstead);
  const ben = await roadstead.colleague(ada);
  const { named } = await roadstead.listen(ada);
  const typed = { [owner]: ' Höegh ', [hire]: '-12,5', [open]: '2027-02-01', [state]: 'SPOT' };
  const values = { [owner]: 'Höegh', [hire]: -12.5, [open]: '2027-02-01', [state]: 'Spot' };
  expect(await ben.patch('/field-values', change(ships[0], typed))).toEqual({ values });
  await expect.poll(() => named('field:changed')).toHaveLength(1);

  for (const bad of [{ [hire]: '24,500' }, { [open]: '2027-02-30' }, { [state]: 'Laid up' }]) {
    const body = change(ships[0], { [owner]: 'Other', ...bad });
    expect((await ben.attempt('PATCH', '/field-values', body)).status).toBe(400);
  }
  await ben.patch('/field-values', change(ships[0], { [hire]: null, [open]: '' }));
  expect(await ada.get(`/field-values?subjectType=vessel&subjectId=${ships[0].id}`)).toEqual({
    values: { [owner]: 'Höegh', [state]: 'Spot' },
  });
});

test("an admin's change to a field never strands a value", async ({ roadstead }) => {
  const { ada, ships, owner, state } = await deskWithFields(roadstead);
  await ada.patch('/field-values', change(ships[0], { [owner]: 'Acme', [state]: 'Spot' }));
  const refusal = async body => (await ada.attempt('PATCH', `/fields/${state}`, body)).body.error;

  expect((await refusal({ choices: ['Pool'] })).message).toContain('"Spot" is chosen for 1 vessel');
  expect((await refusal({ name: 'OWNER' })).message).toContain('already a vessel field');
  expect((await refusal({ name: 'IMO no.' })).message).toContain('Choose another name');
  await ada.patch(`/fields/${state}`, { name: 'Trade', choices: ['SPOT', 'Pool'] });
  await ada.delete(`/fields/${owner}`);
  expect((await ada.patch('/field-values', change(ships[0], {}))).values).toEqual({
    [state]: 'SPOT',
  });
});

test('fields filter Search and sort lists, for their own team alone', async ({ roadstead }) => {
  const { ada, ships, owner, hire, open, state } = await deskWithFields(roadstead);
  const [alpha, bravo] = ships;
  await ada.patch(
    '/field-values',
    change(alpha, { [owner]: 'Höegh', [hire]: 24_000, [open]: '2027-02-01' }),
  );
  await ada.patch(
    '/field-values',
    change(bravo, { [owner]: 'Acme', [hire]: 9000, [state]: 'Spot' }),
  );

  const answers = {
    [`field.${owner}=HOEG`]: ['ALPHA'],
    [`field.${owner}=%25`]: [],
    [`field.${hire}.min=9000`]: ['ALPHA', 'BRAVO'],
    [`field.${hire}.max=10000`]: ['BRAVO'],
    [`field.${hire}.min=1&q=bravo`]: ['BRAVO'],
    [`field.${open}.min=2027-01-15&field.${open}.max=2027-02-01`]: ['ALPHA'],
    [`field.${state}=Spot,Time charter&field.${hire}.min=1`]: ['BRAVO'],
  };
  for (const [query, names] of Object.entries(answers)) {
    const { items } = await ada.get(`/vessels/search?${query}`);
    expect(
      items.map(vessel => vessel.name),
      query,
    ).toEqual(names);
  }

  const newList = {
    name: 'All',
    type: 'vessel',
    colour: '#112233',
    itemIds: ships.map(({ id }) => id),
  };
  const list = await ada.post('/lists', newList);
  const { items } = await ada.get(`/lists/${list.id}/items?sort=field.${hire}`);
  expect(items.map(item => item.fields[hire])).toEqual([9000, 24_000, undefined]);
  expect(await ada.get('/vessels/search/export.csv')).toContain('Höegh');

  const rival = await roadstead.admin('Rita Rival', 'Rival Shipping');
  const theirs = await rival.post('/lists', newList);
  for (const path of ['/vessels/search/export.csv', `/lists/${theirs.id}/export.csv`]) {
    expect(await rival.get(path)).not.toMatch(/Höegh|Owner/);
  }
  const sorted = await rival.get(`/lists/${theirs.id}/items?sort=field.${hire}`);
  expect(sorted.items.map(({ id, fields }) => [id, fields])).toEqual(
    ships.map(({ id }) => [id, {}]),
  );
  const probe = await rival.attempt('GET', `/vessels/search?field.${owner}=Acme`);
  expect(probe.body.error.code).toBe('unknown_field');
});
