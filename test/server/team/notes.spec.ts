import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../../dev/apiClient';
import { positionSentence, staticSentence } from '../../../dev/nmea';
import { spawnServer } from '../../../dev/serverProcess';
import { DAY, HOUR, isoTime, MINUTE } from '../../../domain/time';
import { uploadPhoto } from '../../support/media';
import { expect, test } from '../../support/server';

const port = { subjectType: 'port', subjectId: 'NLRTM' };

async function textsOn(person, subject = {}) {
  const { items } = await person.get(`/notes?${new URLSearchParams(subject)}`);
  return items.map(note => note.text);
}

test('the same id again gives the same note and no second event, even after deletion (B44)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const office = await roadstead.listen(ada);
  const photoKeys = [await uploadPhoto(ben), await uploadPhoto(ben)];
  const body = { id: randomUUID(), ...port, text: 'Hold 3 is wet', photoKeys };

  const [note, ...retries] = await Promise.all([1, 2, 3, 4].map(() => ben.post('/notes', body)));
  expect(note).toMatchObject({ ...body, authorId: ben.user.id, subjectName: 'Rotterdam' });
  expect(retries).toEqual([note, note, note]);
  expect(await ada.get('/notes')).toEqual({ items: [note], next: null });
  expect((await ada.attempt('POST', '/notes', body)).status).toBe(409);

  const edited = await ben.patch(`/notes/${note.id}`, { text: 'Hold 4 is wet' });
  expect(edited).toMatchObject({ photoKeys, editedAt: expect.any(String) });
  expect(await ben.post('/notes', body)).toEqual(edited);

  await ada.delete(`/notes/${note.id}`);
  expect((await ben.attempt('POST', '/notes', body)).body.error.code).toBe('note_deleted');
  expect(await textsOn(ada)).toEqual([]);
  await expect.poll(() => office.named('note:deleted')).toMatchObject([{ id: note.id }]);
  expect(office.named('note:new')).toEqual([note]);
});

test('a note keeps when it was written, is paged by arrival, and has stated limits (B48)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const refusal = async body =>
    (await ada.attempt('POST', '/notes', { ...port, ...body })).body.error.message;
  expect(await refusal({ text: 'x'.repeat(5001) })).toBe('Use at most 5,000 characters');
  expect(await refusal({ photoKeys: Array(11).fill(randomUUID()) })).toContain('at most 10 photos');
  expect(await refusal({ text: ' ' })).toBe('Write something or add a photo');
  expect(await refusal({ text: 'Where?', subjectId: 'ZZZZZ' })).toBe('Port not found');

  await Promise.all(
    Array.from({ length: 199 }, (_, at) => ada.post('/notes', { ...port, text: `Note ${at}` })),
  );
  const [past, future] = [-2 * HOUR, DAY].map(shift => isoTime(Date.now() + shift));
  const fastClock = await ada.post('/notes', {
    ...port,
    text: '船'.repeat(5000),
    createdAt: future,
  });
  expect(fastClock.createdAt).toBe(fastClock.receivedAt);
  await ada.post('/notes', { ...port, subjectId: 'nl rtm', text: 'Late', createdAt: past });

  const first = await ada.get(`/notes?${new URLSearchParams(port)}`);
  const second = await ada.get(`/notes?cursor=${first.next}`);
  expect(first.items[0]).toMatchObject({ ...port, text: 'Late', createdAt: past });
  expect(new Set([...first.items, ...second.items].map(note => note.id)).size).toBe(201);
  expect([second.items.length, second.next]).toEqual([1, null]);

  const list = await ada.post('/lists', { name: 'Hubs', type: 'port', colour: '#112233' });
  await ada.delete(`/lists/${list.id}`);
  await ada.post('/notes', { subjectType: 'list', subjectId: list.id, text: 'Queued meanwhile' });
  const [latest] = (await ada.get('/notes')).items;
  expect(latest).toMatchObject({ subjectName: 'Hubs', subjectDeleted: true });
});

