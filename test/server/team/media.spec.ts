import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import sharp from 'sharp';
import { MAX_FILE_BYTES, MAX_PHOTO_BYTES } from '../../../domain/media';
import { DAY, HOUR } from '../../../domain/time';
import { sweepMedia } from '../../../server/team/media/attachments';
import { formWith, phonePhoto, uploadPhoto } from '../../support/media';
import { expect, test } from '../../support/server';

const port = { subjectType: 'port', subjectId: 'NLRTM' };

function filesOf({ environment: { MEDIA_DIR } }) {
  if (!existsSync(MEDIA_DIR)) return [];
  const entries = readdirSync(MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

const bytesAt = async (person, path) =>
  Buffer.from(await (await person.fetch('GET', path)).arrayBuffer());

/** Begins an upload and leaves it open. */
function beginUpload(person, path, headers = {}) {
  const type = { 'content-type': 'multipart/form-data; boundary=cut' };
  const sending = request(person.address + path, {
    method: 'POST',
    headers: { ...person.headers, ...type, ...headers },
  }).on('error', () => {});
  sending.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf');
  const status = new Promise(resolve => sending.on('response', it => resolve(it.statusCode)));
  return { sending, status };
}

test('a photo is turned upright, loses its location and gets a thumbnail', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const original = await phonePhoto(1600, 1200);
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { storageKey } = await ada.post('/media', formWith(original, 'x.bin', 'text/html'));

  const full = await sharp(await bytesAt(ada, `/media/${storageKey}`)).metadata();
  expect(full).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  const small = await sharp(await bytesAt(ada, `/media/${storageKey}?size=thumbnail`)).metadata();
  expect(small).toMatchObject({ width: 480, height: 640 });
  expect([full.exif, small.exif]).toEqual([undefined, undefined]);

  const scan = await ada.post('/media?as=document', formWith(original));
  expect(await bytesAt(ada, `/media/${scan.storageKey}`)).toEqual(original);
});

test('pages never run as ours, are no photos, and keep their names in any script', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script/></svg>';
  for (const [content, name, type] of [
    [svg, '船舶证书 Сертификат.svg', 'image/svg+xml'],
    ['<script>alert(1)</script>', 'شهادة; Ålesund 100%.html', 'text/html'],
  ]) {
    const { storageKey } = await ada.post('/media', formWith(content, name, type));
    const document = await ada.post('/documents', { ...port, storageKey });
    expect(document).toMatchObject({ fileName: name, mime: type, sizeBytes: content.length });

    const response = await ada.fetch('GET', `/media/${storageKey}`);
    expect(await response.text()).toBe(content);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
    const [disposition, encoded] = response.headers.get('content-disposition').split("UTF-8''");
    expect([disposition.split(';')[0], decodeURIComponent(encoded)]).toEqual(['attachment', name]);

    const note = await ada.attempt('POST', '/notes', { ...port, photoKeys: [storageKey] });
    expect(note.body.error.code).toBe('not_a_photo');
  }
});

test('a refused, broken or unstorable upload says why and leaves no file', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const refusal = async (path, body) => (await ada.attempt('POST', path, body)).body.error.message;
  const halfAPhoto = (await phonePhoto(900, 900)).subarray(0, -2000);
  expect(await refusal('/media', {})).toContain('multipart field "file"');
  expect(await refusal('/media', formWith(''))).toBe('That file is empty');
  expect(await refusal('/media?as=photo', formWith('text'))).toContain('not a photo');
  expect(await refusal('/media', formWith(halfAPhoto))).toContain('not a photo');
  expect(await refusal('/media?as=photo', formWith(Buffer.alloc(MAX_PHOTO_BYTES + 1)))).toBe(
    'A photo can be at most 25 MB',
  );

  const announced = beginUpload(ada, '/media', { 'content-length': MAX_FILE_BYTES * 2 });
  expect(await announced.status).toBe(413);
  announced.sending.destroy();

  const broken = beginUpload(ada, '/media');
  await expect.poll(() => filesOf(roadstead)).toHaveLength(1);
  broken.sending.destroy();
  await expect.poll(() => filesOf(roadstead)).toEqual([]);

  const { media, log } = roadstead.server.services;
  const { stage } = media;
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  log.level = 'silent';
  media.stage = async name => {
    const file = await stage(name);
    return {
      ...file,
      write: () => file.write(Buffer.from('half')).then(() => Promise.reject(full)),
    };
  };
  expect(await refusal('/media', formWith(Buffer.alloc(500_000)))).toContain('no room');
  expect(filesOf(roadstead)).toEqual([]);
});

test('files go with their note, document or team, and unattached ones after a day', async ({
  roadstead,
}) => {
  const [ada, eve] = [await roadstead.admin(), await roadstead.admin('Eve Other', 'Rivals')];
  const [kept, edited, deleted, filed, unattached] = await Promise.all(
    Array.from({ length: 5 }, () => uploadPhoto(ada)),
  );
  const keysOnDisk = () => new Set(filesOf(roadstead).map(name => name.split('.')[0]));

  const first = await ada.post('/notes', { ...port, photoKeys: [kept, edited] });
  await ada.patch(`/notes/${first.id}`, { photoKeys: [kept] });
  await ada.delete(`/notes/${(await ada.post('/notes', { ...port, photoKeys: [deleted] })).id}`);
  await ada.delete(
    `/documents/${(await ada.post('/documents', { ...port, storageKey: filed })).id}`,
  );
  expect(keysOnDisk()).toEqual(new Set([kept, unattached]));
  expect((await ada.attempt('GET', `/media/${deleted}`)).status).toBe(404);

  expect((await eve.attempt('GET', `/media/${kept}`)).status).toBe(404);
  const theft = await eve.attempt('POST', '/notes', { ...port, photoKeys: [unattached] });
  expect(theft.body.error.code).toBe('unknown_upload');

  await eve.post('/documents', { ...port, storageKey: await uploadPhoto(eve) });
  await eve.delete('/me');
  await sweepMedia(roadstead.server.services);
  expect(keysOnDisk()).toEqual(new Set([kept, unattached]));

  await (await roadstead.server.services.media.stage('left-by-a-crash')).write(Buffer.from('half'));
  roadstead.clock.advance(DAY + HOUR);
  await sweepMedia(roadstead.server.services);
  expect(keysOnDisk()).toEqual(new Set([kept]));
});
