import type { Upload } from '../../domain/media';
import type { Subject } from '../../domain/subjects';
import type { Task } from '../../domain/tasks';
import { DAY, HOUR, isoTime } from '../../domain/time';
import type { LiveVessel } from '../../server/maritime/tracking/liveVessel';
import { describeState } from '../../server/maritime/voyage/describe';
import type { ApiClient } from '../apiClient';
import { drawPdf, drawScene, type Scene } from './pictures';
import type { SampleWorld } from './world';

const ROTTERDAM: Subject = { subjectType: 'port', subjectId: 'NLRTM' };
const subjectOf = ({ id }: LiveVessel): Subject => ({ subjectType: 'vessel', subjectId: id });

async function upload(person: ApiClient, content: Buffer, name: string, type: string) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)], { type }), name);
  return (await person.post<Upload>('/media', form)).storageKey;
}

async function write(
  person: ApiClient,
  note: object,
  text: string,
  at: number,
  scenes: Scene[] = [],
) {
  const photoKeys = await Promise.all(
    scenes.map(async scene => upload(person, await drawScene(scene), `${scene}.jpg`, 'image/jpeg')),
  );
  const createdAt = isoTime(at);
  await person.post('/notes', { ...note, text: `${text} (Simulated)`, photoKeys, createdAt });
}

async function seedPort({ analyst, agent }: SampleWorld, now: number) {
  const gate = 'The north gate is shut for roadworks. Allow 20 minutes more for crew changes.';
  await write(agent, ROTTERDAM, gate, now - 2 * DAY, ['alongside']);
  for (const contact of [
    {
      name: 'Marit de Wit',
      role: 'Boarding agent',
      phone: '+44 20 7946 0011',
      email: 'marit@agency.test',
    },
    {
      name: 'Terminal planning desk',
      role: 'Berth windows, day and night',
      phone: '+44 20 7946 0012',
    },
  ]) {
    await analyst.post('/contacts', { ...ROTTERDAM, ...contact });
  }
  const pdf = drawPdf([
    'Pre-arrival checklist, Rotterdam. Source: Simulated',
    '72 hours: send the ETA, crew list and security notice.',
    '24 hours: send the waste and health declarations.',
    '6 hours: confirm the pilot, tugs and boatmen.',
  ]);
  const storageKey = await upload(analyst, pdf, 'Pre-arrival checklist.pdf', 'application/pdf');
  await analyst.post('/documents', { ...ROTTERDAM, storageKey });
  await analyst.post('/tasks', {
    ...ROTTERDAM,
    title: 'Renew the terminal gate passes',
    assigneeId: analyst.user.id,
    dueAt: isoTime(Math.ceil(now / DAY) * DAY + 2 * DAY + 9 * HOUR),
  });
}

/** Work on a ship that lies in port, so that her port call report has something to show. */
async function seedStay({ analyst, agent }: SampleWorld, vessel: LiveVessel, now: number) {
  const ship = subjectOf(vessel);
  const berthedAt = vessel.call?.since ?? now;
  const arrival = { vesselId: vessel.id, locode: vessel.call?.locode };
  const assign = (title: string) =>
    analyst.post<Task>('/tasks', { ...ship, title, arrival, assigneeId: agent.user.id });

  const fast = 'All fast, port side to. Gangway is down and the authorities have cleared her.';
  await write(agent, ship, fast, berthedAt + (now - berthedAt) / 10, ['mooring']);
  const survey = { ...ship, taskId: (await assign('Draught survey and hold inspection')).id };
  const agreed = 'Figures agreed with the chief officer. Holds are dry, with light rust in no. 3.';
  await write(agent, survey, agreed, (berthedAt + now) / 2, ['draughtMarks', 'hold', 'mooring']);
  await write(analyst, ship, 'Charterers want the signed papers before she sails.', now);
  await assign('Collect the signed statement of facts');
  await analyst.post('/contacts', {
    ...ship,
    name: 'Capt. Elena Marinova',
    role: 'Master',
    phone: '+44 20 7946 0013',
    email: 'master@ship.test',
  });
}

export async function seed(world: SampleWorld): Promise<void> {
  const { services, analyst, agent } = world;
  const now = services.now();
  const bulkers = services.fleet.all().filter(ship => /bulk/i.test(ship.particulars.segment ?? ''));
  await seedPort(world, now);

  const berthed = bulkers.filter(ship => ship.call?.area === 'berth');
  const inPort = berthed.find(ship => ship.call?.locode === ROTTERDAM.subjectId) ?? berthed.at(0);
  if (inPort) await seedStay(world, inPort, now);

  const locode = ROTTERDAM.subjectId;
  const inbound = services.fleet
    .all()
    .find(
      ship => !ship.call?.locode && describeState(services, ship).predictedDestLocode === locode,
    );
  if (!inbound) return;
  await analyst.post('/tasks', {
    ...subjectOf(inbound),
    title: 'Deliver spares and meet two joining crew',
    assigneeId: agent.user.id,
    arrival: { vesselId: inbound.id, locode },
  });
}
