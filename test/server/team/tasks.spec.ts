import { HOUR, isoTime } from '../../../domain/time';
import { uploadPhoto } from '../../support/media';
import {
  ANCHORED,
  BERTHED,
  hearShip,
  hearShipAt,
  IN_THE_CHANNEL,
  OUTBOUND,
} from '../../support/portVisit';
import { expect, test } from '../../support/server';

const port = { subjectType: 'port', subjectId: 'NLRTM' };

test('an assignee is told once, a note completes the task, and a leaver is unassigned', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const [ben, eve] = [await roadstead.colleague(ada), await roadstead.admin('Eve Other', 'Rivals')];
  const phone = await roadstead.listen(ben);
  const plan = { ...port, title: 'Check the fenders', assigneeId: ben.user.id, dueAt: isoTime(0) };
  const statusWith = async change =>
    (await ada.attempt('POST', '/tasks', { ...plan, ...change })).status;
  expect(await statusWith({ assigneeId: eve.user.id })).toBe(400);
  expect(await statusWith({ dueAt: undefined })).toBe(400);

  const task = await ada.post('/tasks', plan);
  await ada.put(`/tasks/${task.id}`, { ...plan, title: 'Check the bollards' });
  const mails = () => roadstead.mail.mailsTo(ben.user.email).filter(it => /^Task/.test(it.subject));
  await expect.poll(mails).toMatchObject([{ subject: 'Task on Rotterdam: Check the fenders' }]);
  expect(mails()[0].text).toContain('/app/map/ports/NLRTM?tab=tasks');
  expect(phone.named('task:assigned')).toEqual([task]);

  const stray = await eve.post('/notes', { ...port, text: 'Not ours', taskId: task.id });
  expect(stray.taskTitle).toBeNull();
  expect((await ada.get(`/tasks?assigneeId=${ben.user.id}`)).items).toHaveLength(1);

  const createdAt = isoTime(Date.now() - HOUR);
  const note = await ben.post('/notes', { ...port, taskId: task.id, createdAt });
  expect(note.taskTitle).toBe('Check the bollards');
  expect((await ada.get('/tasks')).items).toEqual([]);
  expect((await ada.get('/tasks?status=done')).items).toMatchObject([
    { completedAt: createdAt, completedByName: 'Ben Member' },
  ]);

  await ben.post(`/tasks/${task.id}/reopen`);
  await ada.delete(`/teams/${ada.teamId}/members/${ben.user.id}`);
  expect((await ada.get('/tasks')).items).toMatchObject([{ id: task.id, assigneeId: null }]);
});

test('a task follows the ETA and then the arrival, and the report holds that stay alone', async ({
  roadstead,
}) => {
  const start = Date.parse('2026-07-03T12:00:00Z');
  const hour = hours => isoTime(start + hours * HOUR);
  const moveTo = (place, hours) => {
    roadstead.clock.set(hour(hours + 0.1));
    return hearShipAt(roadstead, place, start + hours * HOUR);
  };
  roadstead.clock.set(start);
  const ada = await roadstead.admin();
  const ship = await hearShip(roadstead, ada, start);
  const planFor = (title, locode, subject = ship) =>
    ada.post('/tasks', { ...subject, title, arrival: { vesselId: ship.subjectId, locode } });
  const firstTask = async () => (await ada.get(`/tasks?${new URLSearchParams(ship)}`)).items[0];

  await moveTo(IN_THE_CHANNEL, 0);
  expect(await planFor('Elsewhere', 'DEHAM')).toMatchObject({ dueAt: null, dueBasis: 'eta' });
  const survey = await planFor('Draught <b>survey</b>', 'NLRTM', port);
  const { state } = await ada.get(`/vessels/${ship.subjectId}`);
  expect(survey).toMatchObject({ dueAt: state.etaPredicted, dueBasis: 'eta' });
  await moveTo({ ...IN_THE_CHANNEL, lon: -0.9 }, 6);
  expect(Date.parse((await firstTask()).dueAt)).toBeGreaterThan(Date.parse(survey.dueAt) + HOUR);

  await moveTo(ANCHORED, 30);
  expect(await firstTask()).toMatchObject({ dueAt: hour(30), dueBasis: 'arrived' });
  await moveTo({ lat: 52.0, lon: 4.0, sogKn: 8 }, 34);
  await moveTo(BERTHED, 35);
  await moveTo(OUTBOUND, 50);
  expect(await planFor('Next time', 'NLRTM')).toMatchObject({ dueBasis: 'eta' });

  const write = (subject, text, hours, more) =>
    ada.post('/notes', { ...subject, text, createdAt: hour(hours), ...more });
  await write(ship, 'Before', 29);
  await write(ship, 'Wet <script>alert(1)</script>', 40, { photoKeys: [await uploadPhoto(ada)] });
  await write(port, 'Another ship', 36);
  await write(ship, 'After', 50.05);
  await write(port, 'Figures agreed', 50.05, { taskId: survey.id });

  const path = `/vessels/${ship.subjectId}/visits/${hour(30)}/report`;
  const report = await ada.get(path);
  expect(report).toMatchObject({
    sailedAt: hour(50),
    portNoteCount: 1,
    tasks: [{ id: survey.id }],
  });
  expect(report.calls.map(call => call.area)).toEqual(['anchorage', 'berth']);
  expect(report.notes.map(note => note.text.slice(0, 3))).toEqual(['Wet', 'Fig']);

  const page = await ada.get(`${path}.html?portNotes=true`);
  const berthed = ['5 Jul 2026 01:00 UTC+2', '4 Jul 2026 23:00 UTC'];
  for (const part of [...berthed, 'Sailed', 'Another ship', 'data:image/jpeg']) {
    expect(page).toContain(part);
  }
  expect(page).not.toMatch(/<script|<b>survey/);
  expect((await ada.attempt('GET', path.replace(hour(30), hour(31)))).status).toBe(404);
});
