import { SECRET } from '../../../support/access';

const newField = { subjectType: 'vessel', name: SECRET, type: 'text' };

/** Prepares a call once the admin has a field, a value in it and a list that shows it. */
const withValue =
  call =>
  async ({ admin, vessel }) => {
    const subject = { subjectType: 'vessel', subjectId: vessel.id };
    const { items: fields } = await admin.get('/fields');
    const existingField = fields.find(({ subjectType }) => subjectType === 'vessel');
    const field = existingField ?? (await admin.post('/fields', newField));
    await admin.patch('/field-values', { ...subject, values: { [field.id]: SECRET } });
    const newList = { name: SECRET, type: 'vessel', colour: '#112233', itemIds: [vessel.id] };
    return call({ field, subject, vessel, list: await admin.post('/lists', newList) });
  };

const allowed = call => ({ member: 'allowed', prepare: withValue(call) });
const refused = call => ({ member: 'refused', prepare: withValue(call) });

export const cases = {
  'GET /fields': allowed(() => ({ path: '/fields' })),
  'POST /fields': refused(() => ({ path: '/fields', body: { ...newField, name: 'Broker' } })),
  'PATCH /fields/:id': refused(({ field }) => ({
    path: `/fields/${field.id}`,
    body: { name: `${SECRET} too` },
  })),
  'DELETE /fields/:id': refused(({ field }) => ({ path: `/fields/${field.id}` })),
  'GET /field-values': allowed(({ subject }) => ({
    path: `/field-values?${new URLSearchParams(subject)}`,
  })),
  'PATCH /field-values': allowed(({ field, subject }) => ({
    path: '/field-values',
    body: { ...subject, values: { [field.id]: 'Changed' } },
  })),
  'GET /vessels/search': allowed(({ field }) => ({
    path: `/vessels/search?field.${field.id}=con`,
  })),
  'GET /vessels/search/export.csv': allowed(() => ({ path: '/vessels/search/export.csv' })),
  'GET /lists/:id/export.csv': allowed(({ list }) => ({ path: `/lists/${list.id}/export.csv` })),
  'POST /sheets/preview': allowed(({ vessel }) => ({
    path: '/sheets/preview',
    body: `MMSI\n${vessel.mmsi}`,
  })),
  'POST /sheets/import': allowed(({ field, list, vessel }) => ({
    path: '/sheets/import',
    body: {
      list: { id: list.id },
      fields: [{ id: field.id }],
      rows: [{ subjectId: vessel.id, values: ['Changed'] }],
    },
  })),
};
