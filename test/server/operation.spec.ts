import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { openPromise } from 'yauzl';
import { ApiClient } from '../../dev/apiClient';
import { positionSentence, staticSentence } from '../../dev/nmea';
import { openSandbox } from '../../dev/sandbox';
import { spawnServer } from '../../dev/serverProcess';
import { expect, test } from '../support/server';

const ship = { mmsi: 257000001, imo: 9000003, name: 'ALPHA', lat: 53, lon: 3, sogKn: 12 };

async function report(person, words) {
  const form = new FormData();
  const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  form.set('file', new File([photo], 'hold.jpg', { type: 'image/jpeg' }));
  const { storageKey } = await person.post('/media', form);
  await person.post('/notes', {
    id: randomUUID(),
    subjectType: 'vessel',
    subjectId: ship.imo,
    text: words,
    photoKeys: [storageKey],
  });
  return storageKey;
}

test.beforeEach(({ roadstead }) => roadstead.hear(staticSentence(ship), positionSentence(ship)));

test("the manual's backup restores notes, photos, sessions and tracks on the production build", async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const key = await report(ada, 'Hold 3 is dry');
  const target = await openSandbox();
  try {
    const manual = readFileSync('docs/operating.md', 'utf8').split('## Backup and restore')[1];
    const [backUp, restore] = [...manual.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
    const run = (script, { environment }) =>
      execFileSync('sh', ['-ec', script], {
        env: { ...process.env, ...environment, BACKUP: join(target.folder, 'backup') },
      });
    run(backUp, roadstead);
    run(restore, target);

    const restored = await spawnServer(target.environment);
    const adaThere = new ApiClient(restored.address, ada.token, ada.teamId);
    expect(await adaThere.get(`/media/${key}`)).toEqual(await ada.get(`/media/${key}`));
    for (const path of ['/notes', `/vessels/${ship.imo}/track`]) {
      expect((await adaThere.get(path)).items).toEqual([(await ada.get(path)).items[0]]);
    }
    await restored.stop();
    expect(restored.child.exitCode).toBe(0);
  } finally {
    await target.close();
  }
});

test("a team's export holds its data and files, and nothing of another team's", async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const key = await report(ada, 'Hold 3 is dry');
  await report(await roadstead.admin('Rival', 'Rival Line'), 'Rival words');
  const path = join(roadstead.folder, 'team.zip');
  expect(await roadstead.command('export-team', ada.teamId, path)).toMatchObject({ failed: false });

  const zip = await openPromise(path);
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
  expect(JSON.parse(files['notes.jsonl']).text).toBe('Hold 3 is dry');
  expect(JSON.parse(files['vessels.jsonl'])).toMatchObject({ imo: ship.imo, name: ship.name });
  expect(Object.keys(files).filter(name => name.startsWith('media/'))).toEqual([`media/${key}`]);
  expect(JSON.stringify(files)).not.toMatch(/rival|hash/i);
});