test('notes and contacts follow the hull when her MMSI passes to another ship (B22)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const vessel = subjectId => ({ subjectType: 'vessel', subjectId });
  const daysAgo = days => Date.now() - days * DAY;
  const hearTwice = (report, at) =>
    roadstead.hear(...[at, at + MINUTE].map(time => staticSentence({ ...report, at: time })));

  await hearTwice({ mmsi: 257000001, imo: 9000003, name: 'ALPHA' }, daysAgo(300));
  await ada.post('/notes', { ...vessel('257000001'), text: 'Under her first flag' });

  await roadstead.hear(positionSentence({ mmsi: 538000001, lat: 40, lon: -30, at: daysAgo(201) }));
  await ada.post('/notes', { ...vessel('538000001'), text: 'Before she gave her number' });
  await ada.post('/contacts', { ...vessel('538000001'), name: 'Capt. Moe' });
  await hearTwice({ mmsi: 538000001, imo: 9000003, name: 'ALPHA II' }, daysAgo(200));
  await hearTwice({ mmsi: 257000001, imo: 9000015, name: 'BRAVO' }, daysAgo(100));

  expect(await textsOn(ada, vessel('9000003'))).toEqual([
    'Before she gave her number',
    'Under her first flag',
  ]);
  expect(await textsOn(ada, vessel('257000001'))).toEqual([]);
  expect((await ada.get('/notes')).items[1].subjectName).toBe('ALPHA II');
  const contacts = await ada.get(`/contacts?${new URLSearchParams(vessel('9000003'))}`);
  expect(contacts.items).toMatchObject([{ name: 'Capt. Moe' }]);
});

test('a note and its photo posted to one process reach a client of another', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const ben = await roadstead.colleague(ada);
  const second = await spawnServer(roadstead.environment);
  try {
    const benElsewhere = new ApiClient(second.address, ben.token, ben.teamId);
    const heard = await roadstead.listen(benElsewhere);
    const photoKeys = [await uploadPhoto(ada)];
    // Too long for one PostgreSQL notification.
    const note = await ada.post('/notes', { ...port, text: '港'.repeat(5000), photoKeys });
    await expect.poll(() => heard.named('note:new')).toEqual([note]);
    expect((await benElsewhere.attempt('GET', `/media/${photoKeys[0]}`)).status).toBe(200);
  } finally {
    await second.stop();
  }
});

test('a device is told which subjects to keep, and which of them have changed', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const itemIds = ['SGSIN', 'NLRTM'];
  await ada.post('/lists', { name: 'Hubs', type: 'port', colour: '#112233', itemIds });
  await ada.post('/tasks', { ...port, title: 'Visit', assigneeId: ada.user.id, dueAt: isoTime(0) });
  const recent = ['DEHAM', 'ZZZZZ'].map(subjectId => ({ subjectType: 'port', subjectId }));
  const wanted = async () =>
    (await ada.post('/offline/subjects', { recent })).items.map(
      ({ subjectId, reason, revision }) => `${subjectId} ${reason} ${revision}`,
    );

  expect(await wanted()).toEqual(['NLRTM assigned 1', 'DEHAM recent 0', 'SGSIN listed 0']);
  await ada.post('/notes', { ...port, text: 'Gate 4 is shut' });
  await ada.post('/contacts', { ...port, name: 'Harbour master' });
  expect(await wanted()).toEqual(['NLRTM assigned 3', 'DEHAM recent 0', 'SGSIN listed 0']);

  const [dossier] = (await ada.post('/offline/dossiers', { subjects: [port] })).items;
  expect(dossier.detail).toEqual(await ada.get('/ports/NLRTM'));
  for (const kind of ['notes', 'contacts', 'documents', 'tasks']) {
    expect(dossier[kind]).toEqual(await ada.get(`/${kind}?${new URLSearchParams(port)}`));
  }
});
